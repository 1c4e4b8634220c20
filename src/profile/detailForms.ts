import {
  type FieldRule,
  NEW_BSB_MESSAGE,
  PERSONAL_DETAIL_RULES as RULES,
} from "@utebook/domain/personalDetailRules";
import type { BankAccountFields } from "@utebook/domain/personalDetails";
import { z } from "zod";

import type { LocalRecord } from "../sync/entityDefinition";

function createFieldSchema(rule: FieldRule, isEmptyAllowed = false): z.ZodString {
  return z
    .string()
    .overwrite(rule.normalizeText)
    .refine((value) => (isEmptyAllowed && value === "") || rule.isValid(value), rule.message);
}

/** Returns `record` unless the office has reported that it lacks the number behind the mask. */
export function findRecordWithNumber<TRecord extends LocalRecord>(
  record: TRecord | undefined,
): TRecord | undefined {
  return record?.rejection?.reason === "numberRequired" ? undefined : record;
}

export const contactSchema = z.object({
  phone: createFieldSchema(RULES.phone),
  addressLine1: createFieldSchema(RULES.addressLine),
  addressLine2: createFieldSchema(RULES.addressLine),
  suburb: createFieldSchema(RULES.addressLine),
  state: createFieldSchema(RULES.state),
  postcode: createFieldSchema(RULES.postcode),
});

/** An empty account number keeps the saved one, but only with `savedBsb`. */
export function createBankAccountSchema(
  savedBsb: string | undefined,
): z.ZodType<BankAccountFields, BankAccountFields> {
  const hasSavedNumber = savedBsb !== undefined;
  return z
    .object({
      accountName: createFieldSchema(RULES.accountName),
      bsb: createFieldSchema(RULES.bsb),
      accountNumber: createFieldSchema(RULES.accountNumber, hasSavedNumber),
    })
    .refine(({ bsb, accountNumber }) => accountNumber !== "" || bsb === savedBsb, {
      path: ["accountNumber"],
      message: NEW_BSB_MESSAGE,
    });
}

/** An empty TFN keeps the saved one. */
export function createTaxSchema(hasSavedNumber: boolean): z.ZodObject<{ tfn: z.ZodString }> {
  return z.object({ tfn: createFieldSchema(RULES.tfn, hasSavedNumber) });
}

export const superFundSchema = z.object({
  superUsi: createFieldSchema(RULES.superUsi),
  superMemberNo: createFieldSchema(RULES.superMemberNo),
});
