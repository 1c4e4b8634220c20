import type { SuperFundFields } from "@utebook/domain/personalDetails";

import { defineFind, defineUpsert } from "../database/statements";
import type { DetailGroup } from "./detailGroup";
import { type SuperFund, superFundFieldsSchema, superFundSchema } from "./schemas";
import { superFunds } from "./tables";

const upsertSuperFund = defineUpsert(superFunds, [superFunds.id]);

export const superFundGroup: DetailGroup<SuperFund, SuperFundFields> = {
  name: "superFund",
  recordSchema: superFundSchema,
  payloadSchema: superFundFieldsSchema,
  findRow: defineFind(superFunds, [superFunds.id]),
  saveRow: ({ database, getCurrentTime }, workerId, fields) =>
    upsertSuperFund(database, { ...fields, id: workerId, updatedAt: getCurrentTime() }),
};
