import { NumberInput, type NumberInputProps } from "@mantine/core";
import { type ReactNode, useState } from "react";

interface HoursInputProps extends Omit<NumberInputProps, "value" | "defaultValue" | "onChange"> {
  /** Hundredths of an hour. Zero is shown as an empty field. */
  value?: number;
  onChange: (centihours: number) => void;
}

export function HoursInput({
  value = 0,
  onChange,
  onBlur,
  ...inputProps
}: HoursInputProps): ReactNode {
  const [draftHours, setDraftHours] = useState<string | number | null>(null);
  return (
    <NumberInput
      {...inputProps}
      allowNegative={false}
      decimalScale={2}
      placeholder="0"
      rightSection="h"
      value={draftHours ?? (value === 0 ? "" : value / 100)}
      onChange={(hours) => {
        setDraftHours(hours);
        onChange(Math.round(Number(hours) * 100) || 0);
      }}
      onBlur={(event) => {
        setDraftHours(null);
        onBlur?.(event);
      }}
    />
  );
}
