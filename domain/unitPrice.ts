import type { PriceListItem } from "./catalogueShards";
import { formatCents } from "./money";
import { formatInteger } from "./textFormats";

type UnitPrice = Pick<PriceListItem, "unit" | "unitPriceCents" | "unitsPerPrice">;

/** True for a unit that is not displayed beside a quantity. */
export function isCountedUnit(unit: string): boolean {
  return unit === "" || unit === "each";
}

/** Formats as `each`, `per m`, `per 100` or `per 100 m`. */
export function formatPriceBasis({ unit, unitsPerPrice }: UnitPrice): string {
  const quantityText = unitsPerPrice === 1 ? "" : ` ${formatInteger(unitsPerPrice)}`;
  const unitText = isCountedUnit(unit) ? "" : ` ${unit}`;
  return quantityText || unitText ? `per${quantityText}${unitText}` : "each";
}

/** Formats as `$14.50 each` or `$12.50 per 100`. */
export function formatUnitPrice(price: UnitPrice): string {
  return `${formatCents(price.unitPriceCents)} ${formatPriceBasis(price)}`;
}
