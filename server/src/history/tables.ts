import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Append-only: rows are never updated or deleted. */
export const historyEntries = sqliteTable(
  "history_entries",
  {
    id: integer().primaryKey(),
    entity: text().notNull(),
    entityId: text().notNull(),
    actor: text({ enum: ["worker", "office"] }).notNull(),
    action: text().notNull(),
    reason: text().notNull(),
    /** True when the owner was told, while typing `reason`, that the worker would see it. */
    isReasonShared: integer({ mode: "boolean" }).notNull().default(false),
    /** The record after the action, or its last state when the action deleted it. */
    snapshot: text({ mode: "json" }).notNull(),
    recordedAt: text().notNull(),
  },
  (table) => [
    index("history_entries_record").on(table.entityId),
    index("history_entries_action").on(table.action),
  ],
);

export type HistoryEntry = typeof historyEntries.$inferSelect;
