const DECIMAL_PATTERN = /^(?:\d+[.,]?|\d*[.,]\d{1,3})$/;
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d*,\d{3}$/;

/** Returns the message for text such as `1,200`, whose comma could mark thousands or decimals. */
export function findAmbiguousCommaError(text: string): string | undefined {
  if (!AMBIGUOUS_COMMA_PATTERN.test(text.trim())) {
    return undefined;
  }
  const groupedValue = Number(text.replace(",", ""));
  const decimalValue = Number(text.replace(",", "."));
  return `Is that ${groupedValue} or ${decimalValue}? Type the one you mean.`;
}

/**
 * Parses a typed number with at most 3 decimals. It accepts a decimal comma, which is all that some
 * keypads offer, unless the comma is ambiguous. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text.trim()) && !findAmbiguousCommaError(text)
    ? Number(text.replace(",", "."))
    : null;
}
