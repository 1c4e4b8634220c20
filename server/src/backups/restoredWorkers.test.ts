import { describe, expect, it } from "vitest";

import { createBackup, listBackups, restoreBackup } from "../../test/backups";
import { createShiftItem } from "../../test/syncItems";
import {
  addWorker,
  buildTestServer,
  createTestOffice,
  listTimesheets,
} from "../../test/testOffice";
import { createPairedOffice, createPhoneClient, pairPhone } from "../../test/testPhone";
import { createBackupIfDue } from "./automaticBackups";

async function pairNewWorker(office) {
  const worker = await addWorker(office, { displayName: "Priya Nair" });
  return pairPhone(office, worker.id);
}

/** Restores `backup`, confirms every phone, and returns `phone` as a client of the restored office. */
async function restoreAndConfirm(office, backup, phone) {
  const restoredOffice = await restoreBackup(office, backup);
  const phones = (await restoredOffice.requestConsole("GET", "/api/phones")).json();
  await restoredOffice.requestConsole("POST", "/api/restore/confirm", {
    phoneIds: phones.map(({ id }) => id),
    nextInvoiceNumber: 1001,
  });
  return { restoredOffice, restoredPhone: createPhoneClient(restoredOffice, phone.secret) };
}

describe("a worker who was added after a backup", () => {
  it("can send their shifts again after it is restored", async () => {
    const { office, job } = await createPairedOffice();
    const backup = await createBackup(office);
    const phone = await pairNewWorker(office);
    const item = createShiftItem({ jobId: job.id });
    await phone.pushItems(item);
    const { restoredOffice, restoredPhone } = await restoreAndConfirm(office, backup, phone);

    await restoredPhone.pushItems(item);

    const shifts = (await listTimesheets(restoredOffice)).flatMap((timesheet) => timesheet.shifts);
    expect(shifts).toMatchObject([{ id: item.entityId }]);
  });

  it("does not hide the restore from a phone that is one change past the backup", async () => {
    const { office, job, phone } = await createPairedOffice();
    const backup = await createBackup(office);
    await phone.pushItems(createShiftItem({ jobId: job.id }));
    const { position } = await phone.pullChanges();
    await addWorker(office, { displayName: "Priya Nair" });
    const { restoredPhone } = await restoreAndConfirm(office, backup, phone);

    const response = await restoredPhone.request("GET", `/sync/pull?cursor=0&position=${position}`);

    expect(response.json().code).toBe("restored");
  });

  it("reaches a new computer in the backup that follows their pairing", async () => {
    const office = await createTestOffice();
    await createBackup(office);
    office.setCurrentTime("2027-01-15T06:30:00.000Z");
    const phone = await pairNewWorker(office);
    await createBackupIfDue(office.context);
    const [latestBackup] = await listBackups(office);

    const { restoredPhone } = await restoreAndConfirm(await buildTestServer(), latestBackup, phone);

    expect(await restoredPhone.pullRecords("worker")).toMatchObject([
      { displayName: "Priya Nair" },
    ]);
  });
});

it("keeps a worker archived after restoring a backup from before they left", async () => {
  const { office, worker, phone } = await createPairedOffice();
  const backup = await createBackup(office);
  await office.requestConsole("PATCH", `/api/workers/${worker.id}`, { isArchived: true });

  const { restoredPhone } = await restoreAndConfirm(office, backup, phone);

  expect((await restoredPhone.request("GET", "/sync/pull?cursor=0")).statusCode).toBe(401);
});

it("keeps a phone revoked after restoring over a damaged database", async () => {
  const { office, phone } = await createPairedOffice();
  const backup = await createBackup(office);
  const [{ id }] = (await office.requestConsole("GET", "/api/phones")).json();
  await office.requestConsole("DELETE", `/api/phones/${id}`);
  office.context.database.$client.exec("drop table settings");

  const { restoredPhone } = await restoreAndConfirm(office, backup, phone);

  expect((await restoredPhone.pullChanges()).code).toBe("unauthorized");
});
