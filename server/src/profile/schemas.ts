import {
  type FieldRule,
  PERSONAL_DETAIL_RULES as RULES,
} from "@utebook/domain/personalDetailRules";
import { z } from "zod";

import { pageInfoSchema, pageNumberSchema } from "../database/pagination";
import { instantSchema, wellFormedTextSchema } from "../http/schemas";

function createFieldSchema(rule: FieldRule): z.ZodString {
  return wellFormedTextSchema.overwrite(rule.normalizeText).refine(rule.isValid, rule.message);
}

const recordShape = { id: z.string().describe("The worker’s id."), updatedAt: instantSchema };

const numberIdSchema = z
  .uuid()
  .describe("A random id that changes whenever the whole number is entered.");

const maskedNumberShape = { numberId: numberIdSchema, lastDigits: z.string() };

export const contactDetailFieldsSchema = z.object({
  phone: createFieldSchema(RULES.phone),
  addressLine1: createFieldSchema(RULES.addressLine),
  addressLine2: createFieldSchema(RULES.addressLine),
  suburb: createFieldSchema(RULES.addressLine),
  state: createFieldSchema(RULES.state),
  postcode: createFieldSchema(RULES.postcode),
});

export const contactDetailsSchema = contactDetailFieldsSchema
  .extend(recordShape)
  .meta({ id: "ContactDetails" });

export type ContactDetails = z.infer<typeof contactDetailsSchema>;

export const bankAccountFieldsSchema = z.object({
  accountName: createFieldSchema(RULES.accountName),
  bsb: createFieldSchema(RULES.bsb),
  accountNumber: createFieldSchema(RULES.accountNumber)
    .optional()
    .describe("Omitted to keep the stored number, which requires the stored BSB."),
});

export const bankAccountPayloadSchema = bankAccountFieldsSchema.extend({
  numberId: numberIdSchema,
});

export type BankAccountPayload = z.infer<typeof bankAccountPayloadSchema>;

export const bankAccountSchema = z
  .object({ ...recordShape, accountName: z.string(), bsb: z.string(), ...maskedNumberShape })
  .meta({ id: "BankAccount" });

export type BankAccount = z.infer<typeof bankAccountSchema>;

export const officeTaxFieldsSchema = z.object({ tfn: createFieldSchema(RULES.officeTfn) });

export const taxPayloadSchema = z.object({
  tfn: createFieldSchema(RULES.tfn).optional(),
  numberId: numberIdSchema,
});

export type TaxPayload = z.infer<typeof taxPayloadSchema>;

export const taxDetailsSchema = z
  .object({ ...recordShape, ...maskedNumberShape })
  .meta({ id: "TaxDetails" });

export type TaxDetails = z.infer<typeof taxDetailsSchema>;

export const superFundFieldsSchema = z.object({
  superUsi: createFieldSchema(RULES.superUsi),
  superMemberNo: createFieldSchema(RULES.superMemberNo),
});

export const superFundSchema = superFundFieldsSchema.extend(recordShape).meta({ id: "SuperFund" });

export type SuperFund = z.infer<typeof superFundSchema>;

export const personalDetailsSchema = z
  .object({
    contactDetails: contactDetailsSchema.optional(),
    bankAccount: bankAccountSchema
      .extend({ unacknowledgedChangeId: z.string().nullable() })
      .optional(),
    taxDetails: taxDetailsSchema.optional(),
    superFund: superFundSchema.optional(),
  })
  .meta({ id: "PersonalDetails" });

export const bankAccountChangeSchema = z
  .object({ id: z.string(), workerId: z.string() })
  .meta({ id: "BankAccountChange" });

export type BankAccountChange = z.infer<typeof bankAccountChangeSchema>;

export const workerHistoryQuerySchema = z.object({
  topic: z.enum(["details", "leaveBalances"]).default("details"),
  page: pageNumberSchema,
});

export type WorkerHistoryQuery = z.infer<typeof workerHistoryQuerySchema>;

export const workerHistorySchema = z
  .object({
    entries: z.array(
      z.object({
        id: z.number(),
        actor: z.enum(["worker", "office"]),
        action: z.string(),
        recordedAt: instantSchema,
        label: z.string(),
        value: z.string().describe("The masked value after the action."),
      }),
    ),
    ...pageInfoSchema.shape,
  })
  .meta({ id: "WorkerHistory" });

export type WorkerHistory = z.infer<typeof workerHistorySchema>;
