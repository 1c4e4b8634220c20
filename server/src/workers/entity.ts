import type { EntityDefinition } from "../sync/entityDefinition";
import { type Worker, workerSchema } from "./schemas";
import { findWorker, WORKER_ENTITY_KEY } from "./service";

export const workerEntity: EntityDefinition<Worker> = {
  ...WORKER_ENTITY_KEY,
  recordSchema: workerSchema,
  findRecord: ({ database }, workerId) => findWorker(database, workerId),
};
