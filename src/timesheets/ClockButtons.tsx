import { isShiftOverdue } from "@utebook/domain/shiftRules";
import { router } from "expo-router";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Shift } from "../entities/shift";
import type { LabelledAction } from "../ui/Banner";
import { Button } from "../ui/Button";
import type { IconComponent } from "../ui/Icon";
import { layout } from "../ui/layout";
import { isShiftForgotten } from "./openShift";
import type { ClockControls } from "./useClock";

interface ClockButtonsProps {
  openShift: Shift | undefined;
  now: string;
  clock: ClockControls;
  onClockOn: () => void;
}

interface ButtonActions {
  primary: LabelledAction & { icon?: IconComponent };
  secondary?: LabelledAction;
}

/** The big button cycles through a usual day: Clock on, Start break, Resume, Clock off. */
function getButtonActions({ openShift, now, clock, onClockOn }: ClockButtonsProps): ButtonActions {
  if (!openShift) {
    return { primary: { label: "Clock on", icon: PlayIcon, onPress: onClockOn } };
  }
  const clockOff = { label: "Clock off", onPress: () => clock.clockOff(openShift) };
  if (isShiftForgotten(openShift, now)) {
    return {
      primary: {
        label: "Enter finish time",
        onPress: () => router.navigate(`/shift/${openShift.id}`),
      },
      secondary: isShiftOverdue(openShift, now) ? undefined : { ...clockOff, label: "End now" },
    };
  }
  if (openShift.state === "onBreak") {
    return {
      primary: { label: "Resume", icon: PlayIcon, onPress: clock.endBreak },
      secondary: clockOff,
    };
  }
  if (openShift.breaks.length === 0) {
    return {
      primary: { label: "Start break", icon: PauseIcon, onPress: clock.startBreak },
      secondary: clockOff,
    };
  }
  return {
    primary: { ...clockOff, icon: StopIcon },
    secondary: { label: "Break", onPress: clock.startBreak },
  };
}

export function ClockButtons(props: ClockButtonsProps): ReactNode {
  const { primary, secondary } = getButtonActions(props);
  return (
    <View style={styles.buttons}>
      {secondary && (
        <Button {...secondary} variant="secondary" size="large" style={styles.secondary} />
      )}
      <Button {...primary} size="large" iconWeight="fill" style={layout.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 8 },
  secondary: { width: "37%", paddingHorizontal: 4 },
});
