import {
  Autocomplete,
  Button,
  Card,
  Checkbox,
  Combobox,
  createTheme,
  Drawer,
  FileInput,
  Input,
  InputWrapper,
  Menu,
  Modal,
  NativeSelect,
  Notification,
  NumberInput,
  Pagination,
  PasswordInput,
  Popover,
  Progress,
  SegmentedControl,
  Select,
  Textarea,
  TextInput,
} from "@mantine/core";
import type { IconProps } from "@phosphor-icons/react";

import { ButtonRoot } from "./ButtonRoot";
import { PALETTES, resolveVariantColors } from "./colors";
import classes from "./theme.module.css";

export const ICON_DEFAULTS: IconProps = { size: 20, color: "currentColor", "aria-hidden": true };

const FIELD_DEFAULTS = { defaultProps: { size: "md" } } as const;
const DROPDOWN_CLASS_NAMES = { dropdown: classes.dropdown, option: classes.option };
const OVERLAY_PROPS = { backgroundOpacity: 0.45 };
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
  colors: PALETTES,
  primaryColor: "primary",
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: "pointer",
  components: {
    Autocomplete: Autocomplete.extend({ ...FIELD_DEFAULTS, classNames: DROPDOWN_CLASS_NAMES }),
    Button: Button.extend({
      defaultProps: { component: ButtonRoot, variant: "filled", size: "md", radius: "xl" },
      classNames: { root: classes.button },
    }),
    Card: Card.extend({ defaultProps: { radius: "lg" }, classNames: { root: classes.card } }),
    Checkbox: Checkbox.extend({
      defaultProps: { size: "md", radius: "sm", iconColor: "var(--color-surface)" },
      classNames: { input: classes.checkbox },
    }),
    Combobox: Combobox.extend({
      // Limits the list to the space between its field and the edge of the window.
      defaultProps: { middlewares: { size: { padding: 8 } } },
    }),
    Drawer: Drawer.extend({
      defaultProps: {
        position: "right",
        size: "30rem",
        padding: "lg",
        closeButtonProps: CLOSE_BUTTON_PROPS,
        overlayProps: OVERLAY_PROPS,
      },
      classNames: { content: classes.drawer, header: classes.drawer, title: classes.dialogTitle },
    }),
    FileInput: FileInput.extend(FIELD_DEFAULTS),
    Input: Input.extend({ classNames: { wrapper: classes.inputWrapper, input: classes.input } }),
    InputWrapper: InputWrapper.extend({
      defaultProps: { inputWrapperOrder: ["label", "input", "error", "description"] },
      classNames: {
        label: classes.inputLabel,
        error: classes.inputError,
        description: classes.inputDescription,
      },
    }),
    Menu: Menu.extend({
      defaultProps: {
        position: "bottom-end",
        // Returning focus would take it from a dialog that an item opens.
        returnFocus: false,
        // The placeholder is not a valid child of an ARIA menu.
        withInitialFocusPlaceholder: false,
      },
      classNames: { dropdown: classes.dropdown, item: classes.menuItem },
    }),
    Modal: Modal.extend({
      defaultProps: {
        centered: true,
        radius: "xl",
        size: "32rem",
        padding: 24,
        closeButtonProps: CLOSE_BUTTON_PROPS,
        overlayProps: OVERLAY_PROPS,
      },
      classNames: {
        content: classes.modal,
        title: classes.dialogTitle,
        header: classes.modalHeader,
      },
    }),
    NativeSelect: NativeSelect.extend(FIELD_DEFAULTS),
    Notification: Notification.extend({
      defaultProps: { radius: "lg", closeButtonProps: { "aria-label": "Dismiss" } },
      classNames: {
        root: classes.notification,
        icon: classes.notificationIcon,
        description: classes.notificationText,
      },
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
    PasswordInput: PasswordInput.extend({
      defaultProps: {
        size: "md",
        visibilityToggleButtonProps: { "aria-label": "Show what you typed", tabIndex: 0 },
      },
    }),
    Popover: Popover.extend({ classNames: { dropdown: classes.dropdown } }),
    Progress: Progress.extend({
      defaultProps: { size: 10, radius: "xl" },
      classNames: { root: classes.progress, section: classes.progressBar },
    }),
    SegmentedControl: SegmentedControl.extend({
      defaultProps: { radius: "xl", size: "md", withItemsBorders: false },
      classNames: {
        root: classes.segments,
        label: classes.segmentLabel,
        indicator: classes.segmentIndicator,
      },
    }),
    Select: Select.extend({
      // A form focuses its first invalid field, and an open list would cover the error.
      defaultProps: { size: "md", withScrollArea: false, limit: 8, openOnFocus: false },
      classNames: DROPDOWN_CLASS_NAMES,
    }),
    Textarea: Textarea.extend(FIELD_DEFAULTS),
    TextInput: TextInput.extend(FIELD_DEFAULTS),
  },
});
