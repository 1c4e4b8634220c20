import type { PriceListItem } from "@utebook/domain/catalogueShards";
import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";

import type { ColumnMapping } from "../schemas";
import { parseBarcode, parseUnit, truncateText } from "./cells";
import type { FieldName } from "./headers";
import { parsePriceBasis } from "./priceBasis";
import { type DecimalMark, MAX_PRICE_MICROS, parseMicros, toPrice } from "./prices";

/** `item` is null for a skipped row. */
export interface RowResult {
  item: PriceListItem | null;
  messages: string[];
}

const MAX_SKU_LENGTH = 60;
const MAX_UNIT_LENGTH = 20;
const MAX_QUOTED_LENGTH = 40;

export function quoteText(text: string): string {
  return `"${text.slice(0, MAX_QUOTED_LENGTH)}${text.length > MAX_QUOTED_LENGTH ? "…" : ""}"`;
}

export function skipRow(reason: string): RowResult {
  return { item: null, messages: [`Skipped: ${reason}.`] };
}

export function parseRow(
  getCell: (fieldName: FieldName) => string,
  mapping: ColumnMapping,
  decimalMark: DecimalMark,
): RowResult {
  const sku = getCell("sku");
  const description = getCell("description");
  const unitText = getCell("unit");
  const priceText = getCell("price");
  const micros = priceText === "" ? 0 : parseMicros(priceText, decimalMark);
  const quantityText = getCell("unitsPerPrice") || /^(?:per |\/)\d+$/i.exec(unitText)?.[0];
  const basis = quantityText
    ? parsePriceBasis(quantityText, unitText)
    : { unit: parseUnit(unitText), unitsPerPrice: mapping.defaultUnitsPerPrice };

  if (description === "") {
    return skipRow("it has no description");
  }
  if (micros === null || micros > MAX_PRICE_MICROS) {
    return skipRow(`${quoteText(priceText)} is not a price`);
  }
  if (micros === 0) {
    return skipRow("it has no price");
  }
  if (basis === null) {
    return skipRow(`${quoteText(quantityText ?? "")} doesn’t say how many units the price is for`);
  }
  if (sku.length > MAX_SKU_LENGTH) {
    return skipRow(`its product code is longer than ${MAX_SKU_LENGTH} characters`);
  }

  const { barcode, warning } = parseBarcode(getCell("barcode"));
  const messages = warning ? [warning] : [];
  if (description.length > MAX_DESCRIPTION_LENGTH) {
    messages.push(`Description shortened to ${MAX_DESCRIPTION_LENGTH} characters.`);
  }
  const item = {
    sku,
    description: truncateText(description, MAX_DESCRIPTION_LENGTH),
    barcode,
    unit: truncateText(basis.unit, MAX_UNIT_LENGTH),
    ...toPrice(micros, basis.unitsPerPrice, mapping.isGstIncluded),
  };
  return { item, messages };
}
