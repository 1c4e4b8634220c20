import { parseDecimal } from "./decimals";

export const MAX_QUANTITY = 99_999;
export const INVALID_QUANTITY_MESSAGE =
  "Enter a quantity above zero and up to 99,999, with at most 3 decimals.";

/** Returns `quantity` as an integer count of thousandths, which is exact in arithmetic. */
export function toThousandths(quantity: number): number {
  return Math.round(quantity * 1000);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / 1000;
}

/** True above 0 and up to `MAX_QUANTITY`, with at most 3 decimals. */
export function isValidQuantity(quantity: number): boolean {
  return (
    quantity > 0 &&
    quantity <= MAX_QUANTITY &&
    fromThousandths(toThousandths(quantity)) === quantity
  );
}

/** Parses text such as `2.5`. Returns null unless it is a valid quantity. */
export function parseQuantity(text: string): number | null {
  const quantity = parseDecimal(text);
  return quantity !== null && isValidQuantity(quantity) ? quantity : null;
}

/** Returns the exact sum. `delta` may be negative. */
export function addQuantity(quantity: number, delta: number): number {
  return fromThousandths(toThousandths(quantity) + toThousandths(delta));
}

/** Formats without trailing zeros: `3`, `2.5`, `1.005`. */
export function formatQuantity(quantity: number): string {
  return String(fromThousandths(toThousandths(quantity)));
}
