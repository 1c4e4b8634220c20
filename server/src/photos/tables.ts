import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { workers } from "../workers/tables";

/** Other tables hold a photo's id without a foreign key, because either record can arrive first. */
export const photos = sqliteTable("photos", {
  id: text().primaryKey(),
  workerId: text()
    .notNull()
    .references(() => workers.id),
  takenAt: text().notNull(),
  /** Null until the file arrives. */
  uploadedAt: text(),
});

export type PhotoRow = typeof photos.$inferSelect;
