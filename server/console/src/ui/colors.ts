import {
  colorsTuple,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  type MantineThemeOverride,
  type VariantColorsResolver,
  virtualColor,
} from "@mantine/core";

/** Each tone has the variables `--color-<tone>` and `--color-<tone>-surface`. */
export type Tone = "neutral" | "success" | "warning" | "danger" | "info";

const FIXED_COLORS = {
  "--color-accent": "#D9F43C",
  "--color-accent-hover": "#CBE72B",
  "--color-on-accent": "#14180A",
  "--color-inverse-raised": "#2B313C",
  "--color-inverse-hover": "#3A414E",
  "--color-on-inverse": "#EEF0F3",
  "--color-on-inverse-muted": "#C3C9D3",
};

const LIGHT_COLORS = {
  "--color-background": "#F2F3F6",
  "--color-surface": "#FFFFFF",
  "--color-raised": "#E4E7ED",
  "--color-inverse": "#161A21",
  "--color-border": "#DBDEE6",
  "--color-shadow": "#14171C2E",
  "--color-text": "#14171C",
  "--color-muted": "#555C69",
  "--color-success": "#096B47",
  "--color-success-surface": "#D8F5E6",
  "--color-warning": "#855000",
  "--color-warning-surface": "#FFEDC2",
  "--color-danger": "#B3261E",
  "--color-danger-surface": "#FDE3E0",
  "--color-info": "#0B5CAD",
  "--color-info-surface": "#DCECFE",
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  "--color-background": "#101318",
  "--color-surface": "#1A1E25",
  "--color-raised": "#252A33",
  "--color-inverse": "#1F2530",
  "--color-border": "#2D333E",
  "--color-shadow": "#000000A6",
  "--color-text": "#EEF0F3",
  "--color-muted": "#A0A8B5",
  "--color-success": "#5EE0A8",
  "--color-success-surface": "#17332A",
  "--color-warning": "#FFC14D",
  "--color-warning-surface": "#382D14",
  "--color-danger": "#FF8A80",
  "--color-danger-surface": "#3B2020",
  "--color-info": "#86C8FF",
  "--color-info-surface": "#182C3F",
};

const COLOR_ALIASES = {
  "--color-neutral": "var(--color-muted)",
  "--color-neutral-surface": "var(--color-raised)",
  "--color-strong-border": "color-mix(in srgb, var(--color-border), var(--color-muted) 25%)",
  "--mantine-color-body": "var(--color-surface)",
  "--mantine-color-text": "var(--color-text)",
  "--mantine-color-anchor": "var(--color-text)",
  "--mantine-color-dimmed": "var(--color-muted)",
  "--mantine-color-placeholder": "var(--color-muted)",
  "--mantine-color-error": "var(--color-danger)",
  "--mantine-color-default-border": "var(--color-border)",
  "--mantine-color-disabled": "var(--color-raised)",
  "--mantine-color-disabled-color": "color-mix(in srgb, var(--color-muted) 75%, transparent)",
};

const VARIANT_TOKENS: Record<string, { background: string; hover: string; color: string }> = {
  filled: {
    background: "var(--color-accent)",
    hover: "var(--color-accent-hover)",
    color: "var(--color-on-accent)",
  },
  default: {
    background: "var(--color-raised)",
    hover: "var(--color-border)",
    color: "var(--color-text)",
  },
  subtle: { background: "transparent", hover: "var(--color-raised)", color: "var(--color-text)" },
  inverse: {
    background: "var(--color-inverse-raised)",
    hover: "var(--color-inverse-hover)",
    color: "var(--color-on-inverse)",
  },
  danger: {
    background: "var(--color-danger)",
    hover: "var(--color-danger)",
    color: "var(--color-surface)",
  },
};

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: FIXED_COLORS,
  light: { ...LIGHT_COLORS, ...COLOR_ALIASES },
  dark: { ...DARK_COLORS, ...COLOR_ALIASES },
});

/** Restores the light colours, because printers omit the dark scheme's backgrounds. */
export const PRINT_CSS = `:root { ${Object.entries(LIGHT_COLORS)
  .map(([name, value]) => `${name}: ${value} !important;`)
  .join(" ")} }`;

export const resolveVariantColors: VariantColorsResolver = (input) => {
  const tokens = VARIANT_TOKENS[input.variant];
  return tokens
    ? { ...tokens, border: "1px solid transparent" }
    : defaultVariantColorsResolver(input);
};

/** Returns the Mantine style props for the text and background of `tone`. */
export function getToneProps(tone: Tone): { c: string; bg: string } {
  return { c: `var(--color-${tone})`, bg: `var(--color-${tone}-surface)` };
}

export const PALETTES: MantineThemeOverride["colors"] = {
  text: colorsTuple(LIGHT_COLORS["--color-text"]),
  accent: colorsTuple(FIXED_COLORS["--color-accent"]),
  primary: virtualColor({ name: "primary", light: "text", dark: "accent" }),
  // Replaces the neutral greys of Mantine's dark menus, checkboxes and skeletons.
  dark: [
    "#EEF0F3",
    "#C3C9D3",
    "#A0A8B5",
    "#6B7483",
    "#3A414E",
    "#2D333E",
    "#252A33",
    "#1A1E25",
    "#161A21",
    "#101318",
  ],
};
