import { z } from "zod";

import type { ApiSchemas } from "../api/types";
import type { EntityDefinition, LocalRecord } from "../sync/entityDefinition";

export type Shift = ApiSchemas["Shift"];
export type LocalShift = LocalRecord<Shift>;

export const shiftEntity: EntityDefinition<Shift> = {
  name: "shift",
  schema: z.object({
    id: z.string(),
    workerId: z.string(),
    jobId: z.string(),
    workDate: z.string(),
    startAt: z.string(),
    endAt: z.string().nullable(),
    breaks: z.array(z.object({ startAt: z.string(), endAt: z.string().nullable() })),
    note: z.string(),
    state: z.enum(["running", "onBreak", "completed"]),
    locked: z.boolean(),
    officeChange: z.object({ action: z.enum(["added", "edited"]), reason: z.string() }).optional(),
  }),
};
