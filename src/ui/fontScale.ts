import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

const MAX_FONT_SCALE = 2;
// Large text grows less, as in the system's own apps, but a heading stays larger than body text.
const MAX_SCALED_FONT_SIZE = 38;
const LARGEST_FONT_MAX_SCALE = 1.3;
const LARGE_TEXT_MAX_SCALED_WIDTH = 260;

/** The limit for headers, footers and toasts, which must leave room for the content that scrolls. */
export const FIXED_AREA_MAX_FONT_SCALE = 1.4;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the `maxFontSizeMultiplier` for text of `fontSize`. */
export function useMaxFontScale(fontSize: number): number {
  const maxScaleForSize = Math.max(MAX_SCALED_FONT_SIZE / fontSize, LARGEST_FONT_MAX_SCALE);
  return Math.min(useContext(MaxFontScaleContext), maxScaleForSize);
}

/** Returns the width of a screen that would fit as much text at the standard size as this one. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when text is so large for this screen that it needs the space of any decoration beside it. */
export function useIsLargeText(): boolean {
  return useScaledWidth() < LARGE_TEXT_MAX_SCALED_WIDTH;
}
