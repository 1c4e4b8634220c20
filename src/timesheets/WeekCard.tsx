import { sumBy } from "@utebook/domain/arithmetic";
import { formatHours } from "@utebook/domain/hours";
import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekEndDate,
  getWeekStartDate,
  listWeekDates,
} from "@utebook/domain/localDate";
import { formatCents, getPayCents } from "@utebook/domain/money";
import { getCurrentWorkDate } from "@utebook/domain/shiftRules";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import { shiftEntity } from "../entities/shift";
import { useRecords } from "../session/useRecords";
import { useWorker } from "../session/useWorker";
import { Card } from "../ui/Card";
import { formatDateRange } from "../ui/dateFormats";
import { Divider } from "../ui/Divider";
import { Text } from "../ui/Text";
import { PAGE_MARGIN } from "../ui/theme";
import { useAnnouncement } from "../ui/useAnnouncement";
import { summarizeDay } from "./daySummary";
import { WeekStrip } from "./WeekStrip";
import { WeekTable } from "./WeekTable";

interface WeekCardProps {
  /** The number of weeks after the current one. */
  weekOffset: number;
  onChangeWeekOffset: (weekOffset: number) => void;
}

export function WeekCard({ weekOffset, onChangeWeekOffset }: WeekCardProps): ReactNode {
  const now = useCurrentTime();
  const shifts = useRecords(shiftEntity);
  const { payRateCents, weekStartsOn } = useWorker();

  const today = getLocalDate(new Date(now));
  const currentWeekStartDate = getWeekStartDate(getCurrentWorkDate(shifts, now), weekStartsOn);
  const weekStartDate = addDays(currentWeekStartDate, weekOffset * DAYS_PER_WEEK);
  const days = listWeekDates(weekStartDate).map((date) => summarizeDay(shifts, date, now));
  const weekCentihours = sumBy(days, (day) => day.centihours);
  const title = formatDateRange(weekStartDate, getWeekEndDate(weekStartDate));

  const [hasChangedWeek, setHasChangedWeek] = useState(false);
  if (weekOffset !== 0 && !hasChangedWeek) {
    setHasChangedWeek(true);
  }
  useAnnouncement(hasChangedWeek ? title : null);

  return (
    <Card isFlush>
      <WeekStrip
        days={days}
        today={today}
        onChangeWeek={(weekCount) => onChangeWeekOffset(weekOffset + weekCount)}
      />
      <Divider />
      <WeekTable title={title} days={days} now={now} />
      <Divider />
      <View accessible style={styles.totals}>
        <Text variant="heading">{formatCents(getPayCents(weekCentihours, payRateCents))}</Text>
        <Text variant="secondary" color="muted" style={styles.payLabel}>
          est. pay
        </Text>
        <Text variant="heading">{formatHours(weekCentihours)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
  },
  payLabel: { flexGrow: 1 },
});
