import type { DeviceServices } from "../device/services";
import { getPhotoFileName, photoEntity } from "../entities/photo";
import type { Session } from "../session/session";

/** Stores the JPEG at `uri`, queues it for the office and returns the id that records refer to. */
export async function savePhoto(
  { attachments, records }: Pick<Session, "attachments" | "records">,
  { clock, random }: Pick<DeviceServices, "clock" | "random">,
  uri: string,
): Promise<string> {
  const id = random.createUuid();
  await attachments.addFile(getPhotoFileName(id), uri);
  await records.saveRecord(photoEntity, { id, takenAt: clock.getCurrentTime(), uploadedAt: null });
  return id;
}
