import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Holds one row once first-run set-up is complete. */
export const backupState = sqliteTable("backup_state", {
  id: integer().primaryKey(),
  /** Null until the owner chooses a location. */
  repositoryDirectory: text(),
  /** When the last complete backup in that location started. */
  lastBackupAt: text(),
});

export type BackupState = typeof backupState.$inferSelect;

/** Holds one row from a restore until the owner confirms it. */
export const unconfirmedRestore = sqliteTable("unconfirmed_restore", {
  id: integer().primaryKey(),
  backupCreatedAt: text().notNull(),
  lostFileCount: integer().notNull(),
});

export type UnconfirmedRestore = typeof unconfirmedRestore.$inferSelect;
