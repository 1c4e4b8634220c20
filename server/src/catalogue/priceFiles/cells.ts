import { isGtin, normalizeBarcode } from "@utebook/domain/barcodes";

const MAX_BARCODE_LENGTH = 48;
// It skips a single space, so that a typical cell has no match and is not copied.
const IRREGULAR_WHITESPACE_PATTERN = /(?! [^\s\p{Cc}\u200b])[\s\p{Cc}\u200b]+/gu;
// Spreadsheets keep digits as text when they are written as '0123 or ="0123".
const TEXT_MARKER_PATTERN = /^(?:'(\d.*)|="(.*)")$/;
const NO_BARCODE_PATTERN = /^(?:[0.\s-]*|#?n\/?a|nan|nil|null|none|tb[ac]|no barcode)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
const SPREADSHEET_ERROR_PATTERN = /^#[A-Z/0]{3,8}[!?]$/;
const FORMATTED_NUMBER_PATTERN = /^(\d{8,}|\d{1,3}(?:[,.]\d{3}){2,})(?:[.,]0{1,2})?$/;

const UNIT_PATTERNS: [unit: string, pattern: RegExp][] = [
  ["each", /^(?:|e|ea|each|pce?s?|piece|item|unit|(?:per |\/)\d+)$/i],
  ["m", /^(?:m|mt|mtr|lm|metres?|meters?)$/i],
  ["pack", /^(?:pk|pkt|pack)$/i],
];

export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE_PATTERN, " ").trim();
}

export function cleanCell(cell: string): string {
  return collapseWhitespace(cell).replace(TEXT_MARKER_PATTERN, "$1$2");
}

/** Never splits a surrogate pair, whose first half SQLite would store as three characters. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : text
        .slice(0, maxLength)
        .replace(/\p{Surrogate}$/u, "")
        .trim();
}

export function parseUnit(text: string): string {
  const unit = text.toLowerCase().replace(/\.$/, "");
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(unit))?.[0] ?? unit;
}

/** Rewrites `9.312345000012E+12`, which has lost no digit. Any other text is returned unchanged. */
function expandExactExponent(text: string): string {
  const [, firstDigit, otherDigits = "", exponent] = /^(\d)[.,](\d+)e\+?(\d+)$/i.exec(text) ?? [];
  return otherDigits.length === Number(exponent) ? `${firstDigit}${otherDigits}` : text;
}

export function parseBarcode(cell: string): { barcode: string | null; warning?: string } {
  const text = expandExactExponent(cell.normalize("NFKC"));
  if (NO_BARCODE_PATTERN.test(text)) {
    return { barcode: null };
  }
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    const warning = `Barcode left out: a spreadsheet shortened it to "${text}". Use the supplier’s original file.`;
    return { barcode: null, warning };
  }
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    return { barcode: null, warning: `Barcode left out: "${text}" is a spreadsheet error.` };
  }
  if (text.length > MAX_BARCODE_LENGTH) {
    const warning = `Barcode left out: it is longer than ${MAX_BARCODE_LENGTH} characters.`;
    return { barcode: null, warning };
  }
  const digits = FORMATTED_NUMBER_PATTERN.exec(text)?.[1]?.replace(/\D/g, "");
  const barcode = normalizeBarcode(digits ?? text);
  if (barcode !== null && /^\d{12,14}$/.test(barcode) && !isGtin(barcode)) {
    return { barcode, warning: `Barcode "${text}" has a wrong check digit, so it may not scan.` };
  }
  return { barcode };
}
