import type { Interval } from "@utebook/domain/hours";
import { isNull } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jobs } from "../jobs/tables";
import { workers } from "../workers/tables";

export const shifts = sqliteTable(
  "shifts",
  {
    id: text().primaryKey(),
    workerId: text()
      .notNull()
      .references(() => workers.id),
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    workDate: text().notNull(),
    startAt: text().notNull(),
    endAt: text(),
    breaks: text({ mode: "json" }).$type<Interval[]>().notNull(),
    note: text().notNull(),
    /** When the office last received a change to the shift. */
    receivedAt: text().notNull(),
    approvedAt: text(),
    /** The worker's rate at the time of approval. */
    approvedPayRateCents: integer(),
    invoiceId: text(),
  },
  (table) => [
    index("shifts_worker_date").on(table.workerId, table.workDate),
    index("shifts_job").on(table.jobId),
    index("shifts_unapproved").on(table.workDate).where(isNull(table.approvedAt)),
    index("shifts_uninvoiced").on(table.jobId).where(isNull(table.invoiceId)),
  ],
);

export type ShiftRow = typeof shifts.$inferSelect;

/** Office-only, so it is stored separately from the row that a phone replaces. */
export const shiftOvertime = sqliteTable("shift_overtime", {
  shiftId: text()
    .primaryKey()
    .references(() => shifts.id, { onDelete: "cascade" }),
  /** The shift's worked time when the overtime was marked. */
  shiftCentihours: integer().notNull(),
  timeAndAHalfCentihours: integer().notNull(),
  doubleTimeCentihours: integer().notNull(),
});
