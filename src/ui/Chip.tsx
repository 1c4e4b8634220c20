import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { RADIUS, type Tone, TONE_COLORS, useColors } from "./theme";

export interface ChipProps {
  label: string;
  icon: IconComponent;
  tone?: Tone;
}

/** A status: always an icon and a word, never colour alone. */
export function Chip({ label, icon, tone = "neutral" }: ChipProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[layout.tightRow, styles.chip, { backgroundColor: useColors()[background] }]}>
      <Icon icon={icon} size={14} color={foreground} weight="bold" />
      <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.6} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { gap: 4, paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.full },
});
