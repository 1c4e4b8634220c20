import type { OfficeClient } from "../api/officeClient";
import type { Replica } from "./replica";

/** Writes each page's position, then its records, then its cursor: a crash only repeats the page. */
export async function pullChanges(replica: Replica, client: OfficeClient): Promise<void> {
  const { checkpoints } = replica;
  let hasMore = true;
  while (hasMore) {
    const { position, cursor } = checkpoints.checkpoint.getValue();
    const page = await client.pullChanges(position, cursor);
    if (page.changes.length > 0) {
      await checkpoints.updateCheckpoint({ position: page.position });
      await replica.runWrite(page.changes, () => replica.saveConfirmed(page.changes));
    }
    await checkpoints.updateCheckpoint({ position: page.position, cursor: page.cursor });
    hasMore = page.hasMore;
  }
}
