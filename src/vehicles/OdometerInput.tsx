import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";

import { FieldError } from "../ui/Field";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { TEXT_VARIANTS, useColors } from "../ui/theme";
import type { ReadingDraft, ReadingFields } from "./readingDraft";

interface OdometerInputProps {
  control: Control<ReadingDraft, unknown, ReadingFields>;
  autoFocus: boolean;
  onChange: () => void;
  onBlur: () => void;
}

/** The large number field on the form's summary card. */
export function OdometerInput({
  control,
  autoFocus,
  onChange,
  onBlur,
}: OdometerInputProps): ReactNode {
  const colors = useColors();
  const { field, fieldState, formState } = useController({ control, name: "km" });
  const error = formState.isSubmitted ? fieldState.error?.message : undefined;
  const borderColor = error ? colors.danger : colors.accent;
  return (
    <>
      <View style={[layout.row, styles.box, { borderColor }]}>
        <TextInput
          ref={field.ref}
          accessibilityLabel="Odometer (km)"
          accessibilityHint={error}
          value={field.value}
          onChangeText={(text) => {
            field.onChange(text);
            onChange();
          }}
          onBlur={onBlur}
          inputMode="numeric"
          autoComplete="off"
          autoFocus={autoFocus}
          allowFontScaling={false}
          placeholder="0"
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          style={[styles.input, { color: colors.text }]}
        />
        <Text aria-hidden variant="heading" color="muted">
          km
        </Text>
      </View>
      <FieldError error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { marginBottom: 4, borderBottomWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: TEXT_VARIANTS.display.fontFamily,
    fontSize: TEXT_VARIANTS.display.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
