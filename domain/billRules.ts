import { scaleInteger } from "./arithmetic";
import { addDays, type LocalDate } from "./localDate";
import { formatCents } from "./money";

export const PAYMENT_TERMS = ["onReceipt", "net7", "net14", "net30", "endOfNextMonth"] as const;

export type PaymentTerms = (typeof PAYMENT_TERMS)[number];

interface BillAmounts {
  subtotalCents: number;
  gstCents: number;
  totalCents: number;
}

const TERM_DAY_COUNTS = { onReceipt: 0, net7: 7, net14: 14, net30: 30 };
// A supplier that rounds GST on each line can differ from a tenth of the subtotal by a few cents.
const GST_TOLERANCE_CENTS = 5;

export function getDueDate(invoiceDate: LocalDate, terms: PaymentTerms): LocalDate {
  if (terms !== "endOfNextMonth") {
    return addDays(invoiceDate, TERM_DAY_COUNTS[terms]);
  }
  const date = new Date(invoiceDate);
  date.setUTCMonth(date.getUTCMonth() + 2, 0);
  return date.toISOString().slice(0, 10);
}

/** Returns why the amounts cannot all be right, or null. */
export function findAmountsError({
  subtotalCents,
  gstCents,
  totalCents,
}: BillAmounts): string | null {
  const sumCents = subtotalCents + gstCents;
  if (sumCents !== totalCents) {
    return `Ex GST and GST add up to ${formatCents(sumCents)}, not ${formatCents(totalCents)}.`;
  }
  // 11% leaves room for the rounding of many small lines.
  const maxGstCents = scaleInteger(subtotalCents, 11, 100) + GST_TOLERANCE_CENTS;
  return gstCents > maxGstCents ? "The GST is more than 10% of the amount before GST." : null;
}

/** Returns the part of the subtotal on which GST was charged. The rest is GST-free. */
export function getTaxableCents(subtotalCents: number, gstCents: number): number {
  const isFullyTaxed =
    gstCents > 0 && gstCents >= scaleInteger(subtotalCents, 1, 10) - GST_TOLERANCE_CENTS;
  return isFullyTaxed ? subtotalCents : gstCents * 10;
}
