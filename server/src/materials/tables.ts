import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jobs } from "../jobs/tables";
import { workers } from "../workers/tables";

export const materialLines = sqliteTable(
  "material_lines",
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    barcode: text(),
    photoId: text(),
    description: text().notNull(),
    qtyThousandths: integer().notNull(),
    unit: text().notNull(),
    /** The cost of `unitsPerPrice` units, ex GST. Null until the line is priced. */
    unitPriceCents: integer(),
    unitsPerPrice: integer().notNull(),
    supplierName: text().notNull(),
    sku: text().notNull(),
    /** True once the owner has priced the line. A phone then cannot change its product or price. */
    isPricedByOffice: integer({ mode: "boolean" }).notNull(),
    /** Null for a line that the office added. */
    addedByWorkerId: text().references(() => workers.id),
    addedAt: text().notNull(),
    invoiceId: text(),
  },
  (table) => [
    index("material_lines_job").on(table.jobId),
    index("material_lines_invoice").on(table.invoiceId, table.jobId),
  ],
);

export type MaterialLineRow = typeof materialLines.$inferSelect;
