import moment from "moment";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MS_PER_SECOND, useCurrentTime } from "../device/useCurrentTime";
import type { Shift } from "../entities/shift";
import { formatTime } from "../ui/dateFormats";
import { Text } from "../ui/Text";
import { getTimerSeconds } from "./openShift";

const SECONDS_PER_HOUR = 3_600;

export function ShiftTimer({ shift }: { shift: Shift }): ReactNode {
  const seconds = getTimerSeconds(shift, useCurrentTime(MS_PER_SECOND));
  const isOnBreak = shift.state === "onBreak";
  // Worked time always shows its hours, or 6:42 could be read as hours and minutes.
  const timerFormat = isOnBreak && seconds < SECONDS_PER_HOUR ? "m:ss" : "H:mm:ss";
  return (
    <View accessible role="timer" style={styles.timer}>
      <Text variant="timer" color={isOnBreak ? "info" : "accentText"}>
        {moment.utc(seconds * MS_PER_SECOND).format(timerFormat)}
      </Text>
      <Text variant="secondary" color="muted">
        {isOnBreak ? "On break" : `since ${formatTime(shift.startAt)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: "flex-end" },
});
