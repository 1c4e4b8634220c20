import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Dropdown } from "react-native-element-dropdown";

import { Field, FIELD_PADDING, type FieldProps, useFieldBoxStyle } from "./Field";
import { Icon } from "./Icon";
import { MAX_FONT_SCALE, Text } from "./Text";
import { MIN_TOUCH_SIZE, RADIUS, TEXT_VARIANTS, useColors } from "./theme";

export interface Option<TValue extends string> {
  label: string;
  value: TValue;
}

interface SelectProps<TValue extends string> {
  label: string;
  options: Option<TValue>[];
  value: TValue | null;
  onChange: (value: TValue) => void;
  placeholder?: string;
}

interface SelectControlProps<TValue extends string> extends SelectProps<TValue> {
  textVariant: keyof typeof TEXT_VARIANTS;
  style: StyleProp<ViewStyle>;
}

const MAX_UNSEARCHED_OPTION_COUNT = 6;

function SelectControl<TValue extends string>({
  label,
  options,
  value,
  onChange,
  placeholder = "Choose",
  textVariant,
  style,
}: SelectControlProps<TValue>): ReactNode {
  const colors = useColors();
  const textStyle = TEXT_VARIANTS[textVariant];
  const selectedLabel = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <Dropdown
      accessibilityLabel={`${label}, ${selectedLabel}`}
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
      fontFamily={textStyle.fontFamily}
      activeColor={colors.raised}
      iconColor={colors.muted}
      style={style}
      containerStyle={[
        styles.menu,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
      inputSearchStyle={[styles.search, { color: colors.text, borderColor: colors.border }]}
      placeholderStyle={[textStyle, { color: colors.muted }]}
      selectedTextStyle={[textStyle, { color: colors.text }]}
      selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }}
      renderItem={(option: Option<TValue>) => <Text style={styles.option}>{option.label}</Text>}
      renderRightIcon={() => <Icon icon={CaretDownIcon} color="muted" />}
    />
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
      <SelectControl {...selectProps} textVariant="body" style={[boxStyle, styles.box]} />
    </Field>
  );
}

/** A select that serves as a card's title. Only screen readers get its label. */
export function TitleSelect<TValue extends string>(props: SelectProps<TValue>): ReactNode {
  return <SelectControl {...props} textVariant="strong" style={styles.title} />;
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: FIELD_PADDING },
  title: { minHeight: MIN_TOUCH_SIZE },
  menu: { marginVertical: 4, borderRadius: RADIUS.field, borderWidth: 1, overflow: "hidden" },
  search: { borderRadius: 8, fontSize: TEXT_VARIANTS.body.fontSize },
  option: { paddingHorizontal: FIELD_PADDING, paddingVertical: 12 },
});
