import { eq } from "drizzle-orm";
import { z } from "zod";

import { requireLowerCaseId } from "../files/requireLowerCaseId";
import { instantSchema } from "../http/schemas";
import type { EntityDefinition } from "../sync/entityDefinition";
import { findPhoto } from "./store";
import { photos } from "./tables";

const photoSchema = z
  .object({ id: z.string(), takenAt: instantSchema, uploadedAt: instantSchema.nullable() })
  .meta({ id: "Photo" });

const payloadSchema = z.object({ takenAt: instantSchema });

export const photoEntity: EntityDefinition<
  z.infer<typeof photoSchema>,
  z.infer<typeof payloadSchema>
> = {
  name: "photo",
  isShared: false,
  recordSchema: photoSchema,
  findRecord: ({ database }, photoId) => findPhoto(database, photoId),
  writer: {
    payloadSchema,
    getLockMessage: () => null,
    saveRecord({ database }, { entityId, workerId }, { takenAt }) {
      requireLowerCaseId(entityId);
      database
        .insert(photos)
        .values({ id: entityId, workerId, takenAt })
        .onConflictDoNothing()
        .run();
    },
    deleteRecord({ database }, { entityId }) {
      database.delete(photos).where(eq(photos.id, entityId)).run();
    },
  },
};
