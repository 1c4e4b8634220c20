import { z } from "zod";

/** Returns the schema of a form's text field: trimmed, and at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}
