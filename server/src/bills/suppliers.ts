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

/** Stores new defaults for an ABN. Its drafts take them in their `inheritedFields`. */
export function saveSupplierDefaults(database: Database, supplier: BillSupplierRow): void {
  const drafts = database
    .select()
    .from(bills)
    .where(and(eq(bills.status, "draft"), eq(bills.abn, supplier.abn)))
    .all();
  for (const draft of drafts) {
    updateBill(database, draft.id, {
      ...Object.fromEntries(draft.inheritedFields.map((name) => [name, supplier[name]])),
      doubtfulFields: draft.doubtfulFields.filter((name) => name !== "supplierName"),
    });
  }
  upsertSupplier(database, supplier);
}
