import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { layout } from "./layout";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, RADIUS, type Tone, TONE_COLORS, useColors } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  icon: IconComponent;
  tone?: Tone;
  actions?: LabelledAction[];
}

/** A banner whose message the caller announces. */
export function SilentBanner({
  message,
  icon,
  tone = "neutral",
  actions = [],
}: BannerProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[layout.row, styles.banner, { backgroundColor: useColors()[background] }]}>
      <Icon icon={icon} size={18} color={foreground} weight="bold" />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
      {actions.map(({ label, onPress }) => (
        <ScalePressable
          key={label}
          accessibilityLabel={label}
          onPress={() => onPress()}
          style={[layout.center, styles.action]}
        >
          <Text
            variant="label"
            color={foreground}
            maxFontSizeMultiplier={1.4}
            style={styles.actionLabel}
          >
            {label}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}

/** Screen readers announce a warning or danger banner while its screen has focus. */
export function Banner(props: BannerProps): ReactNode {
  const isAlert = props.tone === "warning" || props.tone === "danger";
  useAnnouncement(useIsFocused() && isAlert ? props.message : null);
  return <SilentBanner {...props} />;
}

const styles = StyleSheet.create({
  banner: { gap: 8, paddingHorizontal: 12, borderRadius: RADIUS.field },
  message: { flex: 1, paddingVertical: 9 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, marginVertical: -4 },
  actionLabel: { textDecorationLine: "underline" },
});
