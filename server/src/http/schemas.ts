import { z } from "zod";

export const idParamsSchema = z.object({ id: z.uuid() });

/** UTC with millisecond precision, so that stored instants sort as text. */
export const instantSchema = z.iso.datetime({ precision: 3 }).meta({ id: "Instant" });

export const localDateSchema = z.iso.date("Enter a date.").meta({ id: "LocalDate" });

export const noContentSchema = z.undefined().describe("No content");

/** Returns the schema of a trimmed text field that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}
