import { MAX_NAME_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import { createTextSchema } from "../http/schemas";

const RATE_MESSAGE = "Enter an hourly rate from $0.00 to $1,000.00.";

export const workerFieldsSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter the worker’s name."),
  payRateCents: z.int(RATE_MESSAGE).min(0, RATE_MESSAGE).max(100_000, RATE_MESSAGE),
  weekStartsOn: z.int().min(0).max(6).describe("0 for Sunday to 6 for Saturday."),
});

export type WorkerFields = z.infer<typeof workerFieldsSchema>;

export const workerSchema = z
  .object({ id: z.string(), ...workerFieldsSchema.shape, isArchived: z.boolean() })
  .meta({ id: "Worker" });

export type Worker = z.infer<typeof workerSchema>;
