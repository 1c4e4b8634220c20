import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { type ReactNode, useState } from "react";
import {
  AccessibilityInfo,
  Keyboard,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { Field, FIELD_PADDING, type FieldProps, useFieldBoxStyle } from "./Field";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { OptionDialog } from "./OptionDialog";
import { OptionDropdown } from "./OptionDropdown";
import type { Option } from "./OptionRow";
import { ScalePressable } from "./ScalePressable";
import { Text, type TextProps } from "./Text";
import { MIN_TOUCH_SIZE } from "./theme";

export type { Option };

interface SelectProps<TValue extends string> {
  label: string;
  options: Option<TValue>[];
  value: TValue | null;
  onChange: (value: TValue) => void;
  placeholder?: string;
}

interface SelectControlProps<TValue extends string> extends SelectProps<TValue> {
  accessibilityHint?: string;
  textVariant: TextProps["variant"];
  style: StyleProp<ViewStyle>;
}

function SelectControl<TValue extends string>({
  label,
  options,
  value,
  onChange,
  placeholder = "Choose",
  accessibilityHint = "Opens a list to choose from",
  textVariant,
  style,
}: SelectControlProps<TValue>): ReactNode {
  const [menuKind, setMenuKind] = useState<"dropdown" | "dialog" | null>(null);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;
  const closeMenu = (): void => setMenuKind(null);

  async function openMenu(): Promise<void> {
    Keyboard.dismiss();
    setMenuKind((await AccessibilityInfo.isScreenReaderEnabled()) ? "dialog" : "dropdown");
  }

  function selectOption(option: Option<TValue>): void {
    closeMenu();
    onChange(option.value);
  }

  const menuProps = { label, options, value, onSelect: selectOption, onClose: closeMenu };
  return (
    <View>
      {/* A button, because React Native maps the `combobox` role to no iOS trait. */}
      <ScalePressable
        aria-expanded={menuKind !== null}
        accessibilityLabel={`${label}, ${text}`}
        accessibilityHint={accessibilityHint}
        onPress={openMenu}
        style={[layout.tightRow, style]}
      >
        <Text
          variant={textVariant}
          color={selectedOption ? "text" : "muted"}
          numberOfLines={2}
          style={layout.fill}
        >
          {text}
        </Text>
        <Icon icon={CaretDownIcon} color="muted" />
      </ScalePressable>
      {menuKind === "dropdown" && <OptionDropdown {...menuProps} />}
      {menuKind === "dialog" && <OptionDialog {...menuProps} />}
    </View>
  );
}

export function SelectField<TValue extends string>({
  error,
  hint,
  ...selectProps
}: SelectProps<TValue> & FieldProps): ReactNode {
  const boxStyle = useFieldBoxStyle(error);
  return (
    <Field label={selectProps.label} error={error} hint={hint}>
      <SelectControl
        {...selectProps}
        accessibilityHint={error ?? hint}
        textVariant="body"
        style={[boxStyle, styles.box]}
      />
    </Field>
  );
}

/** A select that serves as a card's title. Only screen readers get its label. */
export function TitleSelect<TValue extends string>(props: SelectProps<TValue>): ReactNode {
  return <SelectControl {...props} textVariant="strong" style={styles.title} />;
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: FIELD_PADDING, paddingVertical: 10 },
  title: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 8 },
});
