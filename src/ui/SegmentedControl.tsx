import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "./layout";
import type { Option } from "./OptionRow";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, RADIUS, useColors } from "./theme";

interface SegmentedControlProps<TValue extends string> {
  label: string;
  options: Option<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.raised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[layout.center, styles.segment, isSelected && { backgroundColor: colors.text }]}
          >
            <Text
              variant="strong"
              color={isSelected ? "background" : "muted"}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 4, borderRadius: RADIUS.full },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
    borderRadius: RADIUS.full,
  },
});
