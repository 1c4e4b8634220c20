import { scaleInteger } from "@utebook/domain/arithmetic";
import type { PriceListItem } from "@utebook/domain/catalogueShards";

export type DecimalMark = "." | ",";
type Price = Pick<PriceListItem, "unitPriceCents" | "unitsPerPrice">;

const MICROS_PER_DOLLAR = 1_000_000;
const MICROS_PER_CENT = 10_000;
// The limits of a material line, which copies the price.
export const MAX_PRICE_MICROS = 1_000_000 * MICROS_PER_DOLLAR;
const MAX_UNITS_PER_PRICE = 100_000;

const AMOUNT_PATTERNS: Record<DecimalMark, RegExp> = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d*))?(e[+-]\d+)?$/i,
  ",": /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?(e[+-]\d+)?$/i,
};
const CURRENCY_PATTERN = /^(?:AUD ?\$?|(?:AU?)?\$) ?| ?(?:AUD|\$)$/gi;
const QUANTITY_WORDS = new Map([
  ["c", 100],
  ["hundred", 100],
  ["k", 1_000],
  ["thousand", 1_000],
]);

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

/** Reads `100`, `per 100`, `C` or `each`. Returns null for `M`, which means metre or thousand. */
export function parseUnitsPerPrice(text: string): number | null {
  const word = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/^(?:per |\/) ?/, "");
  if (/^[a-z.]+$/.test(word)) {
    return word === "m" ? null : (QUANTITY_WORDS.get(word) ?? 1);
  }
  const digits = /^(\d+|\d{1,3},\d{3})(?:[.,]0{1,2})? ?[a-z]*$/.exec(word)?.[1];
  const quantity = Number(digits?.replace(",", ""));
  return quantity >= 1 && quantity <= MAX_UNITS_PER_PRICE ? quantity : null;
}

/** Converts to whole cents ex GST. A fraction of a cent is preserved by scaling `unitsPerPrice`. */
export function toPrice(micros: number, unitsPerPrice: number, isGstIncluded: boolean): Price {
  const canScale = unitsPerPrice * 10 <= MAX_UNITS_PER_PRICE && micros * 10 <= MAX_PRICE_MICROS;
  if (micros % MICROS_PER_CENT !== 0 && canScale) {
    return toPrice(micros * 10, unitsPerPrice * 10, isGstIncluded);
  }
  const unitPriceCents = scaleInteger(micros, 10, MICROS_PER_CENT * (isGstIncluded ? 11 : 10));
  return { unitPriceCents, unitsPerPrice };
}
