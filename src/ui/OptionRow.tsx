import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { FIELD_PADDING } from "./Field";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { useColors } from "./theme";

export interface Option<TValue extends string> {
  label: string;
  value: TValue;
}

export interface OptionMenuProps<TValue extends string> {
  label: string;
  options: Option<TValue>[];
  value: TValue | null;
  onSelect: (option: Option<TValue>) => void;
  onClose: () => void;
}

export function OptionRow<TValue extends string>({
  option,
  value,
  onSelect,
}: OptionMenuProps<TValue> & { option: Option<TValue> }): ReactNode {
  const colors = useColors();
  const isSelected = option.value === value;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(option)}
      style={({ pressed }) => [
        layout.row,
        styles.option,
        pressed && { backgroundColor: colors.raised },
      ]}
    >
      <Text variant={isSelected ? "rowTitle" : "body"} style={layout.fill}>
        {option.label}
      </Text>
      {isSelected && <Icon icon={CheckIcon} color="accentText" weight="bold" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: FIELD_PADDING, paddingVertical: 13 },
});
