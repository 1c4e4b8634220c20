import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { workers } from "../workers/tables";

// Each table holds at most one row per worker, and `id` is the worker's id.

export const contactDetails = sqliteTable("worker_contact_details", {
  id: text()
    .primaryKey()
    .references(() => workers.id),
  phone: text().notNull(),
  addressLine1: text().notNull(),
  addressLine2: text().notNull(),
  suburb: text().notNull(),
  state: text().notNull(),
  postcode: text().notNull(),
  updatedAt: text().notNull(),
});

export const bankAccounts = sqliteTable("worker_bank_accounts", {
  id: text()
    .primaryKey()
    .references(() => workers.id),
  accountName: text().notNull(),
  bsb: text().notNull(),
  encryptedNumber: text().notNull(),
  numberId: text().notNull(),
  lastDigits: text().notNull(),
  /** Identifies the worker's latest change until the owner acknowledges it. */
  unacknowledgedChangeId: text(),
  updatedAt: text().notNull(),
});

export type BankAccountRow = typeof bankAccounts.$inferSelect;

export const taxDetails = sqliteTable("worker_tax_details", {
  id: text()
    .primaryKey()
    .references(() => workers.id),
  encryptedNumber: text().notNull(),
  numberId: text().notNull(),
  lastDigits: text().notNull(),
  updatedAt: text().notNull(),
});

export const superFunds = sqliteTable("worker_super_funds", {
  id: text()
    .primaryKey()
    .references(() => workers.id),
  superUsi: text().notNull(),
  superMemberNo: text().notNull(),
  updatedAt: text().notNull(),
});
