import type { OfficeClient } from "../api/officeClient";
import type { PushResponse, SyncResult } from "../api/types";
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

/** Stores `response`. `cursor` is the one that its request carried. */
async function storeResponse(
  replica: Replica,
  sentItems: OutboxItem[],
  cursor: number,
  { position, results, page }: PushResponse,
): Promise<void> {
  await replica.checkpoints.updateCheckpoint({ position, cursor });
  const pageChanges = page?.changes ?? [];
  const changes = [...results.flatMap((result) => result.change ?? []), ...pageChanges];
  // The office's records go first: a crash before the outbox changes only repeats the push.
  await replica.runWrite([...sentItems, ...pageChanges], async () => {
    await replica.saveConfirmed(changes);
    await applyResults(replica, sentItems, results);
  });
}

/**
 * Sends every outbox item that the office has not rejected, in order. The office applies each batch
 * while the phone stores the previous response. Returns the cursor that the stored records have
 * reached, which the caller stores.
 */
export async function pushOutbox(replica: Replica, client: OfficeClient): Promise<number> {
  const { outbox, checkpoints } = replica;
  let { position, cursor } = checkpoints.checkpoint.getValue();

  async function sendBatch(items: OutboxItem[]): Promise<PushResponse> {
    const syncItems = await Promise.all(items.map((item) => outbox.createSyncItem(item)));
    return client.pushItems(position, syncItems, cursor);
  }

  const pendingItems = outbox.listItems().filter((item) => item.rejection === null);
  let pendingWrite = Promise.resolve();
  for (const items of splitIntoBatches(pendingItems)) {
    const pendingResponse = sendBatch(items);
    // Both settle before either can throw, so that no write or request outlives this pass.
    await Promise.allSettled([pendingWrite, pendingResponse]);
    await pendingWrite;
    const response = await pendingResponse;
    pendingWrite = storeResponse(replica, items, cursor, response);
    position = response.position;
    cursor = response.page?.cursor ?? cursor;
  }
  await pendingWrite;
  return cursor;
}
