import { z } from "zod";

import type { ApiSchemas } from "../api/types";
import type { EntityDefinition } from "../sync/entityDefinition";

export type ContactDetails = ApiSchemas["ContactDetails"];
export type BankAccount = ApiSchemas["BankAccount"] & { accountNumber?: string };
export type TaxDetails = ApiSchemas["TaxDetails"] & { tfn?: string };
export type SuperFund = ApiSchemas["SuperFund"];

// Each group of details is one record, whose id is the worker's id.
const recordShape = { id: z.string(), updatedAt: z.string() };
const maskedNumberShape = { numberId: z.string(), lastDigits: z.string() };

export const contactDetailsEntity: EntityDefinition<ContactDetails> = {
  name: "contactDetails",
  schema: z.object({
    ...recordShape,
    phone: z.string(),
    addressLine1: z.string(),
    addressLine2: z.string(),
    suburb: z.string(),
    state: z.string(),
    postcode: z.string(),
  }),
};

export const bankAccountEntity: EntityDefinition<BankAccount> = {
  name: "bankAccount",
  schema: z.object({
    ...recordShape,
    ...maskedNumberShape,
    accountName: z.string(),
    bsb: z.string(),
    accountNumber: z.string().optional(),
  }),
  secureFields: ["accountNumber"],
};

export const taxDetailsEntity: EntityDefinition<TaxDetails> = {
  name: "taxDetails",
  schema: z.object({ ...recordShape, ...maskedNumberShape, tfn: z.string().optional() }),
  secureFields: ["tfn"],
};

export const superFundEntity: EntityDefinition<SuperFund> = {
  name: "superFund",
  schema: z.object({ ...recordShape, superUsi: z.string(), superMemberNo: z.string() }),
};

export const PROFILE_ENTITIES: EntityDefinition[] = [
  contactDetailsEntity,
  bankAccountEntity,
  taxDetailsEntity,
  superFundEntity,
];
