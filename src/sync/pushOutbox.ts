import type { OfficeClient } from "../api/officeClient";
import type { SyncResult } from "../api/types";
import { splitIntoBatches } from "./batches";
import type { OutboxItem } from "./outbox";
import type { Replica } from "./replica";

async function applyResults(
  replica: Replica,
  sentItems: OutboxItem[],
  results: SyncResult[],
): Promise<void> {
  const acceptedItems: OutboxItem[] = [];
  const rejectedItems: OutboxItem[] = [];
  for (const [index, { status, rejection }] of results.entries()) {
    const item = sentItems[index];
    // An item that the worker replaced while it was in flight stays queued.
    if (!item || replica.outbox.findItem(item) !== item) {
      continue;
    }
    if (status === "accepted") {
      acceptedItems.push(item);
    } else {
      rejectedItems.push({ ...item, rejection });
    }
  }
  await replica.outbox.saveItems(rejectedItems);
  await replica.outbox.removeItems(acceptedItems);
}

/**
 * Sends every outbox item that the office has not rejected, in order. Returns the cursor that the
 * stored records have reached, which the caller stores.
 */
export async function pushOutbox(replica: Replica, client: OfficeClient): Promise<number> {
  const { checkpoints } = replica;
  let { position, cursor } = checkpoints.checkpoint.getValue();
  const pendingItems = replica.outbox.listItems().filter((item) => item.rejection === null);
  for (const items of splitIntoBatches(pendingItems)) {
    const syncItems = await Promise.all(items.map((item) => replica.outbox.createSyncItem(item)));
    const response = await client.pushItems(position, syncItems, cursor);
    const { results, page } = response;
    position = response.position;
    await checkpoints.updateCheckpoint({ position, cursor });
    const changes = [...results.flatMap((result) => result.change ?? []), ...(page?.changes ?? [])];
    // The office's records go first: a crash before the outbox changes only repeats the push.
    await replica.runWrite([...items, ...(page?.changes ?? [])], async () => {
      await replica.saveConfirmed(changes);
      await applyResults(replica, items, results);
    });
    cursor = page?.cursor ?? cursor;
  }
  return cursor;
}
