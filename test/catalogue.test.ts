import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";

import { signInToConsole } from "../dev/consoleClient";
import { createPriceList, importPriceFile, toPriceFile } from "./priceLists";
import { issuePairingCode } from "./seededOffice";
import { startTestPhone } from "./testPhone";
import { startTestServer } from "./testServer";

const ITEMS = createPriceList(100_000);
const SCANNED_ITEM = ITEMS[77_776];

describe("a catalogue of 100,000 items from the real server", () => {
  let server;
  let consoleClient;

  beforeAll(async () => {
    server = await startTestServer({ isSeeded: true });
    consoleClient = await signInToConsole(server.consoleUrl);
    await importPriceFile(consoleClient, "Wholesaler", toPriceFile(ITEMS));
  }, 180_000);
  afterAll(() => server.stop());

  /** The first pass pulls the record that names the revision, and the second awaits the catalogue. */
  async function syncCatalogue(phone) {
    await phone.runSync();
    await phone.runSync();
  }

  async function startSyncedPhone() {
    const phone = await startTestPhone();
    onTestFinished(phone.stopApp);
    await phone.pairWithComputer(await issuePairingCode(consoleClient));
    await syncCatalogue(phone);
    return phone;
  }

  it("matches a scan offline after a restart, with no stored value over 1 MB", async () => {
    const phone = await startSyncedPhone();
    const { storage } = phone.services;

    phone.device.setOffline(true);
    await phone.restartApp();

    const entries = await storage.multiGet(await storage.getAllKeys());
    expect(await phone.session.catalogue.findItems(SCANNED_ITEM.barcode)).toMatchObject([
      SCANNED_ITEM,
    ]);
    expect(Math.max(...entries.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(1e6);
  });

  it("downloads again after AsyncStorage is deleted", async () => {
    const phone = await startSyncedPhone();
    const { storage } = phone.services;

    await storage.multiRemove(await storage.getAllKeys());
    await phone.restartApp();
    await syncCatalogue(phone);

    expect(await phone.session.catalogue.findItems(SCANNED_ITEM.barcode)).toMatchObject([
      SCANNED_ITEM,
    ]);
  });

  it("syncs in one request when nothing changed", async () => {
    const phone = await startSyncedPhone();
    const sendRequest = vi.spyOn(phone.services.transport, "sendRequest");

    await phone.runSync();

    expect(sendRequest).toHaveBeenCalledOnce();
  });

  it("receives a second supplier's price for an item", async () => {
    const phone = await startSyncedPhone();
    const offer = { ...ITEMS[0], unitPriceCents: 7 };

    await importPriceFile(consoleClient, "Discounter", toPriceFile([offer]));
    await syncCatalogue(phone);

    expect(await phone.session.catalogue.findItems(offer.barcode)).toMatchObject([ITEMS[0], offer]);
  });
});
