import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import { pageInfoSchema } from "../database/pagination";
import { searchQuerySchema } from "../database/search";
import { createTextSchema } from "../http/schemas";

const DISTANCE_MESSAGE = "Enter a distance from 0 to 5,000 km.";

export const jobStatusSchema = z.enum(["open", "closed"]);

export const jobFieldsSchema = z.object({
  number: createTextSchema(20).describe("Leave empty in a request to take the next number."),
  customerName: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter the customer’s name."),
  customerPhone: createTextSchema(30),
  siteAddress: createTextSchema(MAX_DESCRIPTION_LENGTH),
  siteSuburb: createTextSchema(MAX_NAME_LENGTH),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  distanceFromDepotMetres: z
    .int(DISTANCE_MESSAGE)
    .min(0, DISTANCE_MESSAGE)
    .max(5_000_000, DISTANCE_MESSAGE)
    .nullable(),
  isBillable: z.boolean(),
});

export type JobFields = z.infer<typeof jobFieldsSchema>;

export const newJobSchema = jobFieldsSchema.partial().required({ customerName: true });

export const jobPayloadSchema = jobFieldsSchema.pick({ customerName: true, siteSuburb: true });

export type JobPayload = z.infer<typeof jobPayloadSchema>;

export const jobSchema = z
  .object({
    id: z.string(),
    ...jobFieldsSchema.shape,
    status: jobStatusSchema,
    isProvisional: z.boolean(),
    createdByWorkerId: z.string().nullable(),
    mergedIntoJobId: z.string().nullable(),
  })
  .meta({ id: "Job" });

export type Job = z.infer<typeof jobSchema>;

export const jobSearchSchema = searchQuerySchema.extend({
  status: jobStatusSchema.optional(),
  isProvisional: z.stringbool().optional(),
});

export type JobSearch = z.infer<typeof jobSearchSchema>;

export const jobSearchResultSchema = z
  .object({
    jobs: z.array(jobSchema),
    ...pageInfoSchema.shape,
  })
  .meta({ id: "JobSearchResult" });

export type JobSearchResult = z.infer<typeof jobSearchResultSchema>;
