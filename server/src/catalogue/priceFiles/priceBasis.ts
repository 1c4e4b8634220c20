import type { PriceListItem } from "@utebook/domain/catalogueShards";

import { parseUnit } from "./cells";
import { MAX_UNITS_PER_PRICE } from "./prices";

type PriceBasis = Pick<PriceListItem, "unit" | "unitsPerPrice">;

const QUANTITY_PATTERNS: [quantity: number, pattern: RegExp][] = [
  [10, /^ten$/],
  [12, /^(?:dz|doz|dozen)$/],
  [100, /^(?:c|hun|hund|hundred)$/],
  [1_000, /^(?:k|thou|thousand)$/],
];
const SALE_UNIT_PATTERN =
  /^(?:m|m2|sqm|kg|l|ltr|litre|len|lgth|length|pack|bag|box|ctn|carton|coil|drum|kit|pair|reel|roll|set|sheet|tin|tube)$/;

function parseQuantity(text: string): number | null {
  const digits = /^(\d+|\d{1,3},\d{3})(?:[.,]0{1,2})? ?[a-z]*$/.exec(text)?.[1];
  if (digits === undefined) {
    return QUANTITY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
  }
  const quantity = Number(digits.replace(",", ""));
  return quantity >= 1 && quantity <= MAX_UNITS_PER_PRICE ? quantity : null;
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
  // It means a metre to some suppliers and a thousand to others.
  if (text === "m") {
    return null;
  }
  const unit = parseUnit(unitText);
  const perUnit = parseUnit(text);
  // `DOZ` in both cells is a price for one dozen, not for 12 dozen. A bare number is no unit.
  const isUnitRepeated = perUnit === unit && !/^\d+$/.test(unit);
  if (perUnit === "each" || isUnitRepeated) {
    return { unit, unitsPerPrice: 1 };
  }
  const quantity = parseQuantity(text);
  if (quantity !== null) {
    return { unit, unitsPerPrice: quantity };
  }
  return unitText === "" && SALE_UNIT_PATTERN.test(perUnit)
    ? { unit: perUnit, unitsPerPrice: 1 }
    : null;
}
