import { formatLeaveHours, LEAVE_TYPE_LABELS } from "@utebook/domain/leave";
import {
  describeBankAccount,
  describeContactDetails,
  describeSuperFund,
  DETAIL_GROUP_LABELS,
} from "@utebook/domain/personalDetails";
import { formatMaskedTfn } from "@utebook/domain/tfn";
import { and, count, desc, eq, inArray } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "../database/database";
import { getPageInfo, pageInfoSchema, pageNumberSchema } from "../database/pagination";
import { historyEntries, type HistoryEntry } from "../history/tables";
import { instantSchema } from "../http/schemas";
import { LEAVE_BALANCES_ENTITY_KEY } from "../leave/balances";
import { leaveBalanceSchema } from "../leave/schemas";
import {
  bankAccountSchema,
  contactDetailsSchema,
  superFundSchema,
  taxDetailsSchema,
} from "./schemas";

const PAGE_SIZE = 10;

const TOPIC_ENTITY_NAMES = {
  details: Object.keys(DETAIL_GROUP_LABELS),
  leaveBalances: [LEAVE_BALANCES_ENTITY_KEY.name],
};

export const workerHistoryQuerySchema = z.object({
  topic: z.enum(["details", "leaveBalances"]).default("details"),
  page: pageNumberSchema,
});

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

function describeSnapshot({ entity, snapshot }: HistoryEntry): { label: string; value: string } {
  switch (entity) {
    case "contactDetails":
      return {
        label: DETAIL_GROUP_LABELS[entity],
        value: describeContactDetails(contactDetailsSchema.parse(snapshot)),
      };
    case "bankAccount":
      return {
        label: DETAIL_GROUP_LABELS[entity],
        value: describeBankAccount(bankAccountSchema.parse(snapshot)),
      };
    case "taxDetails":
      return {
        label: DETAIL_GROUP_LABELS[entity],
        value: formatMaskedTfn(taxDetailsSchema.parse(snapshot).lastDigits),
      };
    case "superFund":
      return {
        label: DETAIL_GROUP_LABELS[entity],
        value: describeSuperFund(superFundSchema.parse(snapshot)),
      };
    default: {
      const { type, centihours } = leaveBalanceSchema.parse(snapshot);
      return { label: LEAVE_TYPE_LABELS[type], value: formatLeaveHours(centihours) };
    }
  }
}

/** Returns one page of a worker's history, newest first. */
export function listWorkerHistory(
  database: Database,
  workerId: string,
  { topic, page }: z.infer<typeof workerHistoryQuerySchema>,
): z.infer<typeof workerHistorySchema> {
  const filter = and(
    eq(historyEntries.entityId, workerId),
    inArray(historyEntries.entity, TOPIC_ENTITY_NAMES[topic]),
  );
  const total = database.select({ rowCount: count() }).from(historyEntries).where(filter).get();
  const { offset, ...pageInfo } = getPageInfo(total?.rowCount ?? 0, page, PAGE_SIZE);
  const rows = database
    .select()
    .from(historyEntries)
    .where(filter)
    .orderBy(desc(historyEntries.id))
    .limit(PAGE_SIZE)
    .offset(offset)
    .all();
  return {
    entries: rows.map((row) => ({ ...row, ...describeSnapshot(row) })),
    ...pageInfo,
  };
}
