import { and, eq, gt, notInArray, or, sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { defineStatement } from "../database/statements";
import type { EntityDefinition } from "./entityDefinition";
import { getLastSequence } from "./recordVersions";
import { type RecordVersion, recordVersions } from "./tables";

/** What a sync request needs: the registered entities and the authenticated worker. */
export interface SyncScope {
  context: OfficeContext;
  entities: Map<string, EntityDefinition>;
  workerId: string;
}

export interface RecordChange {
  entity: string;
  entityId: string;
  changeIds: string[];
  isWritable: boolean;
  record: unknown;
  /** Not sent to phones. */
  sequence: number;
}

interface ChangePage {
  changes: RecordChange[];
  cursor: number;
  hasMore: boolean;
}

const PAGE_SIZE = 1_000;

const getPageStatement = defineStatement((database) =>
  database
    .select()
    .from(recordVersions)
    .where(
      and(
        gt(recordVersions.sequence, sql.placeholder("cursor")),
        notInArray(
          recordVersions.sequence,
          sql`(select value from json_each(${sql.placeholder("excludedSequences")}))`,
        ),
        or(
          eq(recordVersions.isShared, true),
          eq(recordVersions.ownerWorkerId, sql.placeholder("workerId")),
        ),
      ),
    )
    .orderBy(recordVersions.sequence)
    .limit(PAGE_SIZE)
    .prepare(),
);

export function getRecordChange(scope: SyncScope, version: RecordVersion): RecordChange {
  const entity = scope.entities.get(version.entity);
  if (!entity) {
    throw new Error(`version.entity must be a registered entity, received ${version.entity}`);
  }
  return {
    entity: version.entity,
    entityId: version.entityId,
    changeIds: version.changeIds,
    isWritable: entity.writer !== undefined && version.ownerWorkerId === scope.workerId,
    record: entity.findRecord(scope.context, version.entityId) ?? null,
    sequence: version.sequence,
  };
}

/** Returns the current state of the worker's records that changed after `cursor`. */
export function listChanges(
  scope: SyncScope,
  cursor: number,
  excludedChanges: RecordChange[] = [],
): ChangePage {
  const { database } = scope.context;
  const versions = getPageStatement(database).all({
    cursor,
    workerId: scope.workerId,
    excludedSequences: JSON.stringify(excludedChanges.map((change) => change.sequence)),
  });
  const pageEnd = versions[PAGE_SIZE - 1];
  return {
    changes: versions.map((version) => getRecordChange(scope, version)),
    cursor: pageEnd?.sequence ?? getLastSequence(database),
    hasMore: pageEnd !== undefined,
  };
}
