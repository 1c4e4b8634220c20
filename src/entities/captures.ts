import { z } from "zod";

import type { ApiSchemas } from "../api/types";
import type { EntityDefinition, LocalRecord } from "../sync/entityDefinition";

export type Capture = ApiSchemas["Capture"];
export type LocalCapture = LocalRecord<Capture>;
export type CardContact = ApiSchemas["CardContact"];

const contactFieldsSchema = z.object({
  name: z.string(),
  company: z.string(),
  role: z.string(),
  phones: z.array(z.string()),
  email: z.string(),
});

export function createCapture(
  values: Partial<Capture> & Pick<Capture, "id" | "kind" | "capturedAt">,
): Capture {
  return {
    mime: "image/jpeg",
    fileCount: 1,
    documentName: "",
    jobId: null,
    isPaidByWorker: false,
    jobChangeCount: 0,
    retryCount: 0,
    status: "queued",
    uploadedAt: null,
    error: null,
    bill: null,
    card: null,
    ...values,
  };
}

export function getCaptureFileName({ id, mime }: Capture, fileIndex: number): string {
  return `${id}.${fileIndex}.${mime === "application/pdf" ? "pdf" : "jpg"}`;
}

export const captureEntity: EntityDefinition<Capture> = {
  name: "capture",
  schema: z.object({
    id: z.string(),
    kind: z.enum(["docket", "card"]),
    mime: z.enum(["image/jpeg", "application/pdf"]),
    fileCount: z.number(),
    documentName: z.string(),
    capturedAt: z.string(),
    jobId: z.string().nullable(),
    isPaidByWorker: z.boolean(),
    jobChangeCount: z.number(),
    retryCount: z.number(),
    status: z.enum(["queued", "sent", "processed", "failed"]),
    uploadedAt: z.string().nullable(),
    error: z.string().nullable(),
    bill: z
      .object({
        status: z.enum(["draft", "approved", "discarded"]),
        supplierName: z.string(),
        invoiceNumber: z.string(),
        invoiceDate: z.string().nullable(),
        gstCents: z.number().nullable(),
        totalCents: z.number().nullable(),
      })
      .nullable(),
    card: contactFieldsSchema.nullable(),
  }),
  attachments: {
    getUploadTime: (capture) => capture.uploadedAt,
    createRequest: (capture) => ({
      method: "POST",
      path: "/captures",
      fields: { id: capture.id },
      files: Array.from({ length: capture.fileCount }, (_, fileIndex) => ({
        fileName: getCaptureFileName(capture, fileIndex),
        mimeType: capture.mime,
      })),
    }),
  },
};

/** A card's details as the worker confirmed them. It has the id of its capture. */
export const cardContactEntity: EntityDefinition<CardContact> = {
  name: "cardContact",
  schema: contactFieldsSchema.extend({ id: z.string() }),
};

export const CAPTURE_ENTITIES: EntityDefinition[] = [captureEntity, cardContactEntity];
