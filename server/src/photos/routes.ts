import { MAX_IMAGE_BYTES } from "@utebook/domain/limits";
import { eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { runInTransaction } from "../database/database";
import { type ReceivedFile, receiveUpload } from "../files/receiveUpload";
import { requireJpeg } from "../files/requireJpeg";
import { sendStoredFile, storeFile } from "../files/storedFiles";
import type { OfficeApp } from "../http/configureApp";
import { createFieldError, requireRow } from "../http/errors";
import { idParamsSchema, noContentSchema } from "../http/schemas";
import { getAuthenticatedPhone } from "../phones/authentication";
import { publishState } from "../sync/recordVersions";
import { photoEntity } from "./entity";
import { findPhoto, getPhotoFileName } from "./store";
import { type PhotoRow, photos } from "./tables";

const UPLOAD_LIMITS = { maxFileCount: 1, maxFileBytes: MAX_IMAGE_BYTES };

async function storePhoto(
  context: OfficeContext,
  photo: PhotoRow,
  file: ReceivedFile | undefined,
): Promise<void> {
  const { config, database } = context;
  if (!file) {
    throw createFieldError("file", "The photo is missing.");
  }
  if (photo.uploadedAt !== null) {
    return;
  }
  await requireJpeg(file);
  await storeFile(config, file.temporaryPath, getPhotoFileName(photo.id));
  runInTransaction(database, () => {
    database
      .update(photos)
      .set({ uploadedAt: context.getCurrentTime() })
      .where(eq(photos.id, photo.id))
      .run();
    publishState(database, {
      entity: photoEntity,
      entityId: photo.id,
      ownerWorkerId: photo.workerId,
    });
  });
}

export function registerPhotoUploadRoute(app: OfficeApp, context: OfficeContext): void {
  app.put(
    "/photos/:id",
    {
      schema: {
        description: "Takes one JPEG as multipart, for a photo record that has already synced.",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await receiveUpload(context.config, request, UPLOAD_LIMITS, async ({ files }) => {
        const photo = findPhoto(context.database, request.params.id);
        const isOwnPhoto = photo?.workerId === getAuthenticatedPhone(request).workerId;
        await storePhoto(context, requireRow(isOwnPhoto ? photo : undefined, "photo"), files[0]);
      });
      return reply.code(204).send();
    },
  );
}

export function registerPhotoDownloadRoute(app: OfficeApp, { config }: OfficeContext): void {
  app.get(
    "/photos/:id",
    { schema: { description: "Returns the JPEG.", params: idParamsSchema } },
    (request, reply) => sendStoredFile(config, reply, getPhotoFileName(request.params.id)),
  );
}
