import { groupBy } from "@utebook/domain/collections";
import { formatHours } from "@utebook/domain/hours";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Shift } from "../entities/shift";
import { formatShortDate } from "../ui/dateFormats";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { sortShifts } from "./openShift";

const MAX_DAY_COUNT = 30;

/** The worker's hours on one job by day, latest first. */
export function JobHours({ shifts, now }: { shifts: readonly Shift[]; now: string }): ReactNode {
  const days = [...groupBy(sortShifts(shifts).reverse(), (shift) => shift.workDate)];
  if (days.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel
        title="Hours"
        detail={days.length > MAX_DAY_COUNT ? `Latest ${MAX_DAY_COUNT} days` : undefined}
      />
      <RowGroup>
        {days.slice(0, MAX_DAY_COUNT).map(([date, dayShifts]) => (
          <Row
            key={date}
            title={formatShortDate(date)}
            trailing={
              <Text variant="strong">{formatHours(sumShiftCentihours(dayShifts, now))}</Text>
            }
            onPress={() => router.navigate(`/day/${date}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
