import type { Interval } from "@utebook/domain/hours";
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
  ],
);

export type ShiftRow = typeof shifts.$inferSelect;
