import { BlurView } from "expo-blur";
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { ScalePressable } from "../ui/ScalePressable";
import { Text } from "../ui/Text";
import { GAP, PAGE_MARGIN, RADIUS, useColors } from "../ui/theme";
import { TABS } from "./tabs";

interface TabBarProps {
  selectedIndex: number;
  onSelect: (routeName: string) => void;
}

export const TAB_BAR_HEIGHT = 64;
const PADDING = 5;
const BORDER_WIDTH = 1;

/** Android's inset is an opaque bar to stay above. The top of the iOS inset is empty space. */
export function useTabBarOffset(): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(GAP, Platform.OS === "android" ? bottom + 8 : bottom - 10);
}

function Backdrop(): ReactNode {
  const colors = useColors();
  // Android blurs only a view that is named as its target, so there the bar is opaque.
  if (Platform.OS === "android") {
    return <View style={[styles.backdrop, { backgroundColor: colors.tabBar }]} />;
  }
  // Some builds of iOS 26 have the design but not the API, and crash on a GlassView.
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView tintColor={colors.tabBarGlass} style={styles.backdrop} />;
  }
  return (
    <BlurView intensity={60} style={styles.backdrop}>
      <View style={[layout.fill, { backgroundColor: colors.tabBarGlass }]} />
    </BlurView>
  );
}

/** React Native maps the `tab` role to no iOS trait, so VoiceOver would read only the label. */
function describeTabPosition(index: number): string | undefined {
  return Platform.OS === "ios" ? `tab, ${index + 1} of ${TABS.length}` : undefined;
}

export function TabBar({ selectedIndex, onSelect }: TabBarProps): ReactNode {
  const colors = useColors();
  const bottom = useTabBarOffset();
  const boxShadow = `0 6px 24px ${colors.tabBarShadow}`;
  const tabWidth =
    (useWindowDimensions().width - 2 * (PAGE_MARGIN + BORDER_WIDTH + PADDING)) / TABS.length;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(selectedIndex * tabWidth, { duration: 220 }) }],
  }));

  return (
    <View
      role="tablist"
      style={[styles.bar, { bottom, boxShadow, borderColor: colors.tabBarBorder }]}
    >
      <Backdrop />
      <Animated.View
        style={[
          styles.indicator,
          { width: tabWidth, backgroundColor: colors.tabIndicator },
          indicatorStyle,
        ]}
      />
      {TABS.map(({ routeName, label, icon }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? "accentText" : "muted";
        return (
          <ScalePressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-valuetext={describeTabPosition(index)}
            accessibilityLabel={label}
            // The label does not scale, so at large text sizes a long press shows it enlarged.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(routeName)}
            style={[layout.fill, layout.center]}
          >
            <Icon icon={icon} size={24} color={color} weight={isSelected ? "fill" : "regular"} />
            <Text variant="caption" color={color} allowFontScaling={false} style={styles.label}>
              {label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    padding: PADDING,
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH,
  },
  backdrop: { ...StyleSheet.absoluteFill, borderRadius: TAB_BAR_HEIGHT / 2, overflow: "hidden" },
  indicator: {
    position: "absolute",
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    borderRadius: RADIUS.full,
  },
  label: { fontSize: 12 },
});
