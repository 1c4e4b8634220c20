import { describe, expect, it } from "vitest";

import { createShiftItem } from "../../test/syncItems";
import { addJob, addWorker } from "../../test/testOffice";
import { createPairedOffice, pairPhone } from "../../test/testPhone";

describe("GET /sync/pull", () => {
  it("returns only the changes after the cursor", async () => {
    const { office, phone } = await createPairedOffice();
    const { cursor } = await phone.pullChanges();
    const newJob = await addJob(office, { customerName: "Northcote Dental" });

    const { changes } = await phone.pullChanges(cursor);

    expect(changes.map((change) => change.entityId)).toEqual([newJob.id]);
  });

  it("withholds other workers' shifts", async () => {
    const { office, phone, job } = await createPairedOffice();
    await phone.pushItems(createShiftItem({ jobId: job.id }));

    const otherPhone = await pairPhone(office, (await addWorker(office)).id);

    expect(await otherPhone.pullRecords("shift")).toEqual([]);
  });

  it("withholds other workers' pay rates", async () => {
    const { office, phone } = await createPairedOffice();

    await addWorker(office, { displayName: "Jo Tran" });

    expect(await phone.pullRecords("worker")).toMatchObject([{ displayName: "Sam Carter" }]);
  });

  it("delivers every record once across pages", async () => {
    const { phone, job } = await createPairedOffice();
    const createBatch = () => Array.from({ length: 500 }, () => createShiftItem({ jobId: job.id }));
    await phone.pushItems(...createBatch());
    await phone.pushItems(...createBatch());

    const firstPage = await phone.pullChanges();
    const lastPage = await phone.pullChanges(firstPage.cursor);

    const changes = [...firstPage.changes, ...lastPage.changes];
    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect(changes.filter((change) => change.entity === "shift")).toHaveLength(1000);
  });
});

describe("POST /sync with a cursor", () => {
  async function pushShiftAfterNewJob() {
    const { office, phone, job } = await createPairedOffice();
    const { cursor } = await phone.pullChanges();
    const newJob = await addJob(office, { customerName: "Northcote Dental" });
    const items = [createShiftItem({ jobId: job.id })];
    const { page } = (await phone.request("POST", "/sync", { cursor, items })).json();
    return { phone, newJob, page };
  }

  it("returns the office's changes without the pushed records", async () => {
    const { page, newJob } = await pushShiftAfterNewJob();

    expect(page.changes.map((change) => change.entityId)).toEqual([newJob.id]);
  });

  it("returns a cursor that is past the pushed records", async () => {
    const { phone, page } = await pushShiftAfterNewJob();

    const { changes } = await phone.pullChanges(page.cursor);

    expect(changes).toEqual([]);
  });
});
