import { and, eq, getTableColumns, isNull, max, sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { defineStatement } from "../database/statements";
import { requireRow } from "../http/errors";
import { hashToken } from "../http/tokens";
import { workers } from "../workers/tables";
import { type PhoneRow, phones } from "./tables";

const IS_ACTIVE = and(isNull(phones.revokedAt), eq(workers.isArchived, false));

const getActivePhoneStatement = defineStatement((database) =>
  database
    .select(getTableColumns(phones))
    .from(phones)
    .innerJoin(workers, eq(workers.id, phones.workerId))
    .where(and(IS_ACTIVE, eq(phones.secretHash, sql.placeholder("secretHash"))))
    .prepare(),
);

export function findActivePhone(database: Database, secret: string): PhoneRow | undefined {
  return getActivePhoneStatement(database).get({ secretHash: hashToken(secret) });
}

export function listActivePhones(database: Database): (PhoneRow & { workerName: string })[] {
  return database
    .select({ ...getTableColumns(phones), workerName: workers.displayName })
    .from(phones)
    .innerJoin(workers, eq(workers.id, phones.workerId))
    .where(IS_ACTIVE)
    .orderBy(workers.displayName, phones.pairedAt)
    .all();
}

/** Returns when any phone of each worker last synced, keyed by worker id. */
export function getLastSyncTimes(database: Database): Map<string, string | null> {
  const rows = database
    .select({ workerId: phones.workerId, lastSyncAt: max(phones.lastSyncAt) })
    .from(phones)
    .groupBy(phones.workerId)
    .all();
  return new Map(rows.map((row) => [row.workerId, row.lastSyncAt]));
}

export function recordPhoneSync(
  { database, getCurrentTime }: OfficeContext,
  phoneId: string,
): void {
  database.update(phones).set({ lastSyncAt: getCurrentTime() }).where(eq(phones.id, phoneId)).run();
}

export function revokePhone({ database, getCurrentTime }: OfficeContext, phoneId: string): void {
  const revokedPhone = database
    .update(phones)
    .set({ revokedAt: getCurrentTime() })
    .where(eq(phones.id, phoneId))
    .returning()
    .get();
  requireRow(revokedPhone, "phone");
}
