import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { addDraftBill, approveBill, createCaptureItem } from "../../test/captures";
import { createDeleteItem, createEditItem } from "../../test/syncItems";
import { createPairedOffice } from "../../test/testPhone";
import { saveExtractionResult } from "./processCapture";

describe("a capture from a phone", () => {
  it("is rejected with 11 pages", async () => {
    const { phone } = await createPairedOffice();

    const [result] = await phone.pushItems(createCaptureItem({ fileCount: 11 }));

    expect(result.rejection.message).toContain("A docket has at most 10 pages.");
  });

  it("keeps the job read from the docket when an earlier edit arrives", async () => {
    const fixture = await createPairedOffice();
    const { item } = await addDraftBill(fixture, { jobNumber: fixture.job.number });

    const [result] = await fixture.phone.pushItems(createEditItem(item, { isPaidByWorker: true }));

    expect(result).toMatchObject({
      status: "accepted",
      change: { record: { jobId: fixture.job.id, isPaidByWorker: true } },
    });
  });

  it("moves its draft bill to a job that the worker then chooses", async () => {
    const fixture = await createPairedOffice();
    const { item } = await addDraftBill(fixture);

    await fixture.phone.pushItems(
      createEditItem(item, { jobId: fixture.job.id, jobChangeCount: 1 }),
    );

    const { bills } = (await fixture.office.requestConsole("GET", "/api/bills")).json();
    expect(bills).toMatchObject([{ jobId: fixture.job.id }]);
  });

  it("is locked once its bill is approved", async () => {
    const fixture = await createPairedOffice();
    const { item, bill } = await addDraftBill(fixture);
    await approveBill(fixture.office, bill);

    const [result] = await fixture.phone.pushItems(createDeleteItem(item));

    expect(result.status).toBe("locked");
  });

  it("rejoins the queue when the worker retries a failure", async () => {
    const { office, phone } = await createPairedOffice();
    const item = createCaptureItem();
    await phone.pushItems(item);
    await saveExtractionResult(office.context, item.entityId, {
      failureMessage: "It needs a password.",
    });

    const [result] = await phone.pushItems(createEditItem(item, { retryCount: 1 }));

    expect(result.change.record).toMatchObject({ status: "sent", error: null });
  });

  it("makes no bill when it is discarded during extraction", async () => {
    const { office, phone } = await createPairedOffice();
    const item = createCaptureItem();
    await phone.pushItems(item, createDeleteItem(item));

    await saveExtractionResult(office.context, item.entityId, {});

    expect((await office.requestConsole("GET", "/api/bills")).json().totalCount).toBe(0);
  });

  it("moves to the target job when its job is merged", async () => {
    const { office, phone, job } = await createPairedOffice();
    const jobId = randomUUID();
    await phone.pushItems(createCaptureItem({ jobId }));

    await office.requestConsole("POST", `/api/jobs/${jobId}/merge`, { targetJobId: job.id });

    expect(await phone.pullRecords("capture")).toMatchObject([{ jobId: job.id }]);
  });
});
