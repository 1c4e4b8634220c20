import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADIUS, useColors } from "./theme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(fraction) }] }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.raised }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.accentText }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.full, overflow: "hidden" },
  fill: { flex: 1, transformOrigin: "left" },
});
