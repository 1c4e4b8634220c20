import { createContext, useContext } from "react";
import type { TextStyle } from "react-native";

const LIGHT_COLORS = {
  background: "#F2F3F6",
  surface: "#FFFFFF",
  raised: "#E4E7ED",
  border: "#DBDEE6",
  text: "#14171C",
  muted: "#555C69",
  accent: "#D9F43C",
  accentBorder: "#BFD92B",
  onAccent: "#14180A",
  accentText: "#455A00",
  surfaceInverse: "#161A21",
  success: "#096B47",
  successSurface: "#D8F5E6",
  warning: "#855000",
  warningSurface: "#FFEDC2",
  danger: "#B3261E",
  dangerSurface: "#FDE3E0",
  info: "#0B5CAD",
  infoSurface: "#DCECFE",
  tabBar: "#FFFFFF",
  tabBarGlass: "rgba(255, 255, 255, 0.86)",
  tabBarBorder: "#DBDEE6",
  tabBarShadow: "rgba(0, 0, 0, 0.16)",
  tabIndicator: "#E4E7ED",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export type ColorName = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: "#101318",
  surface: "#1A1E25",
  raised: "#252A33",
  border: "#2D333E",
  text: "#EEF0F3",
  muted: "#A0A8B5",
  accent: "#D9F43C",
  accentBorder: "#D9F43C",
  onAccent: "#14180A",
  accentText: "#D9F43C",
  surfaceInverse: "#1F2530",
  success: "#5EE0A8",
  successSurface: "#17332A",
  warning: "#FFC14D",
  warningSurface: "#382D14",
  danger: "#FF8A80",
  dangerSurface: "#3B2020",
  info: "#86C8FF",
  infoSurface: "#182C3F",
  tabBar: "#2A303B",
  tabBarGlass: "rgba(42, 48, 59, 0.92)",
  tabBarBorder: "#465060",
  tabBarShadow: "rgba(0, 0, 0, 0.7)",
  tabIndicator: "#3C4453",
  scrim: "rgba(0, 0, 0, 0.7)",
};

/** `inverse` is the dark palette as it appears on the summary card. */
const PALETTES = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
  inverse: { ...DARK_COLORS, raised: "#333B49" },
};

type PaletteName = keyof typeof PALETTES;

export type Tone = "neutral" | "success" | "warning" | "danger" | "info";

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: "muted", background: "raised" },
  success: { foreground: "success", background: "successSurface" },
  warning: { foreground: "warning", background: "warningSurface" },
  danger: { foreground: "danger", background: "dangerSurface" },
  info: { foreground: "info", background: "infoSurface" },
};

export const PAGE_MARGIN = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const RADIUS = { field: 12, card: 20, sheet: 28, full: 999 };

export const FONTS = {
  regular: "AtkinsonHyperlegibleNext-Regular",
  semiBold: "AtkinsonHyperlegibleNext-SemiBold",
  bold: "AtkinsonHyperlegibleNext-Bold",
  extraBold: "AtkinsonHyperlegibleNext-ExtraBold",
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extraBold, fontSize: 46, lineHeight: 54, letterSpacing: -1 },
  tabTitle: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  timer: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  stackTitle: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
  section: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

/** Follows the system's colour scheme at the root. A subtree that is always dark overrides it. */
export const PaletteContext = createContext<PaletteName>("light");

export function usePaletteName(): PaletteName {
  return useContext(PaletteContext);
}

export function useColors(): Colors {
  return PALETTES[usePaletteName()];
}
