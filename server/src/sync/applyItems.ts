import { includesLastChange, mergeChangeIds } from "@utebook/domain/changeIds";
import Sqlite from "better-sqlite3";

import { runInTransaction } from "../database/database";
import { getRecordChange, type RecordChange, type SyncScope } from "./changes";
import { type EntityWriter, RejectionError } from "./entityDefinition";
import { findVersion, saveVersion } from "./recordVersions";
import type { Rejection, SyncItem } from "./schemas";

interface SyncResult {
  status: "accepted" | "rejected" | "locked";
  rejection: Rejection | null;
  change: RecordChange | null;
}

const UNSUPPORTED: Rejection = {
  reason: "unsupported",
  message: "The office computer can’t take this change. It may need a newer Utebook Office.",
};
const FORBIDDEN: Rejection = {
  reason: "forbidden",
  message: "Only the person who added this, or the office, can change it.",
};
const CONFLICT: Rejection = {
  reason: "conflict",
  message: "This was also changed at the office.",
};

function writeRecord(
  scope: SyncScope,
  writer: EntityWriter<unknown, unknown>,
  item: SyncItem,
): void {
  const target = { entityId: item.entityId, workerId: scope.workerId };
  if (item.op === "delete") {
    if (!writer.deleteRecord) {
      throw new RejectionError(UNSUPPORTED.reason, UNSUPPORTED.message);
    }
    writer.deleteRecord(scope.context, target);
    return;
  }
  const payload = writer.payloadSchema.safeParse(item.payload);
  if (!payload.success) {
    const details = payload.error.issues[0]?.message ?? "";
    throw new RejectionError("invalid", `The office couldn’t accept this. ${details}`);
  }
  writer.saveRecord(scope.context, target, payload.data);
}

/** Rethrows a storage failure, which a retry can fix. Any other error would recur on every push. */
function toRejection({ context }: SyncScope, error: unknown): Rejection {
  if (error instanceof RejectionError) {
    return { reason: error.reason, message: error.message };
  }
  if (error instanceof Sqlite.SqliteError && !error.code.startsWith("SQLITE_CONSTRAINT")) {
    throw error;
  }
  context.logger.error(error);
  return UNSUPPORTED;
}

function applyItem(scope: SyncScope, item: SyncItem): SyncResult {
  const { database } = scope.context;
  const entity = scope.entities.get(item.entity);
  const writer = entity?.writer;
  if (!writer) {
    return { status: "rejected", rejection: UNSUPPORTED, change: null };
  }

  const version = findVersion(database, entity, item.entityId);
  const change = version ? getRecordChange(scope, version) : null;
  const officeChangeIds = version?.changeIds ?? [];
  const isPlaceholder =
    officeChangeIds.length === 0 && change?.record && writer.isPlaceholder?.(change.record);
  if (change && !change.isWritable && !isPlaceholder) {
    return { status: "rejected", rejection: FORBIDDEN, change: entity.isShared ? change : null };
  }

  if (version && includesLastChange(officeChangeIds, item.changeIds)) {
    return { status: "accepted", rejection: null, change };
  }
  const lockMessage = change?.record ? writer.getLockMessage(change.record) : null;
  if (lockMessage !== null) {
    return { status: "locked", rejection: { reason: "locked", message: lockMessage }, change };
  }
  if (!includesLastChange(item.changeIds, officeChangeIds)) {
    return { status: "rejected", rejection: CONFLICT, change };
  }

  try {
    runInTransaction(database, () => writeRecord(scope, writer, item));
  } catch (error) {
    return { status: "rejected", rejection: toRejection(scope, error), change };
  }
  const savedVersion = saveVersion(
    database,
    { entity, entityId: item.entityId, ownerWorkerId: scope.workerId },
    mergeChangeIds(officeChangeIds, item.changeIds),
  );
  return { status: "accepted", rejection: null, change: getRecordChange(scope, savedVersion) };
}

/** Applies `items` in order, in one transaction, and returns one result per item. */
export function applyItems(scope: SyncScope, items: SyncItem[]): SyncResult[] {
  return runInTransaction(scope.context.database, () =>
    items.map((item) => applyItem(scope, item)),
  );
}
