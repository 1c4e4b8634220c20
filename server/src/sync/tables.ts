import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The sync metadata of every record. A row whose record no longer exists is a tombstone. */
export const recordVersions = sqliteTable(
  "record_versions",
  {
    entity: text().notNull(),
    entityId: text().notNull(),
    changeIds: text({ mode: "json" }).$type<string[]>().notNull(),
    sequence: integer().notNull().unique(),
    /** The only worker whose phone may write the record; null when only the office may. */
    ownerWorkerId: text(),
    /** True when every phone receives the record, false when only its owner's does. */
    isShared: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.entityId] })],
);

export type RecordVersion = typeof recordVersions.$inferSelect;

export const epochs = sqliteTable("epochs", {
  id: text().primaryKey(),
  /** Null for the current epoch. */
  lastSequence: integer(),
});
