import { scaleInteger } from "@utebook/domain/arithmetic";
import type { PriceListItem } from "@utebook/domain/catalogueShards";
import { MAX_PRICE_CENTS, MAX_UNITS_PER_PRICE } from "@utebook/domain/limits";

export type DecimalMark = "." | ",";
type Price = Pick<PriceListItem, "unitPriceCents" | "unitsPerPrice">;

const MICROS_PER_DOLLAR = 1_000_000;
const MICROS_PER_CENT = 10_000;
export const MAX_PRICE_MICROS = MAX_PRICE_CENTS * MICROS_PER_CENT;

const SCALES = [1, 10, 100, 1_000, 10_000];

const AMOUNT_PATTERNS: Record<DecimalMark, RegExp> = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d*))?(e[+-]\d+)?$/i,
  ",": /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?(e[+-]\d+)?$/i,
};
const CURRENCY_PATTERN = /^(?:AUD ?\$?|(?:AU?)?\$) ?| ?(?:AUD|\$)$/gi;

/** Returns an amount such as `$1,234.50` in millionths of a dollar, or null for any other text. */
export function parseMicros(text: string, decimalMark: DecimalMark): number | null {
  const amountText = text.normalize("NFKC").replace(CURRENCY_PATTERN, "");
  const [, integer = "", fraction = "", exponent = ""] =
    AMOUNT_PATTERNS[decimalMark].exec(amountText) ?? [];
  if (integer === "" && fraction === "") {
    return null;
  }
  // Rounding removes a spreadsheet's binary noise, as in 14.499999999999998.
  const dollars = Number(`0${integer.replace(/\D/g, "")}.${fraction}0${exponent}`);
  return Math.round(dollars * MICROS_PER_DOLLAR);
}

/** Returns the mark with which more of `priceTexts` parse. A tie, as for `1,234`, selects `.`. */
export function detectDecimalMark(priceTexts: string[]): DecimalMark {
  const countPrices = (decimalMark: DecimalMark): number =>
    priceTexts.filter((text) => parseMicros(text, decimalMark) !== null).length;
  return countPrices(",") > countPrices(".") ? "," : ".";
}

/**
 * Returns the power of ten by which a price and its quantity are multiplied to give whole cents. A
 * price of up to four decimals or four significant digits stays exact. A longer one is the result
 * of a formula, and keeps at least three digits.
 */
function selectScale(micros: number, unitsPerPrice: number): number {
  const scales = SCALES.filter(
    (scale) => unitsPerPrice * scale <= MAX_UNITS_PER_PRICE && micros * scale <= MAX_PRICE_MICROS,
  );
  const exactScale = scales
    .filter((scale) => scale <= 100 || micros * scale < 100 * MICROS_PER_DOLLAR)
    .find((scale) => (micros * scale) % MICROS_PER_CENT === 0);
  return exactScale ?? scales.find((scale) => micros * scale >= MICROS_PER_DOLLAR) ?? 1;
}

/** Converts to whole cents ex GST: 0.0425 becomes $4.25 per 100, and 9.090909 becomes $9.09. */
export function toPrice(micros: number, unitsPerPrice: number, isGstIncluded: boolean): Price {
  const scale = selectScale(micros, unitsPerPrice);
  return {
    unitPriceCents: scaleInteger(micros * scale, 10, MICROS_PER_CENT * (isGstIncluded ? 11 : 10)),
    unitsPerPrice: unitsPerPrice * scale,
  };
}
