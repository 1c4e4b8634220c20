import { INVOICE_LINE_KINDS } from "@utebook/domain/invoice";
import { MAX_NAME_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import { pageInfoSchema } from "../database/pagination";
import { createTextSchema, instantSchema, localDateSchema, typedDateSchema } from "../http/schemas";

const MAX_BUYER_ADDRESS_LENGTH = 400;

export const invoiceLineSchema = z
  .object({
    kind: z.enum(INVOICE_LINE_KINDS),
    sourceId: z.string(),
    description: z.string(),
    qty: z.number(),
    unit: z.string(),
    unitPriceCents: z.int(),
    unitsPerPrice: z.int(),
    amountCents: z.int(),
    gstCents: z.int(),
  })
  .meta({ id: "InvoiceLine" });

// Plain strings, so that a later change to the rules of Settings cannot invalidate a snapshot.
export const sellerSchema = z.object({
  businessName: z.string(),
  abn: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  accountName: z.string(),
  bsb: z.string(),
  accountNumber: z.string(),
  invoiceFooter: z.string(),
});

export type Seller = z.infer<typeof sellerSchema>;

export const newInvoiceSchema = z.object({
  jobId: z.uuid(),
  buyerName: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter who the invoice is for."),
  buyerAddress: createTextSchema(MAX_BUYER_ADDRESS_LENGTH),
  reference: createTextSchema(MAX_NAME_LENGTH),
  issueDate: typedDateSchema,
  lines: z
    .array(invoiceLineSchema)
    .min(1, "Choose at least one line.")
    .describe(
      "The job’s billing lines as the owner reviewed them. Any that differ now are refused.",
    ),
});

export type NewInvoice = z.infer<typeof newInvoiceSchema>;

export const invoiceSummarySchema = z
  .object({
    id: z.string(),
    number: z.int(),
    jobId: z.string(),
    jobNumber: z.string(),
    buyerName: z.string(),
    buyerAddress: z.string(),
    issueDate: localDateSchema,
    dueDate: localDateSchema,
    totalCents: z.int(),
    voidedAt: instantSchema.nullable(),
  })
  .meta({ id: "InvoiceSummary" });

export const invoiceSchema = z
  .object({
    ...invoiceSummarySchema.shape,
    jobDescription: z.string(),
    siteAddress: z.string(),
    reference: z.string(),
    seller: sellerSchema,
    lines: z.array(invoiceLineSchema),
    subtotalCents: z.int(),
    gstCents: z.int(),
  })
  .meta({ id: "Invoice" });

export const exportFilterSchema = z.object({
  fromDate: localDateSchema,
  toDate: localDateSchema,
  shouldOmitExported: z.stringbool().optional(),
});

export type ExportFilter = z.infer<typeof exportFilterSchema>;

export const invoiceSearchResultSchema = pageInfoSchema.extend({
  invoices: z.array(invoiceSummarySchema),
});

export type InvoiceSearchResult = z.infer<typeof invoiceSearchResultSchema>;
