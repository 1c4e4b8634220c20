import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import { and, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { z } from "zod";

import { createTextSchema } from "../http/schemas";
import { pageNumberSchema } from "./pagination";

const QUOTE_PATTERN = /['‘’"“”]/;

export const searchQuerySchema = z.object({
  text: createTextSchema(MAX_DESCRIPTION_LENGTH).default("").describe("Every word must occur."),
  page: pageNumberSchema,
});

export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** An iPhone's keyboard types curly quotes, and a computer's types straight ones. */
function normalizeQuotes(text: SQL): SQL {
  const withApostrophes = sql`replace(replace(${text}, '’', ''''), '‘', '''')`;
  return sql`replace(replace(${withApostrophes}, '”', '"'), '“', '"')`;
}

function matchWord(searchableText: SQL, word: string): SQL {
  const lowerCaseWord = sql`lower(${word})`;
  // Normalizing every row doubles the cost of a search, and only a word with a quote needs it.
  return QUOTE_PATTERN.test(word)
    ? sql`instr(${normalizeQuotes(searchableText)}, ${normalizeQuotes(lowerCaseWord)}) > 0`
    : sql`instr(${searchableText}, ${lowerCaseWord}) > 0`;
}

/** Returns the condition that every word of `text` occurs in one of `columns`, in any case. */
export function matchWords(columns: (SQLiteColumn | SQL)[], text: string): SQL | undefined {
  const searchableText = sql`lower(concat_ws(' ', ${sql.join(columns, sql`, `)}))`;
  const words = text.split(/\s+/).filter((word) => word !== "");
  return and(...words.map((word) => matchWord(searchableText, word)));
}
