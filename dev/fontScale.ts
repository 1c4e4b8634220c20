import type { ReactNode } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

import type { Observable } from "../src/storage/observable";

const FONT_SCALE_PROPERTY = "--font-scale";

/** Returns `fontSize` and `lineHeight` as CSS lengths that follow `FONT_SCALE_PROPERTY`. */
function getScaledStyle({ style, allowFontScaling, maxFontSizeMultiplier }: TextProps): object {
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const maxScale = allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? "infinity");
  const scaleLength = (length: number): string =>
    `calc(${length}px * min(var(${FONT_SCALE_PROPERTY}, 1), ${maxScale}))`;
  return {
    ...(fontSize && { fontSize: scaleLength(fontSize) }),
    ...(lineHeight && { lineHeight: scaleLength(lineHeight) }),
  };
}

/** `component` is a `forwardRef` component of react-native-web. */
function addScaledStyle(component: object): void {
  const render: (props: object, ref: unknown) => ReactNode = Reflect.get(component, "render");
  Object.assign(component, {
    render: (props: TextProps, ref: unknown) =>
      render({ ...props, style: [props.style, getScaledStyle(props)] }, ref),
  });
}

/**
 * Simulates a phone's text size setting, which react-native-web fixes at 1. Text with
 * `adjustsFontSizeToFit` still ends in an ellipsis where a phone would shrink it.
 */
export function simulateFontScale(fontScale: Observable<number>): void {
  [Text, TextInput].forEach(addScaledStyle);
  // Listeners share one object, so `useWindowDimensions` reads what this first listener writes.
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = fontScale.getValue();
  });
  fontScale.subscribe(() => {
    document.documentElement.style.setProperty(FONT_SCALE_PROPERTY, String(fontScale.getValue()));
    window.visualViewport?.dispatchEvent(new Event("resize"));
  });
}
