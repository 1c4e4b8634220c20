import { type LocatedCell, locateCells } from "../locateCells";
import { getRowText, type TextRow } from "../textRows";
import { type AmountKind, classifyLabel, normalizeLabel } from "./amountKinds";
import { repairDigits } from "./repairDigits";

// OCR may read the thousands separator as a point or a space.
const DOLLARS = String.raw`\d{1,3}(?:, ?\d{3}){1,2}|\d{1,3}\.\d{3}(?=\.\d)|(?<=\$)\d{1,3} \d{3}|\d{1,7}`;
// Either dollars and cents that are no part of a date or percentage, or whole dollars after "$".
const AMOUNT_PATTERN = new RegExp(
  String.raw`(?<!\d[.,/:]?)(${DOLLARS}|(?<=^|[ $])(?=\.\d)) ?[.,] ?(\d\d)(?![./-]?\d| ?%)|(?<=\$ ?)(${DOLLARS})(?! ?[.,]? ?\d)`,
  "g",
);
// A faint decimal point is read as a space or a hyphen.
const MISREAD_POINT_PATTERN = /(?<=^\$?\d{1,5})[ -](?=\d\d$)/;
const EMBEDDED_GST_PATTERN = /\binc\w*\.? ?\$?[\d,.]+ ?GST\)?:?$/i;
const ITEM_HEADING_PATTERN = /qty|quantity|price|description/i;
// GST is at most a tenth of the subtotal. The lower ratio allows for rounding.
const MIN_SUBTOTAL_TO_GST_RATIO = 9;

export interface Amount {
  /** The magnitude. */
  cents: number;
  isNegative: boolean;
  kind: AmountKind | null;
  rowIndex: number;
  confidence: number;
}

/** `precedingTexts` are the texts between the row's previous amount and this one. */
function classifyAmount(
  precedingTexts: string[],
  cell: LocatedCell,
  rows: readonly TextRow[],
): AmountKind | null {
  const labels = precedingTexts.filter((text) => normalizeLabel(text) !== "");
  if (labels.length > 0) {
    // Another column's text may precede the label, and a wide space may split it.
    const isSplitLabel = /^(?:sub|grand|total|gst)$/i.test(labels.at(-2) ?? "");
    return (
      classifyLabel(labels.slice(isSplitLabel ? -2 : -1).join(" ")) ??
      classifyLabel(labels.join(" "))
    );
  }
  const headingRow = rows[cell.rowIndex - 1] ?? [];
  const headingText = getRowText(headingRow);
  const isSummaryHeading =
    headingText.search(AMOUNT_PATTERN) === -1 && !ITEM_HEADING_PATTERN.test(headingText);
  return isSummaryHeading && cell.above && headingRow.includes(cell.above)
    ? classifyLabel(cell.above.text)
    : null;
}

/** Recognises "-1.00", "1.00-", "1.00 CR" and "(1.00)" from the text on each side of the digits. */
function hasNegativeSign(prefix: string, suffix: string): boolean {
  return (
    /(?<!-)[-−]\$?$/.test(prefix) ||
    /^(?:-| ?CR)$/.test(suffix) ||
    (/^\(\$?$/.test(prefix) && suffix === ")")
  );
}

function readAmounts(rows: readonly TextRow[]): Amount[] {
  const amounts: Amount[] = [];
  let precedingTexts: string[] = [];
  for (const cell of locateCells(rows)) {
    precedingTexts = cell.previous ? precedingTexts : [];
    // A label such as "Total (inc. $8.00 GST)" applies to the amount inside it and to the next.
    const hasEmbeddedGst = EMBEDDED_GST_PATTERN.test(cell.text);
    const repairedText = repairDigits(cell.text).replace(MISREAD_POINT_PATTERN, ".");
    let offset = 0;
    for (const match of repairedText.matchAll(AMOUNT_PATTERN)) {
      const [text, dollars, fraction = "00", wholeDollars] = match;
      const prefix = cell.text.slice(offset, match.index);
      offset = match.index + text.length;
      amounts.push({
        cents: Number(`${dollars ?? wholeDollars}${fraction}`.replace(/\D/g, "")),
        isNegative: hasNegativeSign(prefix, cell.text.slice(offset)),
        kind: classifyAmount([...precedingTexts, hasEmbeddedGst ? cell.text : prefix], cell, rows),
        rowIndex: cell.rowIndex,
        confidence: cell.confidence,
      });
      precedingTexts = [];
    }
    precedingTexts.push(hasEmbeddedGst ? cell.text : cell.text.slice(offset));
  }
  return amounts;
}

/** A row of column totals lists the subtotal, the GST and optionally their sum after one label. */
function classifyColumnTotals(amounts: Amount[]): void {
  for (const [index, subtotal] of amounts.entries()) {
    const [gst, total] = amounts
      .slice(index + 1, index + 3)
      .filter(({ rowIndex, kind }) => rowIndex === subtotal.rowIndex && kind === null);
    if (
      subtotal.kind === "total" &&
      gst &&
      gst.cents * MIN_SUBTOTAL_TO_GST_RATIO < subtotal.cents
    ) {
      subtotal.kind = "subtotal";
      gst.kind = "gst";
      if (total?.cents === subtotal.cents + gst.cents) {
        total.kind = "finalTotal";
      }
    }
  }
}

function classifyTotalsOrGst(amounts: Amount[]): void {
  const totals = filterByKind(amounts, "finalTotal", "total", "totalOrGst", "subtotal");
  const largestCents = Math.max(...totals.map(({ cents }) => cents));
  for (const amount of filterByKind(amounts, "totalOrGst")) {
    const isEleventh = filterByKind(amounts, "payment", "balanceDue").some(
      ({ cents }) => Math.round(cents / 11) === amount.cents,
    );
    amount.kind =
      isEleventh || amount.cents * MIN_SUBTOTAL_TO_GST_RATIO < largestCents ? "gst" : "finalTotal";
  }
}

export function filterByKind(amounts: readonly Amount[], ...kinds: AmountKind[]): Amount[] {
  return amounts.filter(({ kind }) => kind !== null && kinds.includes(kind));
}

/** Lists every sum of money in reading order, classified by its label. */
export function listAmounts(rows: readonly TextRow[]): Amount[] {
  const amounts = readAmounts(rows);
  classifyColumnTotals(amounts);
  classifyTotalsOrGst(amounts);
  return amounts;
}
