import { isShiftOverdue } from "@utebook/domain/shiftRules";
import { router } from "expo-router";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Shift, shiftEntity } from "../entities/shift";
import { useRecords } from "../session/useRecords";
import type { LabelledAction } from "../ui/Banner";
import { Button } from "../ui/Button";
import type { IconComponent } from "../ui/Icon";
import { getClockOnTime, isShiftForgotten, listShiftsSinceClockOn } from "./openShift";
import type { ClockControls } from "./useClock";

interface ClockButtonsProps {
  openShift: Shift | undefined;
  now: string;
  controls: ClockControls;
  onClockOn: () => void;
}

interface ButtonActions {
  primary: LabelledAction & { icon?: IconComponent };
  secondary?: LabelledAction;
}

/** The primary button cycles through a typical day: Clock on, Start break, Resume, Clock off. */
function getButtonActions(
  { openShift, now, controls, onClockOn }: ClockButtonsProps,
  allShifts: readonly Shift[],
): ButtonActions {
  if (!openShift) {
    return { primary: { label: "Clock on", icon: PlayIcon, onPress: onClockOn } };
  }
  const clockOff = { label: "Clock off", onPress: () => controls.clockOff(openShift) };
  if (isShiftForgotten(openShift, allShifts, now)) {
    const sinceClockOn = { startAt: getClockOnTime(openShift, allShifts), endAt: null };
    return {
      primary: {
        label: "Enter finish time",
        onPress: () => router.navigate(`/shift/${openShift.id}`),
      },
      secondary: isShiftOverdue(sinceClockOn, now) ? undefined : { ...clockOff, label: "End now" },
    };
  }
  if (openShift.state === "onBreak") {
    return {
      primary: { label: "Resume", icon: PlayIcon, onPress: controls.endBreak },
      secondary: clockOff,
    };
  }
  if (listShiftsSinceClockOn(openShift, allShifts).every((shift) => shift.breaks.length === 0)) {
    return {
      primary: { label: "Start break", icon: PauseIcon, onPress: controls.startBreak },
      secondary: clockOff,
    };
  }
  return {
    primary: { ...clockOff, icon: StopIcon },
    secondary: { label: "Break", onPress: controls.startBreak },
  };
}

export function ClockButtons(props: ClockButtonsProps): ReactNode {
  const { primary, secondary } = getButtonActions(props, useRecords(shiftEntity));
  return (
    <View style={styles.buttons}>
      {secondary && (
        <Button {...secondary} variant="secondary" size="large" style={styles.secondary} />
      )}
      <Button {...primary} size="large" iconWeight="fill" style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 8 },
  primary: { flex: 1, paddingHorizontal: 4 },
  secondary: { width: "38%", paddingHorizontal: 2 },
});
