import { randomUUID } from "node:crypto";

import { eq, sql } from "drizzle-orm";

import { type Database, runInTransaction } from "../database/database";
import { defineUpsert } from "../database/statements";
import { requireRow } from "../http/errors";
import { publishState } from "../sync/recordVersions";
import { workerEntity } from "./entity";
import type { WorkerFields } from "./schemas";
import { type WorkerRow, workers } from "./tables";

const upsertWorker = defineUpsert(workers, [workers.id]);

function saveWorker(database: Database, worker: WorkerRow): WorkerRow {
  runInTransaction(database, () => {
    upsertWorker(database, worker);
    publishState(database, { entity: workerEntity, entityId: worker.id, ownerWorkerId: worker.id });
  });
  return worker;
}

export function listWorkers(database: Database): WorkerRow[] {
  return database
    .select()
    .from(workers)
    .orderBy(sql`${workers.displayName} collate nocase`)
    .all();
}

export function getWorker(database: Database, workerId: string): WorkerRow {
  return requireRow(
    database.select().from(workers).where(eq(workers.id, workerId)).get(),
    "worker",
  );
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
