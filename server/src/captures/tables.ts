import type { ContactFields } from "@utebook/domain/contactRules";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jobs } from "../jobs/tables";
import { workers } from "../workers/tables";

export const captures = sqliteTable(
  "captures",
  {
    id: text().primaryKey(),
    workerId: text()
      .notNull()
      .references(() => workers.id),
    kind: text({ enum: ["docket", "card"] }).notNull(),
    mime: text({ enum: ["image/jpeg", "application/pdf"] }).notNull(),
    fileCount: integer().notNull(),
    /** The number of stored JPEGs: the photos, or a PDF's rendered pages. */
    pageCount: integer().notNull(),
    documentName: text().notNull(),
    capturedAt: text().notNull(),
    /** Also the job of the capture's bill. */
    jobId: text().references(() => jobs.id),
    isPaidByWorker: integer({ mode: "boolean" }).notNull(),
    jobChangeCount: integer().notNull(),
    retryCount: integer().notNull(),
    /** The rows with status `sent` are the extraction queue. */
    status: text({ enum: ["queued", "sent", "processed", "failed"] }).notNull(),
    uploadedAt: text(),
    error: text(),
    card: text({ mode: "json" }).$type<ContactFields>(),
  },
  (table) => [index("captures_status").on(table.status), index("captures_job").on(table.jobId)],
);

export type CaptureRow = typeof captures.$inferSelect;
