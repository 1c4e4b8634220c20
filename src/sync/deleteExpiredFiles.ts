import moment from "moment";

import type { AttachmentFiles } from "./attachmentFiles";
import type { EntityDefinition } from "./entityDefinition";
import type { Replica } from "./replica";

const RETENTION_DAY_COUNT = 90;

/** Returns the earlier of `now` and the latest upload time, which is from the office's clock. */
function getConfirmedTime(replica: Replica, entities: EntityDefinition[], now: string): string {
  const uploadTimes = entities.flatMap(({ name, attachments }) =>
    [...replica.getView(name).getValue().values()].flatMap(
      (record) => attachments?.getUploadTime(record) ?? [],
    ),
  );
  const lastUploadTime = uploadTimes.sort().at(-1) ?? now;
  return lastUploadTime < now ? lastUploadTime : now;
}

/**
 * Deletes the files of deleted records, and those that the office has had for 90 days by both
 * clocks. A restored office may ask for a file again, so one fast clock must not delete it early.
 */
export function deleteExpiredFiles(
  replica: Replica,
  files: AttachmentFiles,
  allEntities: EntityDefinition[],
  now: string,
): Promise<void> {
  const entities = allEntities.filter((entity) => entity.attachments);
  const confirmedTime = getConfirmedTime(replica, entities, now);
  const expiryTime = moment(confirmedTime).subtract(RETENTION_DAY_COUNT, "days").toISOString();
  return files.deleteFiles((entityId) =>
    entities.some(({ name, attachments }) => {
      const reference = { entity: name, entityId };
      const confirmed = replica.findConfirmed(reference);
      if (!confirmed || replica.outbox.findItem(reference)) {
        return false;
      }
      return (
        !confirmed.record || (attachments?.getUploadTime(confirmed.record) ?? now) < expiryTime
      );
    }),
  );
}
