import { formatPairingCode } from "@utebook/domain/pairingCode";

import { startFakeServer } from "../../test/fakeServer";
import { test as baseTest, scanPairingCode } from "../fixtures";
import { setPhoneTime } from "./capture";

// The factories build instants in this process's time zone, which must be the browser's.
process.env.TZ = "Australia/Sydney";

export const CONFLICT = { reason: "conflict", message: "This was also changed at the office." };

/** Its `server` is the fake server, which serves any record and refuses a change on demand. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  server: async ({}, provide) => {
    const server = await startFakeServer();
    await provide(server);
    server.stop();
  },
});

/** Pairs the phone on Thursday 14 January with a server that holds `records`: `{ trip: [...] }`. */
export async function pairWithRecords(phonePage, server, records = {}) {
  for (const [entity, entityRecords] of Object.entries(records)) {
    entityRecords.forEach((record) => server.publishRecord(entity, record));
  }
  await setPhoneTime(phonePage, "14:12");
  await scanPairingCode(phonePage, formatPairingCode(server.pairingCode));
  await phonePage.getByRole("heading", { name: "Time" }).waitFor();
}

/** Makes every later write to the preview's storage fail, as it does on a full phone. */
export function failStorageWrites(phonePage) {
  return phonePage.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error("Simulated failure of put");
    };
  });
}
