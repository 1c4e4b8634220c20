import { formatLeaveHours, LEAVE_TYPE_LABELS } from "@utebook/domain/leave";
import {
  describeBankAccount,
  describeContactDetails,
  describeSuperFund,
  DETAIL_GROUP_LABELS,
} from "@utebook/domain/personalDetails";
import { formatMaskedTfn } from "@utebook/domain/tfn";
import { and, desc, eq, inArray } from "drizzle-orm";

import type { Database } from "../database/database";
import { countRows, getPageInfo } from "../database/pagination";
import { historyEntries, type HistoryEntry } from "../history/tables";
import { LEAVE_BALANCES_ENTITY_KEY } from "../leave/balances";
import { leaveBalanceSchema } from "../leave/schemas";
import {
  bankAccountSchema,
  contactDetailsSchema,
  superFundSchema,
  taxDetailsSchema,
  type WorkerHistory,
  type WorkerHistoryQuery,
} from "./schemas";

const PAGE_SIZE = 10;

const TOPIC_ENTITY_NAMES = {
  details: Object.keys(DETAIL_GROUP_LABELS),
  leaveBalances: [LEAVE_BALANCES_ENTITY_KEY.name],
};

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
  { topic, page }: WorkerHistoryQuery,
): WorkerHistory {
  const condition = and(
    eq(historyEntries.entityId, workerId),
    inArray(historyEntries.entity, TOPIC_ENTITY_NAMES[topic]),
  );
  const totalCount = countRows(database, historyEntries, condition);
  const { offset, ...pageInfo } = getPageInfo(totalCount, page, PAGE_SIZE);
  const rows = database
    .select()
    .from(historyEntries)
    .where(condition)
    .orderBy(desc(historyEntries.id))
    .limit(PAGE_SIZE)
    .offset(offset)
    .all();
  return {
    entries: rows.map((row) => ({ ...row, ...describeSnapshot(row) })),
    ...pageInfo,
  };
}
