import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { createEditItem, createItem, createShiftItem } from "../../test/syncItems";
import { addJob, createTestOffice } from "../../test/testOffice";
import { createPairedOffice } from "../../test/testPhone";

const createJobItem = () => createItem("job", { customerName: "Mrs Patel", siteSuburb: "Altona" });

async function createOfficeWithCallOut() {
  const fixture = await createPairedOffice();
  const jobItem = createJobItem();
  const shiftItem = createShiftItem({ jobId: jobItem.entityId, endAt: null });
  await fixture.phone.pushItems(jobItem, shiftItem);
  return { ...fixture, jobUrl: `/api/jobs/${jobItem.entityId}`, shiftItem };
}

describe("jobs", () => {
  it("starts a business with non-billable Travel and Workshop", async () => {
    const office = await createTestOffice();

    expect((await office.requestConsole("GET", "/api/jobs/search")).json().jobs).toMatchObject([
      { customerName: "Workshop", isBillable: false },
      { customerName: "Travel", isBillable: false },
    ]);
  });

  it("numbers a new job after the highest number", async () => {
    const office = await createTestOffice();
    await addJob(office, { number: "J-9999" });

    expect((await addJob(office)).number).toBe("J-10000");
  });

  it("refuses a number that differs from another only in case", async () => {
    const office = await createTestOffice();
    await addJob(office, { number: "J-7" });

    const response = await addJob(office, { number: "j-7" });

    expect(response.fieldErrors).toEqual({ number: "Harbour View Cafe already has this number." });
  });

  it("sends a closed status to phones", async () => {
    const { office, phone, job } = await createPairedOffice();

    await office.requestConsole("PUT", `/api/jobs/${job.id}/status`, { status: "closed" });

    expect((await phone.pullRecords("job")).at(-1)).toMatchObject({ id: job.id, status: "closed" });
  });
});

describe("a provisional job", () => {
  it("gets the next number when the owner confirms it", async () => {
    const { office, jobUrl } = await createOfficeWithCallOut();

    const response = await office.requestConsole("PATCH", jobUrl, {});

    expect(response.json()).toMatchObject({ number: "J-1002", isProvisional: false });
  });

  it("moves its shifts to the job that it is merged into", async () => {
    const { office, phone, job, jobUrl } = await createOfficeWithCallOut();

    await office.requestConsole("POST", `${jobUrl}/merge`, { targetJobId: job.id });

    expect(await phone.pullRecords("shift")).toMatchObject([{ jobId: job.id }]);
  });

  it("accepts the clock-off of a shift that was running during the merge", async () => {
    const { office, phone, job, jobUrl, shiftItem } = await createOfficeWithCallOut();
    await office.requestConsole("POST", `${jobUrl}/merge`, { targetJobId: job.id });

    const [result] = await phone.pushItems(
      createEditItem(shiftItem, { endAt: "2027-01-11T05:30:00.000Z" }),
    );

    expect(result).toMatchObject({ status: "accepted", change: { record: { jobId: job.id } } });
  });

  it("is created as a placeholder for a shift on an unknown job", async () => {
    const { office, phone } = await createPairedOffice();
    const jobId = randomUUID();

    await phone.pushItems(createShiftItem({ jobId }));

    const response = await office.requestConsole("GET", `/api/jobs/${jobId}`);
    expect(response.json()).toMatchObject({ customerName: "Unknown job", isProvisional: true });
  });

  it("replaces its placeholder when it arrives after its shift", async () => {
    const { phone } = await createPairedOffice();
    const jobItem = createJobItem();

    const [, result] = await phone.pushItems(createShiftItem({ jobId: jobItem.entityId }), jobItem);

    expect(result.change.record.customerName).toBe("Mrs Patel");
  });
});
