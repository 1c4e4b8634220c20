import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { workers } from "../workers/tables";

export const phones = sqliteTable("phones", {
  id: text().primaryKey(),
  workerId: text()
    .notNull()
    .references(() => workers.id),
  secretHash: text().notNull().unique(),
  deviceName: text().notNull(),
  pairedAt: text().notNull(),
  lastSyncAt: text(),
  revokedAt: text(),
});

export type PhoneRow = typeof phones.$inferSelect;

export const pairingCodes = sqliteTable("pairing_codes", {
  secretHash: text().primaryKey(),
  workerId: text()
    .notNull()
    .references(() => workers.id),
  /** The id that the phone gets. The code is used once a phone with this id exists. */
  phoneId: text().notNull(),
  expiresAt: text().notNull(),
});
