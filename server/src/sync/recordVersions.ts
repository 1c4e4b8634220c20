import { randomUUID } from "node:crypto";

import { max } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineFind, defineStatement, defineUpsert } from "../database/statements";
import type { EntityKey } from "./entityDefinition";
import { type RecordVersion, recordVersions } from "./tables";

export interface RecordReference {
  entity: EntityKey;
  entityId: string;
  ownerWorkerId: string | null;
}

const KEY_COLUMNS = [recordVersions.entity, recordVersions.entityId];

const upsertVersion = defineUpsert(recordVersions, KEY_COLUMNS);
const findVersionRow = defineFind(recordVersions, KEY_COLUMNS);

const getLastSequenceStatement = defineStatement((database) => {
  const query = database.select({ sequence: max(recordVersions.sequence) }).from(recordVersions);
  return database.$client.prepare<[], number | null>(query.toSQL().sql).pluck();
});

export function getLastSequence(database: Database): number {
  return getLastSequenceStatement(database).get() ?? 0;
}

export function findVersion(
  database: Database,
  entity: EntityKey,
  entityId: string,
): RecordVersion | undefined {
  return findVersionRow(database, entity.name, entityId);
}

/** Stores `changeIds` under the next sequence number, which puts the record in the next pull. */
export function saveVersion(
  database: Database,
  { entity, entityId, ownerWorkerId }: RecordReference,
  changeIds: string[],
): RecordVersion {
  const version: RecordVersion = {
    entity: entity.name,
    entityId,
    changeIds,
    sequence: getLastSequence(database) + 1,
    ownerWorkerId,
    isShared: entity.isShared,
  };
  upsertVersion(database, version);
  return version;
}

function getChangeIds(database: Database, { entity, entityId }: RecordReference): string[] {
  return findVersion(database, entity, entityId)?.changeIds ?? [];
}

/**
 * Publishes an office edit or delete: a phone's concurrent edit is then rejected as a conflict.
 * Call it in the transaction that changes the record.
 */
export function publishEdit(database: Database, reference: RecordReference): void {
  saveVersion(database, reference, [...getChangeIds(database, reference), randomUUID()]);
}

/** Publishes a change that cannot conflict with a phone's edit, such as a lock. */
export function publishState(database: Database, reference: RecordReference): void {
  saveVersion(database, reference, getChangeIds(database, reference));
}
