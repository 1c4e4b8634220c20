import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";

interface DayRingProps {
  initial: string;
  centihours: number;
  isToday: boolean;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FULL_DAY_CENTIHOURS = 800;
const SIZE = 36;
const CENTER = { cx: SIZE / 2, cy: SIZE / 2 };
const RING = { ...CENTER, r: 16.25, strokeWidth: 3.5, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A weekday's initial in a ring that fills towards eight hours. */
export function DayRing({ initial, centihours, isToday }: DayRingProps): ReactNode {
  const colors = useColors();
  const unfilledLength = CIRCUMFERENCE * Math.max(0, 1 - centihours / FULL_DAY_CENTIHOURS);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: withTiming(unfilledLength) }));
  return (
    <View style={styles.ring}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`} style={styles.startAtTop}>
        <Circle {...RING} stroke={colors.raised} />
        <AnimatedCircle
          {...RING}
          stroke={colors.accentText}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
        {isToday && <Circle {...CENTER} r={12.5} fill={colors.text} />}
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.center]}>
        <Text variant="label" color={isToday ? "background" : "text"} allowFontScaling={false}>
          {initial}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: "88%", maxWidth: SIZE, aspectRatio: 1 },
  startAtTop: { transform: [{ rotate: "-90deg" }] },
});
