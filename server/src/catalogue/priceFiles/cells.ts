import { isGtin, normalizeBarcode } from "@utebook/domain/barcodes";

const MAX_BARCODE_LENGTH = 48;
// Spreadsheets keep digits as text when they are written as '0123 or ="0123".
const TEXT_MARKER_PATTERN = /^(?:'(\d.*)|="(.*)")$/;
const NO_BARCODE_PATTERN = /^(?:[0.\s-]*|#?n\/?a|nan|nil|null|none|tb[ac]|no barcode)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
const FORMATTED_NUMBER_PATTERN = /^(\d{8,}|\d{1,3}(?:[,.]\d{3}){2,})(?:[.,]0{1,2})?$/;

const UNIT_PATTERNS: [unit: string, pattern: RegExp][] = [
  ["each", /^(?:|e|ea\.?|each|pce?s?|unit|(?:per |\/)\d+)$/i],
  ["m", /^(?:m|mt|mtr|lm|metres?|meters?)$/i],
  ["pack", /^(?:pk|pkt|pack)$/i],
];

export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}\u200b]+/gu, " ").trim();
}

export function cleanCell(cell: string): string {
  return collapseWhitespace(cell).replace(TEXT_MARKER_PATTERN, "$1$2");
}

export function parseUnit(text: string): string {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? text.toLowerCase();
}

export function parseBarcode(text: string): { barcode: string | null; warning?: string } {
  if (NO_BARCODE_PATTERN.test(text)) {
    return { barcode: null };
  }
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    const warning = `Barcode left out: a spreadsheet shortened it to "${text}". Use the supplier’s original file.`;
    return { barcode: null, warning };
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
