import { describe, expect, it } from "vitest";

import { ENTITIES } from "../src/entities/registry";
import storedData from "./fixtures/phoneFormat1.json";
import { startTestPhone } from "./testPhone";
import { createTestServices } from "./testServices";

async function startPhoneWithStoredData() {
  const testServices = createTestServices();
  const { storage, files, secureStore } = testServices.services;
  testServices.device.setOffline(true);
  await storage.multiSet(Object.entries(storedData.storage));
  for (const [path, text] of Object.entries(storedData.files)) {
    await files.writeText(path, text);
  }
  for (const [key, value] of Object.entries(storedData.secureStore)) {
    await secureStore.setItem(key, value);
  }
  return startTestPhone(testServices);
}

// The fixture is what a released app stored. Never regenerate it: add a migration instead.
describe("a phone's data at format version 1", () => {
  it("opens with every record", async () => {
    const { records } = (await startPhoneWithStoredData()).session;

    const recordCounts = ENTITIES.map((entity) => [
      entity.name,
      records.listRecords(entity).length,
    ]);

    expect(Object.fromEntries(recordCounts)).toMatchObject({
      worker: 1,
      job: 10,
      shift: 36,
      photo: 1,
      catalogue: 1,
      materialLine: 13,
      vehicle: 2,
      vehicleAssignment: 1,
      odometerReading: 96,
      trip: 60,
      contactDetails: 1,
      bankAccount: 1,
      taxDetails: 1,
      superFund: 1,
      leaveBalances: 1,
      leaveRequest: 2,
    });
  });

  it("keeps its unsent changes in order", async () => {
    const { records } = (await startPhoneWithStoredData()).session;

    expect(records.outboxItems.getValue().map((item) => item.entity)).toEqual([
      "shift",
      "taxDetails",
      "photo",
    ]);
  });

  it("keeps its unsent photo", async () => {
    const { uploadQueue } = (await startPhoneWithStoredData()).session;

    expect(uploadQueue.uploads.getValue()).toMatchObject([{ entity: "photo" }]);
  });

  it("matches a barcode in its catalogue", async () => {
    const { catalogue } = (await startPhoneWithStoredData()).session;

    expect(await catalogue.findItems("09312345000012")).toMatchObject([
      { description: "Ball valve 15 mm, lever handle" },
    ]);
  });
});
