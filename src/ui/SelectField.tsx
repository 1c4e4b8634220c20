import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Dropdown } from "react-native-element-dropdown";

import { Field, FIELD_PADDING, type FieldProps, useFieldBoxStyle } from "./Field";
import { Icon } from "./Icon";
import { MAX_FONT_SCALE, Text } from "./Text";
import { FONTS, RADIUS, TEXT_VARIANTS, useColors } from "./theme";

export interface Option<TValue extends string> {
  label: string;
  value: TValue;
}

interface SelectFieldProps<TValue extends string> extends FieldProps {
  options: Option<TValue>[];
  value: TValue | null;
  onChange: (value: TValue) => void;
  placeholder?: string;
}

const MAX_UNSEARCHED_OPTION_COUNT = 6;

export function SelectField<TValue extends string>({
  options,
  value,
  onChange,
  placeholder = "Choose",
  ...fieldProps
}: SelectFieldProps<TValue>): ReactNode {
  const colors = useColors();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Dropdown
        accessibilityLabel={`${fieldProps.label}, ${selectedLabel}`}
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: Option<TValue>) => onChange(option.value)}
        placeholder={placeholder}
        search={options.length > MAX_UNSEARCHED_OPTION_COUNT}
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors.muted}
        autoScroll={false}
        inverted={false}
        fontFamily={FONTS.regular}
        activeColor={colors.raised}
        iconColor={colors.muted}
        style={[useFieldBoxStyle(fieldProps.error), styles.box]}
        containerStyle={[
          styles.menu,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
        inputSearchStyle={[styles.search, { color: colors.text, borderColor: colors.border }]}
        placeholderStyle={[TEXT_VARIANTS.body, { color: colors.muted }]}
        selectedTextStyle={[TEXT_VARIANTS.body, { color: colors.text }]}
        selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }}
        renderItem={(option: Option<TValue>) => <Text style={styles.option}>{option.label}</Text>}
        renderRightIcon={() => <Icon icon={CaretDownIcon} color="muted" />}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: FIELD_PADDING },
  menu: { marginVertical: 4, borderRadius: RADIUS.field, borderWidth: 1, overflow: "hidden" },
  search: { borderRadius: 8, fontSize: TEXT_VARIANTS.body.fontSize },
  option: { paddingHorizontal: FIELD_PADDING, paddingVertical: 12 },
});
