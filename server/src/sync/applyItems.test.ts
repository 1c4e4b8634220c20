import { describe, expect, it } from "vitest";

import {
  createDeleteItem,
  createEditItem,
  createItem,
  createShiftItem,
} from "../../test/syncItems";
import { addWorker, approveWeek } from "../../test/testOffice";
import { createPairedOffice, pairPhone } from "../../test/testPhone";

async function createOfficeWithShift() {
  const paired = await createPairedOffice();
  const item = createShiftItem({ jobId: paired.job.id, note: "Original" });
  await paired.phone.pushItems(item);
  return { ...paired, item };
}

describe("POST /sync", () => {
  it("accepts a new record and returns the office's copy", async () => {
    const { phone, job } = await createPairedOffice();

    const [result] = await phone.pushItems(createShiftItem({ jobId: job.id }));

    expect(result).toMatchObject({
      status: "accepted",
      change: { isWritable: true, record: { jobId: job.id, state: "completed", locked: false } },
    });
  });

  it("takes the worker from the bearer token, not from the payload", async () => {
    const { office, phone, job, worker } = await createPairedOffice();
    const otherWorker = await addWorker(office, { displayName: "Jo Tran" });

    const [result] = await phone.pushItems(
      createShiftItem({ jobId: job.id, workerId: otherWorker.id }),
    );

    expect(result.change.record.workerId).toBe(worker.id);
  });

  it("ignores a repeated item that arrives after a newer edit", async () => {
    const { phone, item } = await createOfficeWithShift();
    await phone.pushItems(createEditItem(item, { note: "Edited" }));

    const [result] = await phone.pushItems(item);

    expect(result).toMatchObject({ status: "accepted", change: { record: { note: "Edited" } } });
  });

  it("accepts a repeated item even after its record is locked", async () => {
    const { office, phone, item } = await createOfficeWithShift();
    await approveWeek(office);

    const [result] = await phone.pushItems(item);

    expect(result.status).toBe("accepted");
  });

  it("answers an edit of a locked record with the office's copy", async () => {
    const { office, phone, item } = await createOfficeWithShift();
    await approveWeek(office);

    const [result] = await phone.pushItems(createEditItem(item, { note: "Edited" }));

    expect(result).toMatchObject({ status: "locked", change: { record: { note: "Original" } } });
  });

  it("rejects an edit that lacks the office's last change id", async () => {
    const { phone, item } = await createOfficeWithShift();
    await phone.pushItems(createEditItem(item, { note: "First phone" }));

    const [result] = await phone.pushItems(createEditItem(item, { note: "Second phone" }));

    expect(result).toMatchObject({ status: "rejected", rejection: { reason: "conflict" } });
  });

  it("applies the items that follow an invalid one", async () => {
    const { phone, job } = await createPairedOffice();
    const invalidItem = createShiftItem({ jobId: job.id, startAt: "yesterday" });

    const results = await phone.pushItems(invalidItem, createShiftItem({ jobId: job.id }));

    expect(results.map((result) => result.status)).toEqual(["rejected", "accepted"]);
  });

  it("applies the items that follow one whose writer throws", async () => {
    const { office, job, phone } = await createPairedOffice();
    office.context.logger.level = "silent";
    office.context.database.$client.exec(
      "create trigger fail before insert on photos begin select raise(abort, 'failed'); end",
    );

    const results = await phone.pushItems(
      createItem("photo", { takenAt: "2027-01-11T01:00:00.000Z" }),
      createShiftItem({ jobId: job.id }),
    );

    expect(results).toMatchObject([{ status: "rejected" }, { status: "accepted" }]);
  });

  it("neither changes nor reveals another worker's record", async () => {
    const { office, item } = await createOfficeWithShift();
    const otherPhone = await pairPhone(office, (await addWorker(office)).id);

    const [result] = await otherPhone.pushItems(createDeleteItem(item));

    expect(result).toMatchObject({ rejection: { reason: "forbidden" }, change: null });
  });

  it.each(["worker", "unregistered"])("rejects a write to the %s entity", async (entity) => {
    const { phone } = await createPairedOffice();

    const [result] = await phone.pushItems(createItem(entity, { payRateCents: 99_900 }));

    expect(result.rejection.reason).toBe("unsupported");
  });

  it("gives a job to its author when another worker's shift arrived first", async () => {
    const { office, phone, worker } = await createPairedOffice();
    const otherWorker = await addWorker(office, { displayName: "Jo Tran" });
    const otherPhone = await pairPhone(office, otherWorker.id);
    const jobItem = createItem("job", { customerName: "Altona Bakery", siteSuburb: "Altona" });
    await otherPhone.pushItems(createShiftItem({ jobId: jobItem.entityId }));

    const [result] = await phone.pushItems(jobItem);

    expect(result.change).toMatchObject({
      isWritable: true,
      record: { customerName: "Altona Bakery", createdByWorkerId: worker.id },
    });
  });

  it("rejects a change to a provisional job that another worker added", async () => {
    const { office, phone } = await createPairedOffice();
    const otherWorker = await addWorker(office, { displayName: "Jo Tran" });
    const otherPhone = await pairPhone(office, otherWorker.id);
    const jobItem = createItem("job", { customerName: "Altona Bakery", siteSuburb: "Altona" });
    await otherPhone.pushItems(jobItem);

    const [result] = await phone.pushItems(createEditItem(jobItem, { customerName: "Renamed" }));

    expect(result.rejection.reason).toBe("forbidden");
  });

  it("leaves a tombstone for a deleted record", async () => {
    const { phone, item } = await createOfficeWithShift();

    await phone.pushItems(createDeleteItem(item));

    expect(await phone.pullRecords("shift")).toEqual([null]);
  });

  it("refuses more than 500 items and names the limit", async () => {
    const { phone, job } = await createPairedOffice();
    const items = Array.from({ length: 501 }, () => createShiftItem({ jobId: job.id }));

    const response = await phone.request("POST", "/sync", { items });

    expect(response.json().message).toBe("A sync holds at most 500 items.");
  });

  it("refuses a body over 2 MB and names the limit", async () => {
    const { phone, job } = await createPairedOffice();
    const items = [createShiftItem({ jobId: job.id, note: "x".repeat(2 * 1024 * 1024) })];

    const response = await phone.request("POST", "/sync", { items });

    expect(response.json().message).toBe("That is over the limit of 2 MB.");
  });
});
