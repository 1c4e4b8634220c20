import type { PayCategory } from "@utebook/domain/payCategories";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { workers } from "../workers/tables";

/** Exports and their lines are never updated or deleted. */
export const payrollExports = sqliteTable("payroll_exports", {
  number: integer().primaryKey(),
  /** The last date whose hours were exported for the first time. */
  toDate: text().notNull(),
  /** The newest history entry at the time. Only shifts and leave with a later entry have changed. */
  lastHistoryEntryId: integer().notNull(),
  createdAt: text().notNull(),
});

export type PayrollExportRow = typeof payrollExports.$inferSelect;

/** A ledger: the lines of one source add up to the hours that payroll has received for it. */
export const payrollLines = sqliteTable(
  "payroll_lines",
  {
    id: integer().primaryKey(),
    exportNumber: integer()
      .notNull()
      .references(() => payrollExports.number),
    sourceType: text({ enum: ["shift", "leaveRequest"] }).notNull(),
    sourceId: text().notNull(),
    workerId: text()
      .notNull()
      .references(() => workers.id),
    workerName: text().notNull(),
    date: text().notNull(),
    category: text().$type<PayCategory>().notNull(),
    /** Negative when a correction reverses exported hours. */
    centihours: integer().notNull(),
    isCorrection: integer({ mode: "boolean" }).notNull(),
    /** Null for leave, whose job number and customer name are empty. */
    payRateCents: integer(),
    jobNumber: text().notNull(),
    customerName: text().notNull(),
  },
  (table) => [
    index("payroll_lines_export").on(table.exportNumber, table.workerId, table.centihours),
    index("payroll_lines_source").on(table.sourceType, table.sourceId),
  ],
);

export type PayrollLine = Omit<typeof payrollLines.$inferSelect, "id" | "exportNumber">;

/** A category has no row until the owner saves the names. */
export const payrollCategoryNames = sqliteTable("payroll_category_names", {
  category: text().$type<PayCategory>().primaryKey(),
  name: text().notNull(),
});

export const payrollEmployees = sqliteTable("payroll_employees", {
  workerId: text()
    .primaryKey()
    .references(() => workers.id),
  /** The worker's id in the payroll product; MYOB calls it the card ID. */
  employeeId: text().notNull(),
});
