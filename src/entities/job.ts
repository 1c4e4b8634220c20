import { z } from "zod";

import type { ApiSchemas } from "../api/types";
import type { EntityDefinition } from "../sync/entityDefinition";

export type Job = ApiSchemas["Job"];

export const jobEntity: EntityDefinition<Job> = {
  name: "job",
  schema: z.object({
    id: z.string(),
    number: z.string(),
    customerName: z.string(),
    customerPhone: z.string(),
    siteAddress: z.string(),
    siteSuburb: z.string(),
    description: z.string(),
    distanceFromDepotMetres: z.number().nullable(),
    isBillable: z.boolean(),
    status: z.enum(["open", "closed"]),
    isProvisional: z.boolean(),
    createdByWorkerId: z.string().nullable(),
    mergedIntoJobId: z.string().nullable(),
  }),
};

/** Returns an open, billable job with `values` and nothing else filled in. */
export function createJob(values: Partial<Job> & Pick<Job, "id" | "customerName">): Job {
  return {
    number: "",
    customerPhone: "",
    siteAddress: "",
    siteSuburb: "",
    description: "",
    distanceFromDepotMetres: null,
    isBillable: true,
    status: "open",
    isProvisional: false,
    createdByWorkerId: null,
    mergedIntoJobId: null,
    ...values,
  };
}
