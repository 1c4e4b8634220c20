import { MAX_SYNC_ITEM_COUNT } from "@utebook/domain/limits";
import { z } from "zod";

import type { RecordChange } from "./changes";
import type { EntityDefinition } from "./entityDefinition";
import { positionSchema } from "./position";

const syncItemSchema = z
  .object({
    entity: z.string(),
    entityId: z.uuid(),
    op: z.enum(["upsert", "delete"]),
    changeIds: z.array(z.uuid()),
    payload: z.unknown().describe("The whole record for an upsert. It is validated per item."),
  })
  .meta({ id: "SyncItem" });

export type SyncItem = z.infer<typeof syncItemSchema>;

export const pushRequestSchema = z.object({
  position: positionSchema.optional(),
  cursor: z.int().min(0).optional().describe("Asks for `page` in the response."),
  items: z
    .array(syncItemSchema)
    .max(MAX_SYNC_ITEM_COUNT, `A sync holds at most ${MAX_SYNC_ITEM_COUNT} items.`),
});

export const pullQuerySchema = z.object({
  position: positionSchema.optional(),
  cursor: z.coerce.number().int().min(0).default(0),
});

export const rejectionSchema = z
  .object({ reason: z.string(), message: z.string().describe("Text for the worker.") })
  .meta({ id: "Rejection" });

export type Rejection = z.infer<typeof rejectionSchema>;

/** Returns a union, discriminated by `entity`, of a change to each registered entity. */
export function createRecordChangeSchema(
  entities: EntityDefinition[],
): z.ZodType<Omit<RecordChange, "sequence">> {
  const [firstSchema, ...otherSchemas] = entities.map((entity) =>
    z.object({
      entity: z.literal(entity.name),
      entityId: z.string(),
      changeIds: z.array(z.string()),
      isWritable: z.boolean().describe("True when the record is this worker’s to send."),
      record: entity.recordSchema.nullable(),
    }),
  );
  if (!firstSchema) {
    throw new RangeError("entities must not be empty");
  }
  return z
    .discriminatedUnion("entity", [firstSchema, ...otherSchemas])
    .meta({ id: "RecordChange" });
}
