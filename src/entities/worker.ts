import { z } from "zod";

import type { ApiSchemas } from "../api/types";
import type { EntityDefinition } from "../sync/entityDefinition";

export type Worker = ApiSchemas["Worker"];

export const workerEntity: EntityDefinition<Worker> = {
  name: "worker",
  schema: z.object({
    id: z.string(),
    displayName: z.string(),
    payRateCents: z.number(),
    weekStartsOn: z.number(),
    isArchived: z.boolean(),
  }),
};
