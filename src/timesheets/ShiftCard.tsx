import { formatHours, formatMinutes, getBreakMinutes } from "@utebook/domain/hours";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";
import { router } from "expo-router";
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { LocalShift } from "../entities/shift";
import { formatJobTitle } from "../jobs/jobLabels";
import { useJobLookup } from "../jobs/useJobs";
import { Card } from "../ui/Card";
import { Chip, type ChipProps } from "../ui/Chip";
import { layout } from "../ui/layout";
import { SyncStateChip } from "../ui/SyncStateChip";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { isShiftOvernight } from "./daySummary";
import { TimelineKey } from "./DayTimeline";
import { OfficeChangeBanner } from "./OfficeChangeBanner";
import { formatShiftTimes } from "./shiftLabels";

interface ShiftCardProps {
  shift: LocalShift;
  /** The shift's index in its day. */
  shiftIndex: number;
  now: string;
}

function listChips(shift: LocalShift, now: string): ChipProps[] {
  const breakMinutes = getBreakMinutes(shift, now);
  const chips: (ChipProps | false)[] = [
    shift.endAt === null && { label: "Still clocked on", icon: TimerIcon, tone: "success" },
    shift.locked && { label: "Locked by office", icon: LockSimpleIcon },
    isShiftOvernight(shift) && { label: "Finished next day", icon: MoonIcon },
    breakMinutes > 0 && { label: `${formatMinutes(breakMinutes)} break`, icon: CoffeeIcon },
  ];
  return chips.filter((chip) => chip !== false);
}

export function ShiftCard({ shift, shiftIndex, now }: ShiftCardProps): ReactNode {
  const colors = useColors();
  const job = useJobLookup()(shift.jobId);
  const chips = listChips(shift, now);
  return (
    <Pressable role="button" onPress={() => router.navigate(`/shift/${shift.id}`)}>
      {({ pressed }) => (
        <Card style={[styles.card, pressed && { backgroundColor: colors.raised }]}>
          <View style={[layout.wrappingRow, styles.heading]}>
            <View style={layout.tightRow}>
              <TimelineKey shiftIndex={shiftIndex} />
              <Text variant="strong">{formatShiftTimes(shift, now)}</Text>
            </View>
            <Text variant="strong">{formatHours(sumShiftCentihours([shift], now))}</Text>
          </View>
          <Text>{formatJobTitle(job)}</Text>
          {shift.note !== "" && (
            <Text variant="secondary" color="muted" numberOfLines={3}>
              {shift.note}
            </Text>
          )}
          {(chips.length > 0 || shift.syncState !== "synced") && (
            <View style={layout.wrappingRow}>
              <SyncStateChip syncState={shift.syncState} />
              {chips.map((chip) => (
                <Chip key={chip.label} {...chip} />
              ))}
            </View>
          )}
          <OfficeChangeBanner shift={shift} />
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
  heading: { justifyContent: "space-between", rowGap: 0 },
});
