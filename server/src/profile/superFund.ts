import type { SuperFundFields } from "@utebook/domain/personalDetails";
import { eq } from "drizzle-orm";

import { defineUpsert } from "../database/statements";
import type { DetailGroup } from "./detailGroup";
import { type SuperFund, superFundFieldsSchema, superFundSchema } from "./schemas";
import { superFunds } from "./tables";

const upsertSuperFund = defineUpsert(superFunds, [superFunds.id]);

export const superFundGroup: DetailGroup<SuperFund, SuperFundFields> = {
  name: "superFund",
  recordSchema: superFundSchema,
  payloadSchema: superFundFieldsSchema,
  findRow: (database, workerId) =>
    database.select().from(superFunds).where(eq(superFunds.id, workerId)).get(),
  saveRow: ({ database, getCurrentTime }, workerId, fields) =>
    upsertSuperFund(database, { ...fields, id: workerId, updatedAt: getCurrentTime() }),
};
