import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Holds one row once first-run set-up is complete. */
export const settings = sqliteTable("settings", {
  id: integer().primaryKey(),
  abn: text().notNull().default(""),
  address: text().notNull().default(""),
  phone: text().notNull().default(""),
  email: text().notNull().default(""),
  // The business's account is printed on every invoice, so it is not encrypted.
  accountName: text().notNull().default(""),
  bsb: text().notNull().default(""),
  accountNumber: text().notNull().default(""),
  paymentTermsDays: integer().notNull().default(14),
  invoiceFooter: text().notNull().default(""),
  nextInvoiceNumber: integer().notNull().default(1001),
  chargeOutRateCents: integer(),
  markupBasisPoints: integer().notNull().default(0),
  xeroLabourAccountCode: text().notNull().default("200"),
  xeroMaterialsAccountCode: text().notNull().default("200"),
  xeroPurchasesAccountCode: text().notNull().default("310"),
});
