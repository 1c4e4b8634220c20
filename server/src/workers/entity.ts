import { eq } from "drizzle-orm";

import type { EntityDefinition } from "../sync/entityDefinition";
import { type Worker, workerSchema } from "./schemas";
import { workers } from "./tables";

export const workerEntity: EntityDefinition<Worker> = {
  name: "worker",
  isShared: false,
  recordSchema: workerSchema,
  findRecord: ({ database }, workerId) =>
    database.select().from(workers).where(eq(workers.id, workerId)).get(),
};
