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
import { router } from "expo-router";
import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import { shiftEntity } from "../entities/shift";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { TabScreen } from "../session/TabScreen";
import { useRecords } from "../session/useRecords";
import { useWorker } from "../session/useWorker";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { formatDateRange } from "../ui/dateFormats";
import { Divider } from "../ui/Divider";
import { ScrollBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { PAGE_MARGIN } from "../ui/theme";
import { ClockCard } from "./ClockCard";
import { summarizeDay } from "./daySummary";
import { useOpenShift } from "./useShifts";
import { WeekStrip } from "./WeekStrip";
import { WeekTable } from "./WeekTable";

export function TimeScreen(): ReactNode {
  const now = useCurrentTime();
  const shifts = useRecords(shiftEntity);
  const openShift = useOpenShift();
  const { payRateCents, weekStartsOn } = useWorker();
  const [weekOffset, setWeekOffset] = useState(0);

  const today = getLocalDate(new Date(now));
  const weekStartDate = addDays(getWeekStartDate(today, weekStartsOn), weekOffset * DAYS_PER_WEEK);
  const days = listWeekDates(weekStartDate).map((date) => summarizeDay(shifts, date, now));
  const weekCentihours = sumBy(days, (day) => day.centihours);
  const thisWeekButton = (
    <Button label="This week" variant="secondary" size="compact" onPress={() => setWeekOffset(0)} />
  );
  const scanButton = openShift && (
    <Button
      label="Scan part"
      variant="secondary"
      size="compact"
      icon={BarcodeIcon}
      onPress={() => router.navigate(`/material/scan?jobId=${openShift.jobId}`)}
    />
  );

  return (
    <TabScreen
      title="Time"
      headerAction={weekOffset === 0 ? scanButton : thisWeekButton}
      footer={<ClockCard />}
    >
      <ScrollBody refreshControl={<SyncRefreshControl />}>
        <Card isFlush>
          <WeekStrip
            days={days}
            today={today}
            onChangeWeek={(weekCount) => setWeekOffset(weekOffset + weekCount)}
          />
          <Divider />
          <WeekTable
            title={formatDateRange(weekStartDate, getWeekEndDate(weekStartDate))}
            days={days}
            now={now}
          />
          <Divider />
          <View accessible style={styles.totals}>
            <Text variant="heading">{formatCents(getPayCents(weekCentihours, payRateCents))}</Text>
            <Text variant="secondary" color="muted" style={styles.payLabel}>
              est. pay
            </Text>
            <Text variant="heading">{formatHours(weekCentihours)}</Text>
          </View>
        </Card>
      </ScrollBody>
    </TabScreen>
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
