import { formatCentihours, formatMinutes } from "@utebook/domain/hours";
import { formatCents, getPayCents } from "@utebook/domain/money";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useWorker } from "../session/useWorker";
import { SummaryCard } from "../ui/Card";
import { useIsLargeText } from "../ui/fontScale";
import { LargeFigure } from "../ui/LargeFigure";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import type { DaySummary } from "./daySummary";
import { DayTimeline } from "./DayTimeline";

function LabelledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Text variant="secondary" color="muted">
      <Text variant="strong">{value}</Text> {label}
    </Text>
  );
}

export function DaySummaryCard({ day, now }: { day: DaySummary; now: string }): ReactNode {
  const payCents = getPayCents(day.centihours, useWorker().payRateCents);
  return (
    <SummaryCard>
      <View accessible style={[layout.wrappingRow, styles.figures]}>
        <LargeFigure value={formatCentihours(day.centihours)} unit="h" />
        <View style={!useIsLargeText() && styles.trailingValues}>
          <LabelledValue label="est. pay" value={formatCents(payCents)} />
          <LabelledValue label="break" value={formatMinutes(day.breakMinutes)} />
        </View>
      </View>
      {day.centihours > 0 && <DayTimeline shifts={day.shifts} now={now} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "center", justifyContent: "space-between" },
  trailingValues: { alignItems: "flex-end" },
});
