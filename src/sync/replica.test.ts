import { describe, expect, it, vi } from "vitest";

import { createShift } from "../../test/factories";
import { startPairedPhone } from "../../test/pairedPhone";
import { jobEntity } from "../entities/job";
import { shiftEntity } from "../entities/shift";

async function listStoredEntries({ services: { storage } }) {
  return storage.multiGet(await storage.getAllKeys());
}

async function restartWithCorruptJobs(phone, corruptText) {
  await phone.session.namespace.storage.multiSet([["records.job.0", corruptText]]);
  await phone.restartApp();
  await phone.runSync();
}

describe("the phone's stored records", () => {
  it("keep unsent work and the pairing when AsyncStorage is deleted", async () => {
    const { phone } = await startPairedPhone();
    phone.device.setOffline(true);
    await phone.session.records.saveRecord(shiftEntity, createShift({ note: "Unsent" }));

    await phone.services.storage.multiRemove(await phone.services.storage.getAllKeys());
    await phone.restartApp();

    expect(phone.session.records.listRecords(shiftEntity)).toMatchObject([
      { note: "Unsent", syncState: "pending" },
    ]);
  });

  it("keep unsent work whose AsyncStorage value is corrupt", async () => {
    const { phone } = await startPairedPhone();
    const { storage } = phone.services;
    phone.device.setOffline(true);
    await phone.session.records.saveRecord(shiftEntity, createShift({ note: "Unsent" }));
    const outboxKey = (await storage.getAllKeys()).find((key) => key.includes("outbox."));

    await storage.multiSet([[outboxKey, "{corrupt"]]);
    await phone.restartApp();

    expect(phone.session.records.listRecords(shiftEntity)).toMatchObject([{ note: "Unsent" }]);
  });

  it("keep the outbox's order when storage lists its keys in another", async () => {
    const { phone } = await startPairedPhone();
    const { storage } = phone.services;
    phone.device.setOffline(true);
    await phone.session.records.saveRecord(shiftEntity, createShift({ note: "First" }));
    await phone.session.records.saveRecord(shiftEntity, createShift({ note: "Second" }));
    vi.spyOn(storage, "getAllKeys").mockResolvedValue((await storage.getAllKeys()).toReversed());

    await phone.restartApp();

    const items = phone.session.records.outboxItems.getValue();
    expect(items.map((item) => item.payload.note)).toEqual(["First", "Second"]);
  });

  it("move a value that fails to parse to an invalid: key", async () => {
    const { phone } = await startPairedPhone();

    await restartWithCorruptJobs(phone, "[{corrupt");

    expect(await listStoredEntries(phone)).toContainEqual([
      expect.stringContaining("/invalid:"),
      "[{corrupt",
    ]);
  });

  it.each(["[{corrupt", "{}", "[]", '[{"entityId":1}]'])(
    "are pulled again when a shard holds %s",
    async (text) => {
      const { phone } = await startPairedPhone();

      await restartWithCorruptJobs(phone, text);

      expect(phone.session.records.listRecords(jobEntity)).toHaveLength(2);
    },
  );

  it("stay under 1 MB per value with the longest notes", async () => {
    const { phone, server } = await startPairedPhone();
    for (let index = 0; index < 500; index += 1) {
      server.publishRecord("shift", createShift({ note: "水".repeat(2000) }));
    }

    await phone.runSync();

    const sizes = (await listStoredEntries(phone)).map(([, value]) => Buffer.byteLength(value));
    expect(phone.session.records.listRecords(shiftEntity)).toHaveLength(500);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });
});
