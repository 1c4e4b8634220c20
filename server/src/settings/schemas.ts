import { isValidAbn } from "@utebook/domain/abn";
import { removeSeparators } from "@utebook/domain/bankAccount";
import { INVALID_MARKUP_MESSAGE, MAX_MARKUP_PERCENT } from "@utebook/domain/invoice";
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@utebook/domain/limits";
import { type FieldRule, PERSONAL_DETAIL_RULES } from "@utebook/domain/personalDetailRules";
import { z } from "zod";

import { createTextSchema } from "../http/schemas";
import { officeNamesSchema } from "../office/schemas";

const accountCodeSchema = createTextSchema(10).min(1, "Enter an account code.");

function createRangeSchema(minimum: number, maximum: number, message: string): z.ZodInt {
  return z.int(message).min(minimum, message).max(maximum, message);
}

/** Returns the schema of digits that may be empty, or typed with spaces and dashes. */
function createDigitsSchema({ isValid, message }: Omit<FieldRule, "normalizeText">): z.ZodString {
  return z
    .string()
    .overwrite(removeSeparators)
    .refine((digits) => digits === "" || isValid(digits), message);
}

export const abnSchema = createDigitsSchema({
  isValid: isValidAbn,
  message: "That isn’t a valid ABN. Check its 11 digits.",
});

const chargeOutRateSchema = createRangeSchema(1, 1_000_000, "Enter a rate from $0.01 to $10,000.");

export const settingsSchema = z
  .object({
    ...officeNamesSchema.shape,
    abn: abnSchema,
    address: createTextSchema(MAX_DESCRIPTION_LENGTH),
    phone: createTextSchema(30),
    email: createTextSchema(MAX_NAME_LENGTH).refine(
      (email) => email === "" || z.regexes.email.test(email),
      "Enter an email address, like office@example.com.",
    ),
    accountName: createTextSchema(MAX_NAME_LENGTH),
    bsb: createDigitsSchema(PERSONAL_DETAIL_RULES.bsb),
    accountNumber: createDigitsSchema(PERSONAL_DETAIL_RULES.accountNumber),
    paymentTermsDays: createRangeSchema(0, 365, "Enter from 0 to 365 days."),
    invoiceFooter: createTextSchema(MAX_NOTE_LENGTH),
    nextInvoiceNumber: z.int("Enter a whole number.").min(1, "Enter a number from 1."),
    chargeOutRateCents: chargeOutRateSchema.nullable().describe("Per hour, ex GST."),
    markupBasisPoints: createRangeSchema(
      0,
      MAX_MARKUP_PERCENT * 100,
      INVALID_MARKUP_MESSAGE,
    ).describe("Hundredths of a percent."),
    xeroLabourAccountCode: accountCodeSchema,
    xeroMaterialsAccountCode: accountCodeSchema,
    xeroPurchasesAccountCode: accountCodeSchema,
  })
  .meta({ id: "Settings" });

export type Settings = z.infer<typeof settingsSchema>;

export const nextInvoiceNumberSchema = createRangeSchema(
  1,
  999_999_999,
  "Enter a number from 1 to 999999999.",
);

export const settingsChangesSchema = settingsSchema
  .extend({ nextInvoiceNumber: nextInvoiceNumberSchema })
  .partial();
