import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { layout } from "./layout";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, RADIUS, type Tone, TONE_COLORS, useColors } from "./theme";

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

/** Screen readers announce a warning or danger message once, when its screen has focus. */
export function Banner(props: BannerProps): ReactNode {
  const { message, tone } = props;
  const shouldAnnounce = useIsFocused() && (tone === "warning" || tone === "danger");
  const announcedMessage = useRef<string>(null);
  useEffect(() => {
    if (shouldAnnounce && announcedMessage.current !== message) {
      announcedMessage.current = message;
      // On iOS it would otherwise interrupt the confirmation of the save that caused it.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message, shouldAnnounce]);
  return <SilentBanner {...props} />;
}

const styles = StyleSheet.create({
  banner: { gap: 8, paddingHorizontal: 12, borderRadius: RADIUS.field },
  message: { flex: 1, paddingVertical: 9 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, marginVertical: -4 },
  actionLabel: { textDecorationLine: "underline" },
});
