import { parseQuantity } from "@utebook/domain/quantity";

const GROUPED_NUMBER_PATTERN = /^\s*[1-9]\d*,\d{3}\b/;

/**
 * Like `parseQuantity`, but accepts a decimal comma, which is all that some keypads offer. Before
 * three digits, a comma separates thousands unless `locale` writes decimals with one.
 */
export function parseTypedQuantity(text: string, locale?: string): number | null {
  const hasDecimalComma = (0.5).toLocaleString(locale).includes(",");
  const isGrouped = !hasDecimalComma && GROUPED_NUMBER_PATTERN.test(text);
  return parseQuantity(text.replace(",", isGrouped ? "" : "."));
}
