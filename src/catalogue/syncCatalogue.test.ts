import { getBarcodeShardIndex } from "@utebook/domain/catalogueShards";
import { describe, expect, it, vi } from "vitest";

import { createMemoryStorage } from "../../dev/standIns/persistence";
import { CatalogueStore } from "./catalogueStore";
import { syncCatalogue } from "./syncCatalogue";

const VALVE_LINE = "1\tV1\tValve\tCODE\teach\t1450\t1\n";

function createPage({ lines = VALVE_LINE, ...overrides } = {}) {
  const shards = [{ index: getBarcodeShardIndex("CODE"), lines }];
  return { revision: "r1", isSnapshot: true, shards, nextShardIndex: null, ...overrides };
}

/** Answers with each page in turn, then fails as an unreachable office does. */
function createClient(...pages) {
  return {
    pullCatalogue: vi.fn(async () => pages.shift() ?? Promise.reject(new Error("Offline"))),
  };
}

async function openSyncedStore() {
  const store = await CatalogueStore.open(createMemoryStorage());
  await syncCatalogue(store, createClient(createPage()), "r1");
  return store;
}

describe("syncCatalogue", () => {
  it("resumes an interrupted pull after a restart", async () => {
    const storage = createMemoryStorage();
    const failingClient = createClient(createPage({ nextShardIndex: 30 }));
    await expect(
      syncCatalogue(await CatalogueStore.open(storage), failingClient, "r1"),
    ).rejects.toThrow("Offline");
    const client = createClient(createPage());

    await syncCatalogue(await CatalogueStore.open(storage), client, "r1");

    expect(client.pullCatalogue.mock.calls).toEqual([
      [{ since: null, target: "r1", shardIndex: 30 }],
    ]);
  });

  it("returns to the first shard when the revision changes during a pull", async () => {
    const store = await openSyncedStore();
    const client = createClient(
      createPage({ revision: "r2", isSnapshot: false, nextShardIndex: 30 }),
      createPage({ revision: "r3", isSnapshot: false }),
      createPage({ revision: "r3", isSnapshot: false }),
    );

    await syncCatalogue(store, client, "r2");

    expect(client.pullCatalogue).toHaveBeenLastCalledWith({
      since: "r1",
      target: "r3",
      shardIndex: 0,
    });
  });

  it("drops part of a revision that the office lost in a restore", async () => {
    const store = await openSyncedStore();
    const lines = VALVE_LINE.replace("1450", "9999");
    const lostPage = createPage({ revision: "r2", isSnapshot: false, lines, nextShardIndex: 30 });
    await expect(syncCatalogue(store, createClient(lostPage), "r2")).rejects.toThrow("Offline");

    await syncCatalogue(store, createClient(createPage({ shards: [] }), createPage()), "r1");

    expect(await store.findItems("CODE")).toMatchObject([{ unitPriceCents: 1450 }]);
  });

  it("empties the catalogue when the restored office has none", async () => {
    const store = await openSyncedStore();

    await syncCatalogue(store, createClient(createPage({ revision: null, lines: "" })), null);

    expect(await store.findItems("CODE")).toEqual([]);
  });
});
