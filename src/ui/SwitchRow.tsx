import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Row, type RowProps } from "./Row";
import { RADIUS, useColors } from "./theme";

interface SwitchRowProps extends Pick<RowProps, "title" | "subtitle" | "leading"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accentBorder }
    : { backgroundColor: colors.raised, borderColor: colors.border };
  const thumbColors = { backgroundColor: isOn ? colors.onAccent : colors.muted };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, thumbColors, positionStyle]} />
    </View>
  );
}

/** A row that is one switch, so that all of it is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && { backgroundColor: colors.raised }}
    >
      <Row {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 4, borderRadius: RADIUS.full, borderWidth: 1 },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full },
});
