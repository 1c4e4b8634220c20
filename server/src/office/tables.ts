import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Holds one row once first-run set-up is complete. */
export const office = sqliteTable("office", {
  computerId: text().primaryKey(),
  computerName: text().notNull(),
  businessName: text().notNull(),
  passwordHash: text().notNull(),
  /** Derived from the password, and stored so that daily backups need no password. */
  backupKey: text().notNull(),
});

export type OfficeRow = typeof office.$inferSelect;
