import { and, eq } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineFind, defineUpsert } from "../database/statements";
import { getSettings } from "../settings/service";
import { updateBill } from "./store";
import { bills, type BillSupplierRow, billSuppliers } from "./tables";

const upsertSupplier = defineUpsert(billSuppliers, [billSuppliers.abn]);

export const findSupplier = defineFind(billSuppliers, [billSuppliers.abn]);

/** Returns the values last approved for `abn`, or the office's defaults for a new supplier. */
export function getSupplierDefaults(
  database: Database,
  { abn, supplierName }: Pick<BillSupplierRow, "abn" | "supplierName">,
): BillSupplierRow {
  return (
    findSupplier(database, abn) ?? {
      abn,
      supplierName,
      terms: "onReceipt",
      accountCode: getSettings(database).xeroPurchasesAccountCode,
    }
  );
}

/** Stores new defaults for an ABN. Its drafts take each one where they still have the old default. */
export function saveSupplierDefaults(database: Database, supplier: BillSupplierRow): void {
  const { abn, supplierName, terms, accountCode } = supplier;
  const drafts = database
    .select()
    .from(bills)
    .where(and(eq(bills.status, "draft"), eq(bills.abn, abn)))
    .all();
  for (const draft of drafts) {
    const oldDefaults = getSupplierDefaults(database, draft);
    updateBill(database, draft.id, {
      supplierName:
        draft.supplierName === oldDefaults.supplierName ? supplierName : draft.supplierName,
      terms: draft.terms === oldDefaults.terms ? terms : draft.terms,
      accountCode: draft.accountCode === oldDefaults.accountCode ? accountCode : draft.accountCode,
      doubtfulFields: draft.doubtfulFields.filter((name) => name !== "supplierName"),
    });
  }
  upsertSupplier(database, supplier);
}
