import { z } from "zod";

import type { ApiSchemas } from "../api/types";
import type { EntityDefinition } from "../sync/entityDefinition";

export type Photo = ApiSchemas["Photo"];

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export const photoEntity: EntityDefinition<Photo> = {
  name: "photo",
  schema: z.object({ id: z.string(), takenAt: z.string(), uploadedAt: z.string().nullable() }),
  attachments: {
    getUploadTime: (photo) => photo.uploadedAt,
    createRequest: (photo) => ({
      method: "PUT",
      path: `/photos/${photo.id}`,
      fields: {},
      files: [{ fileName: getPhotoFileName(photo.id), mimeType: "image/jpeg" }],
    }),
  },
};
