import type { ColumnMapping } from "../schemas";

export type FieldName = keyof ColumnMapping["columns"];

export const HEADER_SEARCH_ROW_COUNT = 50;

const NOT_A_PRICE_PATTERN =
  /\b(?:date|code|group|unit$|basis|qty|old|previous|(?<!after )discount|weight|mass)\b|%$/;

/** The headings of each field, best first. The best price is the one that the business pays. */
const HEADING_PATTERNS: Record<FieldName, RegExp[]> = {
  sku: [
    /^(?:supplier )?(?:sku|(?:product|prod|item|part|stock|cat|catalogue) ?(?:code|number|no|id))$/,
    /^(?:code|supplier code|sku code|part|ref|reference|item)$/,
  ],
  description: [
    /^(?:(?:product|item|part|stock|short|long|full) ?)?desc(?:ription)?(?: 1)?$/,
    /^(?:(?:product|item|part) ?)?name$/,
    /^(?:product|item|details)$/,
  ],
  barcode: [
    /^(?:(?:product|item|unit) ?)?(?:bar ?code|ean|gtin|upc|apn) ?(?:\d+|code|number|no)?$/,
  ],
  unit: [/^(?:u ?o ?m|units?(?: ?of ?(?:measure|sale))?|(?:sell|selling|order|buy) ?unit)$/],
  price: [
    /\b(?:nett?|buy|cost|your|account|contract|purchase|invoice|discounted) ?(?:price|cost)\b|^(?:unit )?(?:nett?|buy|cost)\b|after discount/,
    /\btrade\b/,
    /^(?:unit ?)?price\b|^(?:ex|excl|inc|incl) gst\b/,
    /\b(?:sell|selling|wholesale)\b/,
    /price|\b(?:list|retail|rrp)\b/,
  ],
  unitsPerPrice: [
    /^(?:per|priced? ?per|per qty|price (?:qty|quantity|basis|unit)|units per price)$/,
  ],
};

export const FIELD_NAMES = Object.keys(HEADING_PATTERNS) as FieldName[];

/** Reduces `Buy_Price (ex. GST)` and `BuyPrice exGST` to `buy price ex gst`. */
export function normalizeHeading(heading: string): string {
  return heading
    .replace(/([a-z]{2})([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replaceAll("#", " no ")
    .replace(/\/ ?(?=\d)/, " per ")
    .replace(/(?:\bper|\/) ?unit\b/, " each")
    .replace(/[^a-z\d%]+/g, " ")
    .trim();
}

/** Returns 0 for the best kind of heading for `fieldName`, more for a worse one, and -1 for none. */
export function getHeadingRank(fieldName: FieldName, heading: string): number {
  const text = normalizeHeading(heading);
  const isExcluded =
    fieldName === "price" &&
    (NOT_A_PRICE_PATTERN.test(text) || getHeadingRank("unitsPerPrice", heading) >= 0);
  return isExcluded ? -1 : HEADING_PATTERNS[fieldName].findIndex((pattern) => pattern.test(text));
}

/** Finds the first of the top rows that names the most fields. */
export function findHeader(rows: string[][]): { rowIndex: number; fieldCount: number } {
  const fieldCounts = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => FIELD_NAMES.filter((name) => row.some((cell) => getHeadingRank(name, cell) >= 0)))
    .map((fieldNames) => fieldNames.length);
  const fieldCount = Math.max(0, ...fieldCounts);
  return { rowIndex: fieldCounts.indexOf(fieldCount), fieldCount };
}
