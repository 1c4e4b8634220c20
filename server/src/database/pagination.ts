import { count, type SQL } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { z } from "zod";

import type { Database } from "./database";

export const PAGE_SIZE = 25;

export const pageNumberSchema = z.coerce
  .number()
  .int()
  .min(1)
  .default(1)
  .describe("Clamped to the last page.");

export const pageInfoSchema = z.object({
  totalCount: z.number(),
  page: z.number(),
  pageCount: z.number(),
});

export type PageInfo = z.infer<typeof pageInfoSchema>;

/** Returns the position of the 1-based `requestedPage`, or of the last page if it is beyond it. */
export function getPageInfo(
  totalCount: number,
  requestedPage: number,
  pageSize: number,
): PageInfo & { offset: number } {
  const pageCount = Math.max(1, Math.ceil(totalCount / pageSize));
  const page = Math.min(requestedPage, pageCount);
  return { totalCount, page, pageCount, offset: (page - 1) * pageSize };
}

export function countRows(
  database: Database,
  table: SQLiteTable,
  condition: SQL | undefined,
): number {
  return database.select({ value: count() }).from(table).where(condition).get()?.value ?? 0;
}
