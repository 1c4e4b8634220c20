import { eq, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineStatement } from "../database/statements";
import { type PhotoRow, photos } from "./tables";

const getPhotoStatement = defineStatement((database) =>
  database
    .select()
    .from(photos)
    .where(eq(photos.id, sql.placeholder("photoId")))
    .prepare(),
);

export function findPhoto(database: Database, photoId: string): PhotoRow | undefined {
  return getPhotoStatement(database).get({ photoId });
}

export function getPhotoFileName(photoId: string): string {
  return `photo-${photoId}.jpg`;
}

/** Returns where the console loads a photo, or null while its file has not arrived. */
export function getPhotoUrl(database: Database, photoId: string | null): string | null {
  return photoId !== null && findPhoto(database, photoId)?.uploadedAt
    ? `/api/photos/${photoId}`
    : null;
}
