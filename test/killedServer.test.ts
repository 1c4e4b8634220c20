import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { watch } from "node:fs";
import path from "node:path";

import { splitLines } from "@utebook/domain/catalogueShards";
import { addDays } from "@utebook/domain/localDate";
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";

import { signInToConsole } from "../dev/consoleClient";
import { captureEntity, createCapture, getCaptureFileName } from "../src/entities/captures";
import { shiftEntity } from "../src/entities/shift";
import { savePhoto } from "../src/photos/savePhoto";
import { createPriceList, importPriceFile, toPriceFile } from "./priceLists";
import {
  DOCKET_JPEG,
  downloadPhoto,
  pairSeededPhone,
  queryColumn,
  saveShift,
  toJpegUri,
} from "./seededOffice";
import { startTestServer } from "./testServer";

const WAIT_OPTIONS = { timeout: 120_000, interval: 20 };

describe("a server that receives SIGKILL", { timeout: 180_000 }, () => {
  let server, consoleClient, phone;

  function checkIntegrity() {
    return queryColumn(server, "PRAGMA integrity_check");
  }

  function waitForRow(sql, ...parameters) {
    return vi.waitUntil(() => queryColumn(server, sql, ...parameters).length > 0, WAIT_OPTIONS);
  }

  function listAcknowledgedIds(shiftIds) {
    return phone.session.records
      .listRecords(shiftEntity)
      .filter((shift) => shiftIds.includes(shift.id) && shift.syncState === "synced")
      .map((shift) => shift.id);
  }

  beforeAll(async () => {
    server = await startTestServer({ isSeeded: true });
    consoleClient = await signInToConsole(server.consoleUrl);
    phone = await pairSeededPhone(consoleClient);
  });

  afterAll(async () => {
    phone.stopApp();
    await server.stop();
  });

  it("during a sync keeps every acknowledged shift, and takes the others once", async () => {
    const listStoredIds = () =>
      queryColumn(server, "SELECT id FROM shifts WHERE work_date < '2024' ORDER BY work_date");
    const shiftIds = [];
    for (let index = 0; index < 500; index += 1) {
      shiftIds.push(await saveShift(phone, addDays("2022-01-01", index)));
    }
    await vi.waitUntil(() => listAcknowledgedIds(shiftIds).length >= 50, WAIT_OPTIONS);

    await server.killAndRestart();

    expect(listStoredIds()).toEqual(expect.arrayContaining(listAcknowledgedIds(shiftIds)));
    await phone.runSync();
    expect(listStoredIds()).toEqual(shiftIds);
    expect(checkIntegrity()).toEqual(["ok"]);
  });

  it("during an upload keeps the acknowledged photo, and takes the interrupted one whole", async () => {
    const { session, services } = phone;
    const acknowledgedId = await savePhoto(session, services, toJpegUri(DOCKET_JPEG));
    await phone.runSync();
    await phone.runSync();
    const largeJpeg = Buffer.concat([DOCKET_JPEG], 4 * 1024 ** 2);
    const watcher = watch(path.join(server.dataDirectory, "uploads"));
    onTestFinished(() => watcher.close());
    const [, interruptedId] = await Promise.all([
      once(watcher, "change"),
      savePhoto(session, services, toJpegUri(largeJpeg)),
    ]);

    await server.killAndRestart();

    expect((await downloadPhoto(consoleClient, acknowledgedId)).equals(DOCKET_JPEG)).toBe(true);
    await phone.runSync();
    expect((await downloadPhoto(consoleClient, interruptedId)).equals(largeJpeg)).toBe(true);
    expect(checkIntegrity()).toEqual(["ok"]);
  });

  it("during an extraction makes the docket's bill after it restarts", async () => {
    const { attachments, records } = phone.session;
    const capturedAt = phone.clock.getCurrentTime();
    const capture = createCapture({ id: randomUUID(), kind: "docket", capturedAt });
    await attachments.addFile(getCaptureFileName(capture, 0), toJpegUri(DOCKET_JPEG));
    await records.saveRecord(captureEntity, capture);
    await waitForRow("SELECT 1 FROM captures WHERE id = ? AND status != 'queued'", capture.id);

    await server.killAndRestart();

    await waitForRow("SELECT 1 FROM captures WHERE id = ? AND status != 'sent'", capture.id);
    expect(queryColumn(server, "SELECT total_cents FROM bills WHERE id = ?", capture.id)).toEqual([
      18_480,
    ]);
    expect(checkIntegrity()).toEqual(["ok"]);
  });

  it("during an import publishes the whole price list after it restarts", async () => {
    const file = toPriceFile(createPriceList(20_000));
    const importQuery = "SELECT id FROM price_file_imports WHERE file_name = 'prices.csv'";
    // The kill fails the requests that poll the import.
    const importRequests = Promise.allSettled([importPriceFile(consoleClient, "Acme", file)]);
    await waitForRow(`SELECT 1 FROM catalogue_shards WHERE list_id IN (${importQuery})`);

    await server.killAndRestart();

    await importRequests;
    await waitForRow(`${importQuery} AND status != 'queued'`);
    const shards = queryColumn(
      server,
      "SELECT lines FROM catalogue_shards JOIN catalogue_suppliers USING (list_id) WHERE name = 'Acme'",
    );
    expect(shards.flatMap(splitLines)).toHaveLength(20_000);
    expect(checkIntegrity()).toEqual(["ok"]);
  });
});
