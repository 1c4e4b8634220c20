import { setImmediate as flushPromises } from "node:timers/promises";

import { MAX_SYNC_ITEM_COUNT } from "@utebook/domain/limits";
import { describe, expect, it, vi } from "vitest";

import { createShift } from "../../test/factories";
import { createTestServices } from "../../test/testServices";
import { shiftEntity } from "../entities/shift";
import { pushOutbox } from "./pushOutbox";
import { Replica } from "./replica";

const ITEM_COUNT = MAX_SYNC_ITEM_COUNT + 1;

function createItem() {
  const payload = createShift();
  const reference = { entity: "shift", entityId: payload.id };
  return { ...reference, op: "upsert", changeIds: ["saved"], payload, rejection: null };
}

/** Accepts every item, and advances the position and the cursor by one. */
async function acceptItems(_position, items, cursor) {
  return {
    position: `epoch:${cursor + 1}`,
    results: items.map(() => ({ status: "accepted", rejection: null, change: null })),
    page: { changes: [], cursor: cursor + 1, hasMore: false },
  };
}

async function queueTwoBatches() {
  const { services } = createTestServices();
  const replica = await Replica.open(services, [shiftEntity]);
  await replica.outbox.saveItems(Array.from({ length: ITEM_COUNT }, createItem));
  const client = { pushItems: vi.fn(acceptItems) };
  return { replica, client, multiSet: vi.spyOn(services.storage, "multiSet") };
}

describe("pushing two batches", () => {
  it("sends the second while it stores the first response", async () => {
    const { replica, client, multiSet } = await queueTwoBatches();
    multiSet.mockReturnValue(new Promise(() => {}));

    void pushOutbox(replica, client);
    await flushPromises();

    expect(client.pushItems).toHaveBeenCalledTimes(2);
  });

  it("sends the second with the position and cursor of the first response", async () => {
    const { replica, client } = await queueTwoBatches();

    await pushOutbox(replica, client);

    expect(client.pushItems).toHaveBeenLastCalledWith("epoch:1", [expect.anything()], 1);
  });

  it("finishes storing the first response when the second request fails", async () => {
    const { replica, client, multiSet } = await queueTwoBatches();
    multiSet.mockImplementation(() => flushPromises());
    client.pushItems.mockImplementationOnce(acceptItems).mockRejectedValue(new Error("Timeout"));

    await expect(pushOutbox(replica, client)).rejects.toThrow("Timeout");

    expect(replica.outbox.listItems()).toHaveLength(1);
  });

  it("keeps every item and the cursor when the first response cannot be stored", async () => {
    const { replica, client, multiSet } = await queueTwoBatches();
    multiSet.mockRejectedValueOnce(new Error("Disk full"));

    await expect(pushOutbox(replica, client)).rejects.toThrow("Disk full");

    expect(replica.outbox.listItems()).toHaveLength(ITEM_COUNT);
    expect(replica.checkpoints.checkpoint.getValue().cursor).toBe(0);
  });
});
