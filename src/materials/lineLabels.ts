import { formatCents } from "@utebook/domain/money";
import { formatQuantity } from "@utebook/domain/quantity";
import { formatUnitPrice, isCountedUnit } from "@utebook/domain/unitPrice";

import type { MaterialLine } from "../entities/materials";

/** Joins a number to its unit with a no-break space, so that `20 mm` never wraps. */
export function formatDescription(description: string): string {
  return description.replace(/(\d) (mm|m|mL|L|g|kg|kPa)\b/g, "$1\u00a0$2");
}

/** `3 × $14.50`, `3 m × $13.95`, `8 × $12.50 per 100`, or `2 each` without a price */
export function formatLineQuantity(line: MaterialLine): string {
  const { unit, unitPriceCents, unitsPerPrice } = line;
  const quantity = formatQuantity(line.qty);
  if (unitPriceCents === null) {
    return `${quantity} ${unit}`;
  }
  const price =
    unitsPerPrice === 1
      ? formatCents(unitPriceCents)
      : formatUnitPrice({ ...line, unitPriceCents });
  return `${isCountedUnit(unit) ? quantity : `${quantity} ${unit}`} × ${price}`;
}

export function formatPriceNote(line: MaterialLine): string {
  const { unitPriceCents } = line;
  if (unitPriceCents === null) {
    return "The office will price it.";
  }
  const price = `${formatUnitPrice({ ...line, unitPriceCents })} ex GST`;
  return line.status === "invoiced" ? price : `${price}, as of last sync`;
}

export function formatLineAuthor(line: MaterialLine): string {
  return line.addedByWorkerId === null ? "the office" : line.addedByName;
}
