import type { OfficeClient } from "../api/officeClient";
import type { Checkpoint } from "./checkpoint";
import type { Replica } from "./replica";

type SyncProgress = Pick<Checkpoint, "position" | "cursor">;

/**
 * Stores every change after `firstCursor`, and returns the progress for the caller to store. A page's
 * position is stored before its records and its cursor after them, so a crash only repeats the page.
 */
export async function pullChanges(
  replica: Replica,
  client: OfficeClient,
  firstCursor: number,
): Promise<SyncProgress> {
  const { checkpoints } = replica;
  let { position } = checkpoints.checkpoint.getValue();
  let cursor = firstCursor;
  let hasMore = true;
  while (hasMore) {
    const page = await client.pullChanges(position, cursor);
    if (page.changes.length > 0) {
      await checkpoints.updateCheckpoint({ position: page.position, cursor });
      await replica.runWrite(page.changes, () => replica.saveConfirmed(page.changes));
    }
    ({ position, cursor, hasMore } = page);
  }
  return { position, cursor };
}
