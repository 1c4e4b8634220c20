import { MAX_DESCRIPTION_LENGTH, MAX_DOCKET_PAGE_COUNT } from "@utebook/domain/limits";
import { z } from "zod";

import { billSchema } from "../bills/schemas";
import { contactFieldsSchema } from "../contacts/schemas";
import { createTextSchema, instantSchema } from "../http/schemas";
import { captures } from "./tables";

const phoneFieldsSchema = z.object({
  kind: z.enum(captures.kind.enumValues),
  mime: z.enum(captures.mime.enumValues),
  fileCount: z
    .int()
    .min(1)
    .max(MAX_DOCKET_PAGE_COUNT, `A docket has at most ${MAX_DOCKET_PAGE_COUNT} pages.`),
  documentName: createTextSchema(MAX_DESCRIPTION_LENGTH).describe("A PDF’s name, for display."),
  capturedAt: instantSchema,
  jobId: z.uuid().nullable(),
  isPaidByWorker: z.boolean(),
  jobChangeCount: z
    .int()
    .min(0)
    .describe("An edit changes `jobId` only if it increases this count."),
  retryCount: z.int().min(0).describe("An edit that increases it queues a failed capture again."),
});

export const capturePayloadSchema = phoneFieldsSchema
  .refine(({ kind, mime }) => kind === "docket" || mime === "image/jpeg", "A card must be a photo.")
  .refine(
    ({ kind, mime, fileCount }) => fileCount === 1 || (kind === "docket" && mime === "image/jpeg"),
    "Only a photographed docket can have several files.",
  );

export type CapturePayload = z.infer<typeof capturePayloadSchema>;

export const captureSchema = z
  .object({
    id: z.string(),
    ...phoneFieldsSchema.shape,
    status: z.enum(captures.status.enumValues),
    uploadedAt: instantSchema.nullable(),
    error: z.string().nullable().describe("Text for the worker, when the status is `failed`."),
    bill: billSchema
      .pick({ status: true, supplierName: true, invoiceNumber: true, invoiceDate: true })
      .extend({ gstCents: z.int().nullable(), totalCents: z.int().nullable() })
      .nullable()
      .describe("A processed docket’s bill. Its amounts are negative for a credit note."),
    card: contactFieldsSchema.nullable().describe("What was read from a processed card."),
  })
  .meta({ id: "Capture" });

export type Capture = z.infer<typeof captureSchema>;
