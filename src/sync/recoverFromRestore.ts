import type { OfficeClient } from "../api/officeClient";
import type { RecordChange } from "../api/types";
import { splitIntoBatches } from "./batches";
import { getRecordKey } from "./entityDefinition";
import type { OutboxItem } from "./outbox";
import type { Replica } from "./replica";

type ResentItem = Omit<OutboxItem, "order" | "rejection">;

/** No office has this epoch, so every request that carries it is answered with `restored`. */
const UNKNOWN_POSITION = "00000000-0000-0000-0000-000000000000:0";

function listOwnRecords(replica: Replica): ResentItem[] {
  return replica
    .listConfirmed()
    .filter((confirmed) => confirmed.isWritable)
    .map(({ entity, entityId, changeIds, record }) => ({
      entity,
      entityId,
      changeIds,
      op: record ? "upsert" : "delete",
      payload: record,
    }));
}

/** Sends the worker's confirmed records again, and returns the office's position afterwards. */
async function resendOwnRecords(replica: Replica, client: OfficeClient): Promise<string | null> {
  let position: string | null = null;
  for (const items of splitIntoBatches(listOwnRecords(replica))) {
    const response = await client.pushItems(position, items);
    position = response.position;
    // A rejected record becomes an outbox item before the office's copy can replace it.
    await replica.runWrite(items, () =>
      replica.outbox.saveItems(
        items
          .map((item, index) => ({
            ...item,
            rejection: response.results[index]?.rejection ?? null,
          }))
          // A record without change ids is the office's placeholder or suggestion, not saved work.
          .filter((item) => item.changeIds.length > 0)
          .filter((item) => item.rejection !== null && !replica.outbox.findItem(item)),
      ),
    );
  }
  return position;
}

/**
 * Gives a restored office the work that its backup lacks, then takes its records afresh. The new
 * position is stored last, so an interruption at any step starts the recovery again.
 */
export async function recoverFromRestore(replica: Replica, client: OfficeClient): Promise<void> {
  // Restoring a newer backup would make the old position valid again, and end a partial recovery.
  await replica.checkpoints.updateCheckpoint({ position: UNKNOWN_POSITION });
  let position = await resendOwnRecords(replica, client);

  // Each record starts as a tombstone, which remains only if the office no longer knows it.
  const changes = new Map<string, RecordChange>();
  for (const { entity, entityId } of replica.listConfirmed()) {
    const tombstone = { entity, entityId, changeIds: [], isWritable: false, record: null };
    changes.set(getRecordKey(tombstone), tombstone);
  }
  let cursor = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await client.pullChanges(position, cursor);
    ({ position, cursor, hasMore } = page);
    for (const change of page.changes) {
      changes.set(getRecordKey(change), change);
    }
  }

  const allChanges = [...changes.values()];
  await replica.runWrite(allChanges, () => replica.saveConfirmed(allChanges));
  await replica.checkpoints.updateCheckpoint({ position, cursor, hasUnacknowledgedRestore: true });
}
