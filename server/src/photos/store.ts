import type { Database } from "../database/database";
import { defineFind } from "../database/statements";
import { photos } from "./tables";

export const findPhoto = defineFind(photos, [photos.id]);

export function getPhotoFileName(photoId: string): string {
  return `photo-${photoId}.jpg`;
}

/** Returns the console URL of a photo, or null until its file is uploaded. */
export function getPhotoUrl(database: Database, photoId: string | null): string | null {
  return photoId !== null && findPhoto(database, photoId)?.uploadedAt
    ? `/api/photos/${photoId}`
    : null;
}
