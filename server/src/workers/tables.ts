import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const workers = sqliteTable("workers", {
  id: text().primaryKey(),
  displayName: text().notNull(),
  payRateCents: integer().notNull(),
  weekStartsOn: integer().notNull(),
  isArchived: integer({ mode: "boolean" }).notNull(),
});

export type WorkerRow = typeof workers.$inferSelect;
