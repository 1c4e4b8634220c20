import type { LeaveKind, LeaveStatus, LeaveType } from "@utebook/domain/leave";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { workers } from "../workers/tables";

/** A worker has no row for a type until the owner sets that balance. */
export const leaveBalances = sqliteTable(
  "leave_balances",
  {
    workerId: text()
      .notNull()
      .references(() => workers.id),
    type: text().$type<LeaveType>().notNull(),
    /** Negative after leave is approved in advance. */
    centihours: integer().notNull(),
    asOf: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.workerId, table.type] })],
);

export type LeaveBalanceRow = typeof leaveBalances.$inferSelect;

export const leaveRequests = sqliteTable(
  "leave_requests",
  {
    id: text().primaryKey(),
    workerId: text()
      .notNull()
      .references(() => workers.id),
    kind: text().$type<LeaveKind>().notNull(),
    type: text().$type<LeaveType>().notNull(),
    /** Both dates are null for a cash-out. `splitLeaveByDay` gives each day's hours of time off. */
    fromDate: text(),
    toDate: text(),
    centihours: integer().notNull(),
    note: text().notNull(),
    /** Only `approved` leave is paid. */
    status: text().$type<LeaveStatus>().notNull(),
    /** The office's note on its last decision. */
    reply: text().notNull(),
    requestedAt: text().notNull(),
    decidedAt: text(),
  },
  (table) => [
    index("leave_requests_status").on(table.status, table.toDate),
    index("leave_requests_requested").on(table.requestedAt),
  ],
);

export type LeaveRequestRow = typeof leaveRequests.$inferSelect;
