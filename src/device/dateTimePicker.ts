import type { ComponentType } from "react";

export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /**
   * A `dialog` picker opens its own window when mounted and reports one final value. An `inline`
   * picker is a view that reports every change, and the app supplies the dialog around it.
   */
  presentation: "dialog" | "inline";
  View: ComponentType<DateTimePickerProps>;
}
