import { type AnySQLiteColumn, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { workers } from "../workers/tables";

export const jobs = sqliteTable(
  "jobs",
  {
    id: text().primaryKey(),
    /** Empty while the job is provisional. */
    number: text().notNull(),
    customerName: text().notNull(),
    customerPhone: text().notNull(),
    siteAddress: text().notNull(),
    siteSuburb: text().notNull(),
    description: text().notNull(),
    distanceFromDepotMetres: integer(),
    isBillable: integer({ mode: "boolean" }).notNull(),
    /** True for a job that a worker added and the owner has not yet confirmed or merged. */
    isProvisional: integer({ mode: "boolean" }).notNull(),
    createdByWorkerId: text().references(() => workers.id),
    mergedIntoJobId: text().references((): AnySQLiteColumn => jobs.id),
    createdAt: text().notNull(),
    closedAt: text(),
  },
  (table) => [
    index("jobs_list").on(
      table.mergedIntoJobId,
      table.isProvisional,
      table.createdAt,
      table.number,
      table.closedAt,
    ),
  ],
);

export type JobRow = typeof jobs.$inferSelect;
