import type { ColumnMapping } from "../schemas";
import { cleanCell } from "./cells";
import { type FieldName, getHeadingRank, normalizeHeading } from "./headers";
import { parseMicros } from "./prices";
import type { Table } from "./readTable";

const GST_INCLUDED_PATTERN = /(?<!not )\b(?:inc|incl|includ\w+|inclusive|incl?gst|with gst)\b/;
const UNITS_PER_PRICE_PATTERN = /\bper (10|100|1 ?000)\b/;

function isPriceAboveZero(text: string): boolean {
  return (parseMicros(text, ".") ?? parseMicros(text, ",") ?? 0) > 0;
}

function isNonZeroText(text: string): boolean {
  return /[^0.]/.test(text);
}

/** Returns the best heading for the field, skipping columns that hold only blanks and zeros. */
function findColumn(
  table: Table,
  fieldName: FieldName,
  excludedName?: string | null,
): string | null {
  const candidates = table.columnNames
    .map((name, index) => ({ name, index, rank: getHeadingRank(fieldName, name) }))
    .filter(({ name, rank }) => rank >= 0 && name !== excludedName)
    .sort((left, right) => left.rank - right.rank || compareGst(left.name, right.name));
  const isValue = fieldName === "price" ? isPriceAboveZero : isNonZeroText;
  const filledColumn = candidates.find(({ index }) =>
    table.rows.some((row) => isValue(cleanCell(row[index] ?? ""))),
  );
  return (filledColumn ?? candidates[0])?.name ?? null;
}

function isGstIncluded(heading: string): boolean {
  return GST_INCLUDED_PATTERN.test(normalizeHeading(heading));
}

/** Prefers the ex GST column, which needs no rounding. */
function compareGst(leftHeading: string, rightHeading: string): number {
  return Number(isGstIncluded(leftHeading)) - Number(isGstIncluded(rightHeading));
}

/** Completes a mapping from the heading of its price column. */
export function createMapping(columns: ColumnMapping["columns"]): ColumnMapping {
  const priceHeading = columns.price ?? "";
  const quantityText = UNITS_PER_PRICE_PATTERN.exec(normalizeHeading(priceHeading))?.[1] ?? "1";
  return {
    columns,
    isGstIncluded: isGstIncluded(priceHeading),
    defaultUnitsPerPrice: Number(quantityText.replace(" ", "")),
  };
}

export function detectMapping(table: Table): ColumnMapping {
  const description = findColumn(table, "description");
  return createMapping({
    sku: findColumn(table, "sku", description),
    description,
    barcode: findColumn(table, "barcode"),
    unit: findColumn(table, "unit"),
    price: findColumn(table, "price"),
    unitsPerPrice: findColumn(table, "unitsPerPrice"),
  });
}

/** Returns `mapping` if the table has every column that it names, otherwise a detected one. */
export function resolveMapping(table: Table, mapping: ColumnMapping | null): ColumnMapping {
  const hasColumn = (name: string | null): boolean =>
    name === null || table.columnNames.includes(name);
  return mapping && Object.values(mapping.columns).every(hasColumn)
    ? mapping
    : detectMapping(table);
}
