import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useContext } from "react";
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from "react-native";

import { useMaxFontScale } from "./fontScale";
import { FONTS, TEXT_VARIANTS, useColors, usePaletteName } from "./theme";

/** True inside a `Sheet`, which moves for the keyboard only when its own input has focus. */
export const InsideSheetContext = createContext(false);

/** The themed input, without a box or label. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      keyboardAppearance={usePaletteName() === "light" ? "light" : "dark"}
      maxFontSizeMultiplier={useMaxFontScale(TEXT_VARIANTS.body.fontSize)}
      placeholderTextColor={colors.muted}
      cursorColor={colors.text}
      style={[
        styles.input,
        { color: props.editable === false ? colors.muted : colors.text },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingVertical: 12,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
