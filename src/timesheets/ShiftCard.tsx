import { formatHours, formatMinutes, getBreakMinutes } from "@utebook/domain/hours";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";
import { router } from "expo-router";
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { LocalShift } from "../entities/shift";
import { formatJobTitle } from "../jobs/jobLabels";
import { useJobLookup } from "../jobs/useJobs";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { formatTime } from "../ui/dateFormats";
import { layout } from "../ui/layout";
import { SyncStateChip } from "../ui/SyncStateChip";
import { Text } from "../ui/Text";
import { type ColorName, useColors } from "../ui/theme";
import { formatShiftEnd } from "./daySummary";

interface ShiftCardProps {
  shift: LocalShift;
  /** The shift's colour on the day's timeline. */
  color: ColorName;
  now: string;
}

export function ShiftCard({ shift, color, now }: ShiftCardProps): ReactNode {
  const colors = useColors();
  const job = useJobLookup()(shift.jobId);
  const breakMinutes = getBreakMinutes(shift, now);
  const hasChips =
    shift.endAt === null || shift.locked || shift.syncState !== "synced" || breakMinutes > 0;
  return (
    <Pressable role="button" onPress={() => router.navigate(`/shift/${shift.id}`)}>
      {({ pressed }) => (
        <Card style={[styles.card, pressed && { backgroundColor: colors.raised }]}>
          <View style={layout.tightRow}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text
              variant="strong"
              style={layout.fill}
            >{`${formatTime(shift.startAt)} – ${formatShiftEnd(shift, now)}`}</Text>
            <Text variant="strong">{formatHours(sumShiftCentihours([shift], now))}</Text>
          </View>
          <Text>{formatJobTitle(job)}</Text>
          {shift.note !== "" && (
            <Text variant="secondary" color="muted" numberOfLines={3}>
              {shift.note}
            </Text>
          )}
          {hasChips && (
            <View style={layout.wrappingRow}>
              {shift.endAt === null && (
                <Chip label="Still clocked on" icon={TimerIcon} tone="success" />
              )}
              {shift.locked && <Chip label="Locked by office" icon={LockSimpleIcon} />}
              <SyncStateChip syncState={shift.syncState} />
              {breakMinutes > 0 && (
                <Chip label={`${formatMinutes(breakMinutes)} break`} icon={CoffeeIcon} />
              )}
            </View>
          )}
          {shift.rejection && (
            <Text variant="label" color="warning">
              {shift.rejection.message}
            </Text>
          )}
        </Card>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  swatch: { width: 10, height: 10, marginRight: 2, borderRadius: 3 },
});
