import { toUSVString } from "node:util";

import { z } from "zod";

export const idParamsSchema = z.object({ id: z.uuid() });

/** UTC with millisecond precision, so that stored instants sort as text. */
export const instantSchema = z.iso.datetime({ precision: 3 }).meta({ id: "Instant" });

export const localDateSchema = z.iso.date("Enter a date.").meta({ id: "LocalDate" });

/**
 * A date that the owner types, where a two-digit year such as 27 can arrive as 0027. A response
 * uses `localDateSchema`, because a stored date can have any year.
 */
export const typedDateSchema = localDateSchema.startsWith("20", "Check the year.");

export const noContentSchema = z.undefined().describe("No content");

/**
 * Replaces half of a surrogate pair with one U+FFFD. SQLite would return three, and a stored value
 * over its maximum length fails every response that includes it.
 */
export const wellFormedTextSchema = z.string().overwrite((text) => toUSVString(text));

/** Returns the schema of a trimmed text field that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return wellFormedTextSchema.trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}
