import { and, eq, or } from "drizzle-orm";

import type { Database } from "../database/database";
import { type BillRow, bills } from "./tables";

type BillIdentity = Pick<BillRow, "id" | "supplierName" | "abn" | "invoiceNumber"> &
  Partial<Pick<BillRow, "invoiceDate" | "totalCents">>;

/** Drops case, spaces and punctuation, which vary between OCR output and typed text. */
export function toMatchKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}

function isSameSupplier(bill: BillIdentity, other: BillRow): boolean {
  if (bill.abn !== "" && other.abn !== "") {
    return bill.abn === other.abn;
  }
  return (
    bill.supplierName !== "" && toMatchKey(bill.supplierName) === toMatchKey(other.supplierName)
  );
}

/** Finds another bill, not discarded, with the same supplier and either its number or its date and total. */
export function findDuplicateBill(database: Database, bill: BillIdentity): BillRow | undefined {
  const { invoiceDate, totalCents } = bill;
  const invoiceKey = toMatchKey(bill.invoiceNumber);
  const condition = or(
    invoiceKey ? eq(bills.invoiceKey, invoiceKey) : undefined,
    invoiceDate && totalCents
      ? and(eq(bills.invoiceDate, invoiceDate), eq(bills.totalCents, totalCents))
      : undefined,
  );
  const candidates = condition ? database.select().from(bills).where(condition).all() : [];
  return candidates.find(
    (other) => other.id !== bill.id && other.status !== "discarded" && isSameSupplier(bill, other),
  );
}
