import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type ColorName, TEXT_VARIANTS, useColors } from "./theme";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
}

export const MAX_FONT_SCALE = 2;
// Text that is already large grows less, as it does in the system's own apps.
const MAX_LARGE_FONT_SCALE = 1.3;
const LARGE_FONT_SIZE = 22;

export function Text({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        variantStyle.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        styles.text,
        variantStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
