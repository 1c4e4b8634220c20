import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";

import { requireData, signInToConsole, TEST_PASSWORD } from "../dev/consoleClient";
import { bankAccountEntity, taxDetailsEntity } from "../src/entities/profile";
import { savePhoto } from "../src/photos/savePhoto";
import { createBankAccount, createTaxDetails, TFN } from "./profileFactories";
import { DOCKET_JPEG, downloadPhoto, pairSeededPhone, saveShift, toJpegUri } from "./seededOffice";
import { createTemporaryDirectory, deleteDirectory } from "./temporaryDirectory";
import { startTestServer } from "./testServer";

const MONDAY = "2024-03-04";
const TUESDAY = "2024-03-05";

describe("restored backup: a new computer restores Monday's data on Wednesday", () => {
  let driveDirectory, server, consoleClient, phone, mondayPhotoId, tuesdayPhotoId;

  /** Syncs a shift, one group of personal details and a photo, and returns the photo's id. */
  async function syncWorkDay(workDate, detailsEntity, details) {
    const { session, services } = phone;
    await saveShift(phone, workDate);
    await session.records.saveRecord(detailsEntity, { ...details, id: session.workerId });
    const photoId = await savePhoto(session, services, toJpegUri(DOCKET_JPEG));
    await syncRecordsAndFiles();
    return photoId;
  }

  async function syncRecordsAndFiles() {
    await phone.runSync();
    await phone.runSync();
  }

  async function createBackup() {
    await consoleClient.PUT("/api/backups/location", { body: { directory: driveDirectory } });
    await consoleClient.POST("/api/backups");
    return (await requireData(consoleClient.GET("/api/backups"))).backups[0];
  }

  async function restoreOnNewComputer({ directory }) {
    await server.stop();
    server = await startTestServer({ phonePort: server.phonePort });
    await fetch(`${server.consoleUrl}/api/restore`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ directory, password: TEST_PASSWORD }),
    });
    consoleClient = await vi.waitFor(() => signInToConsole(server.consoleUrl), { timeout: 60_000 });
  }

  async function listWorkDates() {
    const params = { query: { date: MONDAY } };
    const timesheets = await requireData(consoleClient.GET("/api/timesheets", { params }));
    return timesheets.flatMap(({ shifts }) => shifts.map((shift) => shift.workDate));
  }

  beforeAll(async () => {
    driveDirectory = await createTemporaryDirectory();
    server = await startTestServer({ isSeeded: true });
    consoleClient = await signInToConsole(server.consoleUrl);
    phone = await pairSeededPhone(consoleClient);
    mondayPhotoId = await syncWorkDay(MONDAY, taxDetailsEntity, createTaxDetails());
    const backup = await createBackup();
    tuesdayPhotoId = await syncWorkDay(TUESDAY, bankAccountEntity, createBankAccount());
    // The upload starts one more pull, which must not reach the new computer.
    await phone.runSync();
    await restoreOnNewComputer(backup);
    await phone.runSync();
  }, 180_000);

  afterAll(async () => {
    phone.stopApp();
    await server.stop();
    await deleteDirectory(driveDirectory);
  });

  it("tells the phone to wait until the owner confirms", async () => {
    expect(phone.session.sync.recordLoop.status.getValue().failure).toEqual({
      kind: "officeError",
      message: expect.stringContaining("The office restored a backup."),
    });
    expect(await listWorkDates()).toEqual([MONDAY]);
  });

  it("has Monday's photo from the backup", async () => {
    expect((await downloadPhoto(consoleClient, mondayPhotoId)).equals(DOCKET_JPEG)).toBe(true);
  });

  it("can reveal Monday's TFN", async () => {
    const options = { params: { path: { id: phone.session.workerId } }, body: { field: "tfn" } };

    const { data } = await consoleClient.POST("/api/workers/{id}/details/reveal", options);

    expect(data.value).toBe(TFN);
  });

  describe("once the owner confirms", () => {
    beforeAll(async () => {
      const phoneIds = (await requireData(consoleClient.GET("/api/phones"))).map(({ id }) => id);
      const body = { phoneIds, nextInvoiceNumber: 5001 };
      await consoleClient.POST("/api/restore/confirm", { body });
      await syncRecordsAndFiles();
    });

    it("gets Tuesday's shift back from the phone, without pairing again", async () => {
      expect(await listWorkDates()).toEqual([MONDAY, TUESDAY]);
    });

    it("gets Tuesday's photo back from the phone", async () => {
      expect((await downloadPhoto(consoleClient, tuesdayPhotoId)).equals(DOCKET_JPEG)).toBe(true);
    });

    it("asks the worker to check their details", () => {
      expect(phone.session.checkpoint.getValue().hasUnacknowledgedRestore).toBe(true);
    });

    it("asks for Tuesday's account number, which the phone holds only masked", () => {
      expect(phone.session.records.outboxItems.getValue()).toMatchObject([
        { entity: "bankAccount", rejection: { reason: "numberRequired" } },
      ]);
    });

    it("uses the confirmed invoice number next", async () => {
      expect((await requireData(consoleClient.GET("/api/settings"))).nextInvoiceNumber).toBe(5001);
    });
  });
});
