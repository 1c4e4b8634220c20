import { getLocalDate } from "@utebook/domain/localDate";
import { router } from "expo-router";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
import { Fragment, type ReactNode } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import { shiftEntity } from "../entities/shift";
import { useRecords } from "../session/useRecords";
import { Button } from "../ui/Button";
import { formatLongDate } from "../ui/dateFormats";
import { EmptyState } from "../ui/EmptyState";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { type DaySummary, summarizeDay } from "./daySummary";
import { DaySummaryCard } from "./DaySummaryCard";
import { OverlapWarning } from "./OverlapWarning";
import { ShiftCard } from "./ShiftCard";
import { useDateParameter } from "./useDateParameter";

function WorkedDay({ day, now }: { day: DaySummary; now: string }): ReactNode {
  return (
    <>
      <DaySummaryCard day={day} now={now} />
      <SectionLabel title="Shifts" />
      {day.shifts.map((shift, shiftIndex) => (
        <Fragment key={shift.id}>
          <OverlapWarning shift={shift} now={now} />
          <ShiftCard shift={shift} shiftIndex={shiftIndex} now={now} />
        </Fragment>
      ))}
    </>
  );
}

export function DayScreen(): ReactNode {
  const now = useCurrentTime();
  const date = useDateParameter();
  const day = summarizeDay(useRecords(shiftEntity), date, now);
  const isFuture = date > getLocalDate(new Date(now));
  const addButton = (
    <Button
      label="Add a shift"
      variant="secondary"
      icon={PlusCircleIcon}
      iconWeight="fill"
      onPress={() => router.navigate(`/shift/new?date=${date}`)}
    />
  );
  return (
    <Screen header={<StackHeader title={formatLongDate(date)} />} footer={!isFuture && addButton}>
      <ScrollBody>
        {day.shifts.length > 0 ? (
          <WorkedDay day={day} now={now} />
        ) : (
          <EmptyState
            icon={CalendarBlankIcon}
            title="No shifts"
            message={
              isFuture
                ? "Clock on when the day comes and your hours show up here."
                : "Worked this day but didn’t clock on? Add the shift below."
            }
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
