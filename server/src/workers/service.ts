import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";

import { type Database, runInTransaction } from "../database/database";
import { defineFind, defineStatement, defineUpsert } from "../database/statements";
import { requireRow } from "../http/errors";
import type { EntityKey } from "../sync/entityDefinition";
import { publishState } from "../sync/recordVersions";
import type { WorkerFields } from "./schemas";
import { type WorkerRow, workers } from "./tables";

export const WORKER_ENTITY_KEY: EntityKey = { name: "worker", isShared: false };

const upsertWorker = defineUpsert(workers, [workers.id]);

export const findWorker = defineFind(workers, [workers.id]);

const getWorkersStatement = defineStatement((database) =>
  database
    .select()
    .from(workers)
    .orderBy(sql`${workers.displayName} collate nocase`)
    .prepare(),
);

export function saveWorker(database: Database, worker: WorkerRow): WorkerRow {
  runInTransaction(database, () => {
    upsertWorker(database, worker);
    publishState(database, {
      entity: WORKER_ENTITY_KEY,
      entityId: worker.id,
      ownerWorkerId: worker.id,
    });
  });
  return worker;
}

export function listWorkers(database: Database): WorkerRow[] {
  return getWorkersStatement(database).all();
}

export function getWorker(database: Database, workerId: string): WorkerRow {
  return requireRow(findWorker(database, workerId), "worker");
}

export function createWorker(database: Database, fields: WorkerFields): WorkerRow {
  return saveWorker(database, { id: randomUUID(), isArchived: false, ...fields });
}

export function updateWorker(
  database: Database,
  workerId: string,
  changes: Partial<Omit<WorkerRow, "id">>,
): WorkerRow {
  return saveWorker(database, { ...getWorker(database, workerId), ...changes });
}
