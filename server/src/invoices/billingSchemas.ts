import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import { pageInfoSchema } from "../database/pagination";
import { createTextSchema, instantSchema, localDateSchema } from "../http/schemas";
import { jobSchema } from "../jobs/schemas";
import { materialLineSchema, priceCentsSchema, quantitySchema } from "../materials/schemas";
import { settingsSchema } from "../settings/schemas";
import { shiftFlagSchema } from "../timesheets/schemas";
import { invoiceLineSchema, invoiceSummarySchema } from "./schemas";

const billingItemSchema = z
  .object({
    status: z.enum(["ready", "running", "unpriced", "waived", "invoiced"]),
    line: invoiceLineSchema,
    invoice: z.object({ id: z.string(), number: z.int() }).nullable(),
  })
  .meta({
    id: "BillingItem",
    description: "`line` is as invoiced, or else at today’s rates with a missing price as 0.",
  });

export type BillingItem = z.infer<typeof billingItemSchema>;

const labourItemSchema = z
  .object({
    ...billingItemSchema.shape,
    workerId: z.string(),
    workerName: z.string(),
    workDate: localDateSchema,
    centihours: z.int(),
    note: z.string(),
    flags: z.array(shiftFlagSchema),
  })
  .meta({ id: "LabourItem" });

const materialItemSchema = z
  .object({
    ...billingItemSchema.shape,
    material: materialLineSchema,
    photoUrl: z.string().nullable(),
  })
  .meta({ id: "MaterialItem" });

export const jobBillingSchema = z
  .object({
    job: jobSchema,
    settings: settingsSchema,
    labour: z.array(labourItemSchema),
    earlierShiftCount: z
      .int()
      .describe("The shifts that `labour` omits. It is 0 for a billable job."),
    materials: z.array(materialItemSchema),
    extras: z.array(billingItemSchema),
    invoices: z.array(invoiceSummarySchema),
    workerSyncs: z
      .array(z.object({ workerId: z.string(), workerName: z.string(), lastSyncAt: instantSchema }))
      .describe("When each worker on the job last synced, if they ever did."),
  })
  .meta({ id: "JobBilling" });

export type JobBilling = z.infer<typeof jobBillingSchema>;

export const extraLineFieldsSchema = z.object({
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(1, "Enter a description."),
  qty: quantitySchema,
  priceCents: priceCentsSchema,
  isDiscount: z.boolean(),
});

export type ExtraLineFields = z.infer<typeof extraLineFieldsSchema>;

const readyJobSchema = z
  .object({
    job: jobSchema,
    centihours: z.int(),
    materialCount: z.int(),
    unpricedCount: z.int(),
    totalCents: z.int().nullable().describe("Null until a charge-out rate is set."),
  })
  .meta({ id: "ReadyJob" });

export type ReadyJob = z.infer<typeof readyJobSchema>;

export const readyJobPageSchema = pageInfoSchema.extend({ jobs: z.array(readyJobSchema) });

export type ReadyJobPage = z.infer<typeof readyJobPageSchema>;
