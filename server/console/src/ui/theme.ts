import {
  Button,
  Checkbox,
  colorsTuple,
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  Drawer,
  Input,
  InputWrapper,
  Modal,
  NativeSelect,
  Notification,
  NumberInput,
  Pagination,
  Card,
  PasswordInput,
  SegmentedControl,
  Select,
  Textarea,
  TextInput,
  type VariantColorsResolver,
  virtualColor,
} from "@mantine/core";
import type { IconProps } from "@phosphor-icons/react";

import classes from "./theme.module.css";

/** Each tone has the variables `--color-<tone>` and `--color-<tone>-surface`. */
export type Tone = "neutral" | "success" | "warning" | "danger" | "info";

export const ICON_DEFAULTS: IconProps = { size: 20, color: "currentColor", "aria-hidden": true };

const FIXED_COLORS = {
  "--color-accent": "#D9F43C",
  "--color-accent-hover": "#CBE72B",
  "--color-on-accent": "#14180A",
  "--color-inverse-raised": "#2B313C",
  "--color-on-inverse": "#EEF0F3",
  "--color-on-inverse-muted": "#C3C9D3",
};

const LIGHT_COLORS = {
  "--color-background": "#F2F3F6",
  "--color-surface": "#FFFFFF",
  "--color-raised": "#E4E7ED",
  "--color-inverse": "#161A21",
  "--color-border": "#DBDEE6",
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
  "--mantine-color-body": "var(--color-surface)",
  "--mantine-color-text": "var(--color-text)",
  "--mantine-color-anchor": "var(--color-text)",
  "--mantine-color-dimmed": "var(--color-muted)",
  "--mantine-color-placeholder": "var(--color-muted)",
  "--mantine-color-error": "var(--color-danger)",
  "--mantine-color-default-border": "var(--color-border)",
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

const resolveVariantColors: VariantColorsResolver = (input) => {
  const tokens = VARIANT_TOKENS[input.variant];
  return tokens
    ? { ...tokens, border: "1px solid transparent" }
    : defaultVariantColorsResolver(input);
};

/** Returns the Mantine style props for the text and background of `tone`. */
export function getToneProps(tone: Tone): { c: string; bg: string } {
  return { c: `var(--color-${tone})`, bg: `var(--color-${tone}-surface)` };
}

const FIELD_DEFAULTS = { defaultProps: { size: "md" } } as const;
const CLOSE_BUTTON_PROPS = { "aria-label": "Close", size: "xl", radius: "xl", iconSize: 22 };

export const THEME = createTheme({
  fontFamily: '"Atkinson Hyperlegible Next", system-ui, sans-serif',
  fontSizes: { xs: "0.8125rem", sm: "0.875rem", md: "1rem", lg: "1.125rem", xl: "1.5rem" },
  lineHeights: { sm: "1.4", md: "1.4" },
  headings: {
    sizes: {
      h1: { fontSize: "2rem", fontWeight: "800", lineHeight: "1.2" },
      h2: { fontSize: "1.375rem", fontWeight: "700" },
      h3: { fontSize: "1.0625rem", fontWeight: "700" },
    },
  },
  radius: { sm: "0.375rem", md: "0.75rem", lg: "1.25rem", xl: "1.75rem" },
  defaultRadius: "md",
  colors: {
    text: colorsTuple(LIGHT_COLORS["--color-text"]),
    accent: colorsTuple(FIXED_COLORS["--color-accent"]),
    primary: virtualColor({ name: "primary", light: "text", dark: "accent" }),
  },
  primaryColor: "primary",
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: "pointer",
  components: {
    Button: Button.extend({
      defaultProps: { variant: "filled", size: "md", radius: "xl" },
      classNames: { root: classes.button },
    }),
    Card: Card.extend({ defaultProps: { radius: "lg" }, classNames: { root: classes.card } }),
    Checkbox: Checkbox.extend({
      defaultProps: { size: "md", radius: "sm", iconColor: "var(--color-surface)" },
    }),
    Drawer: Drawer.extend({
      defaultProps: {
        position: "right",
        size: "30rem",
        padding: "lg",
        closeButtonProps: CLOSE_BUTTON_PROPS,
      },
      classNames: { content: classes.drawer, header: classes.drawer, title: classes.dialogTitle },
    }),
    Input: Input.extend({ classNames: { wrapper: classes.inputWrapper, input: classes.input } }),
    InputWrapper: InputWrapper.extend({
      defaultProps: { inputWrapperOrder: ["label", "input", "error", "description"] },
      classNames: { label: classes.inputLabel, description: classes.inputDescription },
    }),
    Modal: Modal.extend({
      defaultProps: {
        centered: true,
        radius: "xl",
        size: "32rem",
        padding: 24,
        closeButtonProps: CLOSE_BUTTON_PROPS,
      },
      classNames: { title: classes.dialogTitle, header: classes.modalHeader },
    }),
    NativeSelect: NativeSelect.extend(FIELD_DEFAULTS),
    Notification: Notification.extend({
      defaultProps: { closeButtonProps: { "aria-label": "Dismiss" } },
      classNames: { root: classes.card, description: classes.notificationText },
    }),
    NumberInput: NumberInput.extend({ defaultProps: { size: "md", hideControls: true } }),
    Pagination: Pagination.extend({
      defaultProps: {
        radius: "xl",
        size: "lg",
        ml: "auto",
        hideWithOnePage: true,
        getControlProps: (control) => ({ "aria-label": `Go to ${control} page` }),
      },
      classNames: { control: classes.pageControl },
    }),
    PasswordInput: PasswordInput.extend(FIELD_DEFAULTS),
    SegmentedControl: SegmentedControl.extend({
      defaultProps: { radius: "xl", size: "md", withItemsBorders: false },
      classNames: {
        root: classes.segments,
        label: classes.segmentLabel,
        indicator: classes.segmentIndicator,
      },
    }),
    Select: Select.extend({
      defaultProps: { size: "md", withScrollArea: false, limit: 8 },
      classNames: { dropdown: classes.card, option: classes.option },
    }),
    Textarea: Textarea.extend(FIELD_DEFAULTS),
    TextInput: TextInput.extend(FIELD_DEFAULTS),
  },
});
