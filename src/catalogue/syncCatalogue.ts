import type { OfficeClient } from "../api/officeClient";
import type { CatalogueStore } from "./catalogueStore";

/** One pass of the catalogue loop. It sends no request when the phone already has `officeRevision`. */
export async function syncCatalogue(
  store: CatalogueStore,
  client: Pick<OfficeClient, "pullCatalogue">,
  officeRevision: string | null,
): Promise<void> {
  const { since, target } = store.cursor.getValue();
  let isComplete = since === officeRevision && target === officeRevision;
  while (!isComplete) {
    isComplete = await pullPage(store, client);
  }
}

/** Stores the page at the cursor. Returns true after the last page. */
async function pullPage(
  store: CatalogueStore,
  client: Pick<OfficeClient, "pullCatalogue">,
): Promise<boolean> {
  const cursor = store.cursor.getValue();
  const page = await client.pullCatalogue(cursor);
  const since = page.isSnapshot ? null : cursor.since;
  const target = page.revision;

  if (target !== cursor.target) {
    // The target is stored before its shards, so that a restored office can tell that it lacks them.
    await store.saveCursor({ since, target, shardIndex: 0 });
    if (cursor.shardIndex > 0) {
      return false;
    }
  }

  await store.savePage(page);
  const { nextShardIndex } = page;
  await store.saveCursor(
    nextShardIndex === null
      ? { since: target, target, shardIndex: 0 }
      : { since, target, shardIndex: nextShardIndex },
  );
  return nextShardIndex === null;
}
