import { TextInput, type TextInputProps } from "@mantine/core";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { formatLongDate } from "./formats";

interface DateInputProps extends Omit<TextInputProps, "type" | "value" | "description"> {
  /** A local date, or an empty string while the field is incomplete. */
  value?: string;
  description?: string;
}

/** Also shows the date in words, because the browser's locale may put the month before the day. */
export function DateInput({
  value = "",
  description = "",
  ...inputProps
}: DateInputProps): ReactNode {
  return (
    <TextInput
      {...inputProps}
      type="date"
      value={value}
      description={joinDetails(value && formatLongDate(value), description)}
    />
  );
}
