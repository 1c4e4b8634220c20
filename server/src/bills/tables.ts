import type { PaymentTerms } from "@utebook/domain/billRules";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { captures } from "../captures/tables";

export const SUPPLIER_FIELD_NAMES = ["supplierName", "terms", "accountCode"] as const;

type SupplierFieldName = (typeof SUPPLIER_FIELD_NAMES)[number];

/** A bill has the id of its capture, which holds the worker, the job and the pages. */
export const bills = sqliteTable(
  "bills",
  {
    id: text()
      .primaryKey()
      .references(() => captures.id, { onDelete: "cascade" }),
    status: text({ enum: ["draft", "approved", "discarded"] }).notNull(),
    supplierName: text().notNull(),
    abn: text().notNull(),
    invoiceNumber: text().notNull(),
    /** `invoiceNumber` without case or separators, for finding duplicates. */
    invoiceKey: text().notNull(),
    invoiceDate: text(),
    subtotalCents: integer(),
    gstCents: integer(),
    totalCents: integer(),
    /** True for a credit note. Its amounts are stored without their sign. */
    isCredit: integer({ mode: "boolean" }).notNull(),
    terms: text().$type<PaymentTerms>().notNull(),
    accountCode: text().notNull(),
    isChargedToCustomer: integer({ mode: "boolean" }).notNull(),
    /** The line that approval added to the job. The owner may since have removed it. */
    materialLineId: text(),
    doubtfulFields: text({ mode: "json" }).$type<string[]>().notNull(),
    /** The fields of a draft that follow its supplier's defaults, until the owner changes them. */
    inheritedFields: text({ mode: "json" }).$type<SupplierFieldName[]>().notNull().default([]),
    createdAt: text().notNull(),
    /** When the bill was approved or discarded. */
    decidedAt: text(),
    /** Shared by the bills of one Xero file. */
    exportId: text(),
    exportedAt: text(),
  },
  (table) => [
    index("bills_status").on(table.status, table.createdAt),
    index("bills_export").on(table.exportId, table.status),
    index("bills_invoice_key").on(table.invoiceKey),
    index("bills_invoice_date").on(table.invoiceDate),
  ],
);

export type BillRow = typeof bills.$inferSelect;

/** The values last approved for an ABN, which are the defaults of that supplier's drafts. */
export const billSuppliers = sqliteTable("bill_suppliers", {
  abn: text().primaryKey(),
  supplierName: text().notNull(),
  terms: text().$type<PaymentTerms>().notNull(),
  accountCode: text().notNull(),
});

export type BillSupplierRow = typeof billSuppliers.$inferSelect;
