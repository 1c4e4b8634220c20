import { describe, expect, it, vi } from "vitest";

import { CAFE_JOB, createRunningShift } from "../../test/factories";
import { startPairedPhone } from "../../test/pairedPhone";
import { captureEntity } from "../entities/captures";
import { shiftEntity } from "../entities/shift";
import { rotateClockwise } from "./cropGeometry";
import { ScanStore } from "./scanStore";

function createPhoto(uri) {
  return { uri, width: 3000, height: 4000 };
}

async function openStore(phone) {
  const store = new ScanStore(phone.session, phone.services);
  await store.loadScan();
  return store;
}

/** Returns an offline phone with an unfinished scan of the photos "first" and "second". */
async function startScan() {
  const { phone } = await startPairedPhone();
  phone.device.setOffline(true);
  const store = await openStore(phone);
  await store.savePage(0, createPhoto("first"));
  await store.savePage(1, createPhoto("second"));
  return { phone, store, pages: store.scan.getValue().pages };
}

function listPageUris(store) {
  return store.scan.getValue().pages.map((page) => page.uri);
}

describe("ScanStore", () => {
  it("sends a docket on the job that is clocked on", async () => {
    const { phone } = await startPairedPhone();
    await phone.session.records.saveRecord(shiftEntity, createRunningShift());
    const store = await openStore(phone);
    await store.savePage(0, createPhoto("first"));

    await store.sendScan();

    expect(phone.session.records.listRecords(captureEntity)).toMatchObject([
      { jobId: CAFE_JOB.id, isPaidByWorker: false },
    ]);
  });

  it("replaces a retaken page at its index", async () => {
    const { store } = await startScan();

    await store.savePage(0, createPhoto("retaken"));

    expect(listPageUris(store)).toEqual(["retaken", "second"]);
  });

  it("keeps the other pages when one is deleted", async () => {
    const { phone, store, pages } = await startScan();

    await store.deletePage(pages[0].id);

    expect(listPageUris(await openStore(phone))).toEqual(["second"]);
  });

  it("applies concurrent edits in turn", async () => {
    const { store, pages } = await startScan();

    await Promise.all([
      store.editPage(pages[0].id, rotateClockwise),
      store.editPage(pages[0].id, rotateClockwise),
    ]);

    expect(store.scan.getValue().pages[0].rotationDegrees).toBe(180);
  });

  it("keeps the scan and queues nothing when a page cannot be exported", async () => {
    const { phone, store } = await startScan();
    vi.spyOn(phone.services.imageEditor, "exportJpeg").mockRejectedValue(new Error("ENOSPC"));

    await expect(store.sendScan()).rejects.toThrow("ENOSPC");

    expect(phone.session.records.listRecords(captureEntity)).toEqual([]);
    expect(listPageUris(await openStore(phone))).toEqual(["first", "second"]);
  });

  it("starts an empty scan after a discard", async () => {
    const { store } = await startScan();

    await store.discardScan();

    expect(listPageUris(store)).toEqual([]);
  });

  it("deletes no page until every page that is being sent has been exported", async () => {
    const { phone, store } = await startScan();
    const deleteDirectory = vi.spyOn(phone.services.files, "deleteDirectory");
    const saveRecord = vi.spyOn(phone.session.records, "saveRecord");

    await Promise.all([store.sendScan(), store.discardScan()]);

    expect(deleteDirectory).toHaveBeenCalledAfter(saveRecord);
  });

  it("does not load a scan that is being sent", async () => {
    const { store } = await startScan();

    await Promise.all([store.sendScan(), store.loadScan()]);

    expect(listPageUris(store)).toEqual([]);
  });

  it("does not offer a queued scan again when deleting it was interrupted", async () => {
    const { phone, store } = await startScan();
    vi.spyOn(phone.session.namespace.storage, "multiRemove").mockRejectedValue(new Error("killed"));
    await store.sendScan();

    await phone.restartApp();

    expect(listPageUris(await openStore(phone))).toEqual([]);
  });
});
