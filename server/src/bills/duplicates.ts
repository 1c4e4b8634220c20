import { and, eq, or, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineStatement } from "../database/statements";
import { type BillRow, bills } from "./tables";

type BillIdentity = Pick<BillRow, "id" | "supplierName" | "abn" | "invoiceNumber" | "isCredit"> &
  Partial<Pick<BillRow, "invoiceDate" | "totalCents">>;

const getCandidatesStatement = defineStatement((database) =>
  database
    .select()
    .from(bills)
    .where(
      or(
        eq(bills.invoiceKey, sql.placeholder("invoiceKey")),
        and(
          eq(bills.invoiceDate, sql.placeholder("invoiceDate")),
          eq(bills.totalCents, sql.placeholder("totalCents")),
        ),
      ),
    )
    .prepare(),
);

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

/**
 * Finds another bill, not discarded, with the same supplier and either its number or its date and
 * total. A credit never duplicates the purchase that it refunds.
 */
export function findDuplicateBill(database: Database, bill: BillIdentity): BillRow | undefined {
  // A null parameter matches no row, so an empty value never makes a duplicate.
  const candidates = getCandidatesStatement(database).all({
    invoiceKey: toMatchKey(bill.invoiceNumber) || null,
    invoiceDate: bill.invoiceDate || null,
    totalCents: bill.totalCents || null,
  });
  return candidates.find(
    (other) =>
      other.id !== bill.id &&
      other.status !== "discarded" &&
      other.isCredit === bill.isCredit &&
      isSameSupplier(bill, other),
  );
}
