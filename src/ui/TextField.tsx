import { type ReactNode, type Ref, useState } from "react";
import {
  StyleSheet,
  type TextInput as NativeTextInput,
  type TextInputProps,
  View,
} from "react-native";

import { Field, FIELD_PADDING, type FieldProps, useFieldBoxStyle } from "./Field";
import { TextInput } from "./TextInput";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  /** A button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[styles.box, useFieldBoxStyle(error, isFocused)]}>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          returnKeyType={props.multiline ? "default" : "done"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput]}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center" },
  input: { paddingHorizontal: FIELD_PADDING },
  multilineInput: { minHeight: 76, maxHeight: 180, textAlignVertical: "top" },
});
