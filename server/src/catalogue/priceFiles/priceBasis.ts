import type { PriceListItem } from "@utebook/domain/catalogueShards";
import { MAX_UNITS_PER_PRICE } from "@utebook/domain/limits";

import { parseUnit } from "./cells";

type PriceBasis = Pick<PriceListItem, "unit" | "unitsPerPrice">;

const DOZEN_PATTERN = /^(?:dz|doz|dozen)$/;
const QUANTITY_PATTERNS: [quantity: number, pattern: RegExp][] = [
  [10, /^ten$/],
  [12, DOZEN_PATTERN],
  [100, /^(?:c|hun|hund|hundred)$/],
  [1_000, /^(?:k|thou|thousand)$/],
];
// `M` and `MIL` mean a thousand to some suppliers, and a metre or a millilitre to others.
const AMBIGUOUS_PATTERN = /^(?:m|mil)$/;
const MEASURE_PATTERN = /^(?:mm|m|mtr?s|ft|g|gms?|kgs?|ml|l|ltr?s?|lit(?:re|er)s?)$/;

function parseQuantity(text: string): number | null {
  const digits = /^(\d+|\d{1,3},\d{3})(?:[.,]0{1,2})? ?[a-z]*$/.exec(text)?.[1];
  if (digits === undefined) {
    return QUANTITY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
  }
  const quantity = Number(digits.replace(",", ""));
  return quantity >= 1 && quantity <= MAX_UNITS_PER_PRICE ? quantity : null;
}

/** Returns what `quantityText` counts: `6m` beside `len` is metres, and `100ea` beside `box` is items. */
function getCountedUnit(quantityText: string, quantity: number, unit: string): string {
  const suffix = /\d ?([a-z]+)$/.exec(quantityText)?.[1];
  const suffixUnit = suffix === undefined ? "" : parseUnit(suffix);
  if (MEASURE_PATTERN.test(suffixUnit) || (suffixUnit === "each" && quantity > 1)) {
    return suffixUnit;
  }
  return unit === parseUnit(quantityText) ? "each" : unit;
}

/**
 * Reads a Per cell such as `100`, `per 100`, `C`, `each` or `roll`, beside the row's `unitText`.
 * Returns null if it does not say how many units the price is for.
 */
export function parsePriceBasis(perText: string, unitText: string): PriceBasis | null {
  const text = perText
    .normalize("NFKC")
    .toLowerCase()
    .replace(/^(?:per |\/) ?|\.$/g, "");
  if (AMBIGUOUS_PATTERN.test(text)) {
    return null;
  }
  const unit = parseUnit(unitText);
  const perUnit = parseUnit(text);
  // `DOZ` in both cells is a price for one dozen, not for 12 dozen.
  if (perUnit === "each" || (DOZEN_PATTERN.test(perUnit) && DOZEN_PATTERN.test(unit))) {
    return { unit, unitsPerPrice: 1 };
  }
  const quantity = parseQuantity(text);
  if (quantity !== null) {
    return { unit: getCountedUnit(text, quantity, unit), unitsPerPrice: quantity };
  }
  // Any other word is what the price buys one of, whatever the unit cell says.
  return /^[a-z]+\d?$/.test(perUnit) ? { unit: perUnit, unitsPerPrice: 1 } : null;
}
