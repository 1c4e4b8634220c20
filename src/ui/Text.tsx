import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { useMaxFontScale } from "./fontScale";
import { type ColorName, TEXT_VARIANTS, useColors } from "./theme";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
}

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
      maxFontSizeMultiplier={useMaxFontScale(variantStyle.fontSize)}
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
