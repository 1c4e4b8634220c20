import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ColumnMapping, ImportReport } from "./schemas";

export const catalogueSuppliers = sqliteTable("catalogue_suppliers", {
  /** Never reused, because phones keep it in their shards. */
  id: integer().primaryKey({ autoIncrement: true }),
  name: text().notNull().unique(),
  /** The supplier's current list in `catalogueShards`. Null while the supplier has none. */
  listId: text().unique(),
  itemCount: integer().notNull(),
});

export type SupplierRow = typeof catalogueSuppliers.$inferSelect;

/** A list is invisible until a supplier refers to it, so it can be written a shard at a time. */
export const catalogueShards = sqliteTable(
  "catalogue_shards",
  { listId: text().notNull(), shardIndex: integer().notNull(), lines: text().notNull() },
  (table) => [primaryKey({ columns: [table.listId, table.shardIndex] })],
);

/** The latest versions of the whole catalogue. Ids are random, so a restore cannot repeat one. */
export const catalogueRevisions = sqliteTable("catalogue_revisions", {
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull().unique(),
});

/** What each revision changed in each shard. */
export const catalogueChanges = sqliteTable(
  "catalogue_changes",
  { revisionId: text().notNull(), shardIndex: integer().notNull(), lines: text().notNull() },
  (table) => [primaryKey({ columns: [table.revisionId, table.shardIndex] })],
);

export const priceFileImports = sqliteTable(
  "price_file_imports",
  {
    /** Also the id of the list and of the revision that the import creates. */
    id: text().primaryKey(),
    supplierId: integer()
      .notNull()
      .references(() => catalogueSuppliers.id),
    fileName: text().notNull(),
    status: text({ enum: ["uploaded", "queued", "imported", "failed"] }).notNull(),
    mapping: text({ mode: "json" }).$type<ColumnMapping>(),
    report: text({ mode: "json" }).$type<ImportReport>(),
    errorMessage: text(),
    updatedAt: text().notNull(),
  },
  (table) => [index("price_file_imports_status").on(table.status)],
);

export type ImportRow = typeof priceFileImports.$inferSelect;
