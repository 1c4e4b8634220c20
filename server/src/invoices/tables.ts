import type { InvoiceLine } from "@utebook/domain/invoice";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jobs } from "../jobs/tables";
import type { Seller } from "./schemas";

/** A snapshot: only `voidedAt` ever changes, and no row is deleted. */
export const invoices = sqliteTable(
  "invoices",
  {
    id: text().primaryKey(),
    number: integer().notNull().unique(),
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    jobNumber: text().notNull(),
    jobDescription: text().notNull(),
    siteAddress: text().notNull(),
    buyerName: text().notNull(),
    buyerAddress: text().notNull(),
    /** The customer's purchase order or other reference. */
    reference: text().notNull(),
    issueDate: text().notNull(),
    dueDate: text().notNull(),
    markupBasisPoints: integer().notNull(),
    subtotalCents: integer().notNull(),
    gstCents: integer().notNull(),
    totalCents: integer().notNull(),
    createdAt: text().notNull(),
    voidedAt: text(),
    seller: text({ mode: "json" }).$type<Seller>().notNull(),
    lines: text({ mode: "json" }).$type<InvoiceLine[]>().notNull(),
  },
  (table) => [
    index("invoices_job").on(table.jobId),
    // Covering indexes, because `lines` makes the rows slow to scan.
    index("invoices_issue_date").on(table.issueDate, table.number, table.voidedAt, table.id),
    index("invoices_search").on(table.number, table.buyerName, table.jobNumber, table.reference),
  ],
);

export type InvoiceRow = typeof invoices.$inferSelect;

/** A free-text charge or discount that the owner added to a job. Phones never receive it. */
export const extraLines = sqliteTable(
  "extra_lines",
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    description: text().notNull(),
    qtyThousandths: integer().notNull(),
    /** Ex GST, and never marked up. Negative for a discount. */
    unitPriceCents: integer().notNull(),
    addedAt: text().notNull(),
    invoiceId: text().references(() => invoices.id),
  },
  (table) => [index("extra_lines_job").on(table.jobId)],
);

export type ExtraLineRow = typeof extraLines.$inferSelect;

/** The shifts and lines that the owner chose not to charge for. */
export const waivers = sqliteTable("waivers", { sourceId: text().primaryKey() });
