const GTIN_LENGTH = 14;
const GROUP_SEPARATOR = "\u001d";
const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Za-z]\d/;
// Application identifier 01 can follow the fixed-length shipping container code and dates.
const GS1_GTIN_PATTERN = /^(?:00\d{18}|1[1-7]\d{6})*01(\d{14})/;

/** Returns the GS1 check digit that follows `digits`. */
export function getCheckDigit(digits: string): string {
  let sum = 0;
  for (let index = 0; index < digits.length; index += 1) {
    sum += Number(digits[index]) * ((digits.length - index) % 2 === 1 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

/** Accepts 9 to 11 digits too, because spreadsheets drop leading zeros. */
export function isGtin(text: string): boolean {
  return /^\d{8,14}$/.test(text) && text.endsWith(getCheckDigit(text.slice(0, -1)));
}

/** Restores the zeros that an 8-digit UPC-E code omits. Its seventh digit encodes their position. */
function expandUpcE(code: string): string {
  const mode = code.charAt(6);
  const checkDigit = code.charAt(7);
  if (mode <= "2") {
    return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  }
  if (mode <= "4") {
    const splitIndex = Number(mode) + 1;
    return `${code.slice(0, splitIndex)}00000${code.slice(splitIndex, 6)}${checkDigit}`;
  }
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

function listGtinCandidates(code: string, format: string | undefined): string[] {
  const digits = code.replace(/[\s()-]/g, "");
  if (/^[01]\d{7}$/.test(digits)) {
    // GS1 issues no EAN-8 that starts with 0 for open trade, so such a code is UPC-E.
    const isUpcE = format === "upc_e" || digits.startsWith("0");
    return isUpcE ? [expandUpcE(digits), digits] : [digits, expandUpcE(digits)];
  }
  if (digits.length <= GTIN_LENGTH) {
    return [digits];
  }
  return digits.split(GROUP_SEPARATOR).flatMap((field) => GS1_GTIN_PATTERN.exec(field)?.[1] ?? []);
}

/**
 * Returns the form in which a barcode is stored and compared: a 14-digit GTIN, or else its text.
 * `format` is the symbology that a camera reported. Returns null for blank text.
 */
export function normalizeBarcode(text: string, format?: string): string | null {
  const code = text.trim().replace(SYMBOLOGY_PREFIX_PATTERN, "");
  const gtin = listGtinCandidates(code, format).find(isGtin);
  if (gtin) {
    return gtin.padStart(GTIN_LENGTH, "0");
  }
  return code.replaceAll(GROUP_SEPARATOR, "").replace(/\s+/g, " ").trim() || null;
}

/** Formats a normalised barcode as it is printed on the product, without padding. */
export function formatBarcode(barcode: string): string {
  return isGtin(barcode) ? barcode.replace(/^(?:0{6}|0{1,2})/, "") : barcode;
}
