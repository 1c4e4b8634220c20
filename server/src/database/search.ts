import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import { and, count, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import { z } from "zod";

import { createTextSchema } from "../http/schemas";
import type { Database } from "./database";

export const PAGE_SIZE = 25;

export const searchQuerySchema = z.object({
  text: createTextSchema(MAX_DESCRIPTION_LENGTH).default("").describe("Every word must occur."),
  page: z.coerce.number().int().min(1).default(1).describe("Clamped to the last page."),
});

export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const pageShape = { totalCount: z.int(), page: z.int(), pageCount: z.int() };

/** Returns the condition that every word of `text` occurs in one of `columns`, in any case. */
export function matchWords(columns: (SQLiteColumn | SQL)[], text: string): SQL | undefined {
  const searchableText = sql`lower(concat_ws(' ', ${sql.join(columns, sql`, `)}))`;
  const words = text.split(/\s+/).filter((word) => word !== "");
  return and(...words.map((word) => sql`instr(${searchableText}, lower(${word})) > 0`));
}

export function countRows(
  database: Database,
  table: SQLiteTable,
  condition: SQL | undefined,
): number {
  return database.select({ value: count() }).from(table).where(condition).get()?.value ?? 0;
}

export function locatePage(
  totalCount: number,
  requestedPage: number,
): { totalCount: number; page: number; pageCount: number; offset: number } {
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const page = Math.min(requestedPage, pageCount);
  return { totalCount, page, pageCount, offset: (page - 1) * PAGE_SIZE };
}
