import { parseQuantity } from "@utebook/domain/quantity";

const GROUPED_NUMBER_PATTERN = /^\s*[1-9]\d*,\d{3}\b/;

/**
 * Like `parseQuantity`, but accepts a comma. Before three digits it separates thousands. Elsewhere
 * it is the decimal separator, because the keypad of some regions offers no other.
 */
export function parseTypedQuantity(text: string): number | null {
  return parseQuantity(text.replace(",", GROUPED_NUMBER_PATTERN.test(text) ? "" : "."));
}
