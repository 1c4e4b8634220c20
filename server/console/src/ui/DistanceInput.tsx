import { NumberInput, type NumberInputProps } from "@mantine/core";
import { METRES_PER_KM } from "@utebook/domain/trips";
import type { ReactNode } from "react";

interface DistanceInputProps extends Omit<NumberInputProps, "value" | "defaultValue" | "onChange"> {
  /** Integer metres, or null while the field is empty. Read on mount only. */
  value?: number | null;
  onChange: (metres: number | null) => void;
}

/** Edits a distance in kilometres. */
export function DistanceInput({
  value = null,
  onChange,
  ...inputProps
}: DistanceInputProps): ReactNode {
  return (
    <NumberInput
      {...inputProps}
      allowNegative={false}
      decimalScale={3}
      defaultValue={value === null ? "" : value / METRES_PER_KM}
      onValueChange={({ floatValue }) =>
        onChange(floatValue === undefined ? null : Math.round(floatValue * METRES_PER_KM))
      }
    />
  );
}
