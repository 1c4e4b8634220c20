import { NumberInput, type NumberInputProps } from "@mantine/core";
import type { ReactNode } from "react";

/** Its value is a string while it is empty or ends in a zero or a point: pass it to `Number`. */
export function QuantityInput(inputProps: NumberInputProps): ReactNode {
  return (
    <NumberInput
      label="Quantity"
      decimalScale={3}
      allowNegative={false}
      allowedDecimalSeparators={["."]}
      {...inputProps}
    />
  );
}
