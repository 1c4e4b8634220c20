import { sqliteTable, text } from "drizzle-orm/sqlite-core";

export const sessions = sqliteTable("sessions", {
  tokenHash: text().primaryKey(),
  expiresAt: text().notNull(),
});
