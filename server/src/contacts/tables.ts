import { index, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { workers } from "../workers/tables";

/** A contact has the id of its card's capture, without a foreign key: either can arrive first. */
export const contacts = sqliteTable("contacts", {
  id: text().primaryKey(),
  name: text().notNull(),
  company: text().notNull(),
  role: text().notNull(),
  phones: text({ mode: "json" }).$type<string[]>().notNull(),
  email: text().notNull(),
  addedByWorkerId: text()
    .notNull()
    .references(() => workers.id),
  addedAt: text().notNull(),
});

export type ContactRow = typeof contacts.$inferSelect;

/** Two contacts that share a key are probably the same person. */
export const contactMatchKeys = sqliteTable(
  "contact_match_keys",
  {
    contactId: text()
      .notNull()
      .references(() => contacts.id, { onDelete: "cascade" }),
    matchKey: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.contactId, table.matchKey] }),
    index("contact_match_keys_key").on(table.matchKey),
  ],
);
