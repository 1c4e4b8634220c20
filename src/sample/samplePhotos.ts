import type { RecordChange } from "../api/types";
import { photoEntity } from "../entities/photo";
import { createSampleChange, type SamplePull } from "./sampleSource";

/** Reports every photo as received. */
export function pullSamplePhotos({ now, records }: SamplePull): RecordChange[] {
  return records
    .listRecords(photoEntity)
    .filter((photo) => photo.uploadedAt === null)
    .map((photo) => createSampleChange(photoEntity, { ...photo, uploadedAt: now.toISOString() }));
}
