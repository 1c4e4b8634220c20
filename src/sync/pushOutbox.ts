import type { OfficeClient } from "../api/officeClient";
import type { SyncResult } from "../api/types";
import { splitIntoBatches } from "./batches";
import type { OutboxItem } from "./outbox";
import type { Replica } from "./replica";

/** Writes the office's records first: a crash before the outbox changes only repeats the push. */
async function applyResults(
  replica: Replica,
  sentItems: OutboxItem[],
  results: SyncResult[],
): Promise<void> {
  await replica.saveConfirmed(results.flatMap((result) => result.change ?? []));
  const acceptedItems: OutboxItem[] = [];
  const refusedItems: OutboxItem[] = [];
  for (const [index, { status, rejection }] of results.entries()) {
    const item = sentItems[index];
    // An item that the worker replaced while it was in flight stays queued.
    if (!item || replica.outbox.findItem(item) !== item) {
      continue;
    }
    if (status === "accepted") {
      acceptedItems.push(item);
    } else {
      refusedItems.push({ ...item, rejection });
    }
  }
  await replica.outbox.saveItems(refusedItems);
  await replica.outbox.removeItems(acceptedItems);
}

/** Sends every outbox item that the office has not refused, in order. */
export async function pushOutbox(replica: Replica, client: OfficeClient): Promise<void> {
  const { checkpoints } = replica;
  const pendingItems = replica.outbox.listItems().filter((item) => item.rejection === null);
  for (const items of splitIntoBatches(pendingItems)) {
    const syncItems = await Promise.all(items.map((item) => replica.outbox.createSyncItem(item)));
    const response = await client.pushItems(checkpoints.checkpoint.getValue().position, syncItems);
    await checkpoints.updateCheckpoint({ position: response.position });
    await replica.runWrite(items, () => applyResults(replica, items, response.results));
  }
}
