import type { LeaveType } from "@utebook/domain/leave";
import { getLocalDate } from "@utebook/domain/localDate";
import { eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { defineUpsert } from "../database/statements";
import { appendHistoryEntry, OFFICE_SOURCE } from "../history/service";
import type { EntityKey } from "../sync/entityDefinition";
import { publishState } from "../sync/recordVersions";
import { getWorker } from "../workers/service";
import type { BalanceChanges } from "./schemas";
import { type LeaveBalanceRow, leaveBalances } from "./tables";

export const LEAVE_BALANCES_ENTITY_KEY: EntityKey = { name: "leaveBalances", isShared: false };

interface BalanceKey {
  workerId: string;
  type: LeaveType;
}

const upsertBalance = defineUpsert(leaveBalances, [leaveBalances.workerId, leaveBalances.type]);

export function listBalances(database: Database, workerId: string): LeaveBalanceRow[] {
  return database.select().from(leaveBalances).where(eq(leaveBalances.workerId, workerId)).all();
}

export function findBalance(database: Database, key: BalanceKey): LeaveBalanceRow | undefined {
  return listBalances(database, key.workerId).find((balance) => balance.type === key.type);
}

function saveBalance(
  context: OfficeContext,
  balance: LeaveBalanceRow,
  action: "set" | "adjusted",
): void {
  const entity = LEAVE_BALANCES_ENTITY_KEY;
  const entityId = balance.workerId;
  upsertBalance(context.database, balance);
  publishState(context.database, { entity, entityId, ownerWorkerId: balance.workerId });
  appendHistoryEntry(context, {
    ...OFFICE_SOURCE,
    entity: entity.name,
    entityId,
    action,
    snapshot: balance,
  });
}

/** Sets every given balance, or none of them. */
export function setBalances(context: OfficeContext, { asOf, balances }: BalanceChanges): void {
  runInTransaction(context.database, () => {
    for (const { workerId, type, centihours } of balances) {
      const worker = getWorker(context.database, workerId);
      saveBalance(context, { workerId: worker.id, type, centihours, asOf }, "set");
    }
  });
}

/** Adds `deltaCentihours` to a balance. A balance that the owner never set stays unset. */
export function adjustBalance(
  context: OfficeContext,
  key: BalanceKey,
  deltaCentihours: number,
): void {
  const balance = findBalance(context.database, key);
  if (balance) {
    const centihours = balance.centihours + deltaCentihours;
    const asOf = getLocalDate(new Date(context.getCurrentTime()));
    saveBalance(context, { ...balance, centihours, asOf }, "adjusted");
  }
}
