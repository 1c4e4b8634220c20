import type { z } from "zod";

/** Returns undefined when `text` is not JSON that matches `schema`. */
export function parseJson<TValue>(text: string, schema: z.ZodType<TValue>): TValue | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return undefined;
    }
    throw error;
  }
}
