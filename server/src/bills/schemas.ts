import { removeSeparators } from "@utebook/domain/bankAccount";
import { findAmountsError, PAYMENT_TERMS } from "@utebook/domain/billRules";
import { MAX_NAME_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import { pageInfoSchema } from "../database/pagination";
import { searchQuerySchema } from "../database/search";
import { createTextSchema, instantSchema, localDateSchema, typedDateSchema } from "../http/schemas";
import { abnSchema } from "../settings/schemas";
import { bills } from "./tables";

const MAX_AMOUNT_CENTS = 100_000_000;

function createAmountSchema(missingMessage: string, minimumCents = 0): z.ZodInt {
  return z
    .int(missingMessage)
    .min(minimumCents, missingMessage)
    .max(MAX_AMOUNT_CENTS, "Enter up to $1,000,000.");
}

const billStatusSchema = z.enum(bills.status.enumValues);

/** A draft's fields, any of which may be empty. */
export const billFieldsSchema = z.object({
  supplierName: createTextSchema(MAX_NAME_LENGTH),
  abn: abnSchema,
  invoiceNumber: createTextSchema(MAX_NAME_LENGTH),
  invoiceDate: typedDateSchema.nullable(),
  jobId: z.uuid().nullable(),
  subtotalCents: createAmountSchema("Enter an amount.").nullable(),
  gstCents: createAmountSchema("Enter an amount.").nullable(),
  totalCents: createAmountSchema("Enter an amount.").nullable(),
  isCredit: z.boolean(),
  isPaidByWorker: z.boolean(),
  terms: z.enum(PAYMENT_TERMS),
  accountCode: createTextSchema(10),
  isChargedToCustomer: z.boolean(),
});

export type BillFields = z.infer<typeof billFieldsSchema>;

const completeFieldsSchema = billFieldsSchema
  .extend({
    supplierName: billFieldsSchema.shape.supplierName.min(1, "Enter the supplier’s name."),
    invoiceDate: typedDateSchema,
    subtotalCents: createAmountSchema("Enter the amount."),
    gstCents: createAmountSchema("Enter the GST, or 0."),
    totalCents: createAmountSchema("Enter the total.", 1),
    accountCode: billFieldsSchema.shape.accountCode.min(1, "Enter an account code."),
  })
  .superRefine((fields, context) => {
    const message = findAmountsError(fields);
    if (message !== null) {
      context.addIssue({ code: "custom", path: ["totalCents"], message });
    }
  });

/** Takes a draft's fields, and reports each one that approval needs and it lacks. */
export const approvedFieldsSchema = billFieldsSchema.pipe(completeFieldsSchema);

export type ApprovedFields = z.infer<typeof approvedFieldsSchema>;

// Extracted values can exceed the limits on typed ones, so a response checks only their types.
export const billSchema = z
  .object({
    id: z.string(),
    status: billStatusSchema,
    ...billFieldsSchema.shape,
    supplierName: z.string(),
    abn: z.string(),
    invoiceNumber: z.string(),
    invoiceDate: localDateSchema.nullable(),
    subtotalCents: z.number().nullable(),
    gstCents: z.number().nullable(),
    totalCents: z.number().nullable(),
    doubtfulFields: z.array(z.string()),
    jobNumber: z.string().nullable(),
    workerName: z.string(),
    capturedAt: instantSchema,
    pageUrls: z.array(z.string()),
    pdfUrl: z.string().nullable(),
    exportId: z.string().nullable(),
    exportedAt: instantSchema.nullable(),
  })
  .meta({ id: "Bill" });

export type Bill = z.infer<typeof billSchema>;

export const billReviewSchema = z
  .object({
    bill: billSchema,
    draftIndex: z.int().describe("The bill’s index among the drafts, or -1."),
    draftCount: z.int(),
    nextDraftId: z.string().nullable(),
  })
  .meta({ id: "BillReview" });

export type BillReview = z.infer<typeof billReviewSchema>;

export const billSearchSchema = searchQuerySchema.extend({
  status: billStatusSchema.default("draft"),
});

export type BillSearch = z.infer<typeof billSearchSchema>;

export const billSearchResultSchema = z
  .object({
    bills: z.array(billSchema.extend({ hasDuplicate: z.boolean() })),
    ...pageInfoSchema.shape,
  })
  .meta({ id: "BillSearchResult" });

export type BillSearchResult = z.infer<typeof billSearchResultSchema>;

export const supplierSchema = billSchema.pick({
  supplierName: true,
  terms: true,
  accountCode: true,
});

export const duplicateQuerySchema = z.object({
  supplierName: z.string().default(""),
  abn: z.string().overwrite(removeSeparators).default(""),
  invoiceNumber: z.string().default(""),
  invoiceDate: z.string().optional(),
  totalCents: z.coerce.number().optional(),
  isCredit: z.stringbool(),
});
