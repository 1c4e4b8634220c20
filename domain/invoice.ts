import { scaleInteger, sumBy } from "./arithmetic";
import { formatCentihours } from "./hours";
import { getLineTotalCents } from "./lineTotal";
import { formatCents } from "./money";
import { formatQuantity } from "./quantity";
import { formatInteger } from "./textFormats";

export const INVOICE_LINE_KINDS = ["labour", "material", "extra"] as const;

export interface InvoiceLine {
  kind: (typeof INVOICE_LINE_KINDS)[number];
  /** The id of the shift, material line or extra line that this line charges for. */
  sourceId: string;
  description: string;
  qty: number;
  unit: string;
  /** The customer's price for `unitsPerPrice` units, ex GST. */
  unitPriceCents: number;
  unitsPerPrice: number;
  amountCents: number;
  gstCents: number;
}

interface InvoiceTotals {
  subtotalCents: number;
  gstCents: number;
  totalCents: number;
}

export const MAX_MARKUP_PERCENT = 1_000;
export const INVALID_MARKUP_MESSAGE = "Enter a markup from 0% to 1,000%.";

const GST_PERCENT = 10;
const BASIS_POINTS_PER_WHOLE = 10_000;

/** Marks up the unit price, not the amount, so that the printed quantity and price multiply. */
export function applyMarkup(costCents: number, markupBasisPoints: number): number {
  return scaleInteger(
    costCents,
    BASIS_POINTS_PER_WHOLE + markupBasisPoints,
    BASIS_POINTS_PER_WHOLE,
  );
}

/** GST is rounded per line, as Xero does, so that an imported invoice has the same total. */
export function createInvoiceLine(
  fields: Omit<InvoiceLine, "amountCents" | "gstCents">,
): InvoiceLine {
  const amountCents = getLineTotalCents(fields);
  return { ...fields, amountCents, gstCents: scaleInteger(amountCents, GST_PERCENT, 100) };
}

export function getInvoiceTotals(lines: readonly InvoiceLine[]): InvoiceTotals {
  const subtotalCents = sumBy(lines, (line) => line.amountCents);
  const gstCents = sumBy(lines, (line) => line.gstCents);
  return { subtotalCents, gstCents, totalCents: subtotalCents + gstCents };
}

/** Formats as `7.50 h`, `2.5 m` or `3`. */
export function formatLineQuantity({ kind, qty, unit }: InvoiceLine): string {
  return `${kind === "labour" ? formatCentihours(qty * 100) : formatQuantity(qty)} ${unit}`.trim();
}

/** Formats as `$17.40` or `$15.00 per 100`. */
export function formatLinePrice({ unitPriceCents, unitsPerPrice }: InvoiceLine): string {
  const price = formatCents(unitPriceCents);
  return unitsPerPrice === 1 ? price : `${price} per ${formatInteger(unitsPerPrice)}`;
}

/** Formats as `3 m × $16.74`. */
export function formatLineCalculation(line: InvoiceLine): string {
  return `${formatLineQuantity(line)} × ${formatLinePrice(line)}`;
}

/** Returns the display names of the settings that an invoice needs and that are still empty. */
export function listMissingSettings(settings: {
  abn: string;
  chargeOutRateCents: number | null;
}): string[] {
  return [
    ...(settings.abn === "" ? ["ABN"] : []),
    ...(settings.chargeOutRateCents === null ? ["charge-out rate"] : []),
  ];
}
