import { describe, expect, it } from "vitest";

import { addDraftBill, approveBill, saveDraftBill } from "../../test/captures";
import { createEditItem } from "../../test/syncItems";
import { addJob } from "../../test/testOffice";
import { createPairedOffice } from "../../test/testPhone";

async function createOfficeWithDraft() {
  const fixture = await createPairedOffice();
  return { ...fixture, ...(await addDraftBill(fixture, { jobNumber: fixture.job.number })) };
}

describe("a draft bill", () => {
  it("marks the job as doubtful when the docket and the worker disagree", async () => {
    const fixture = await createPairedOffice();
    const otherJob = await addJob(fixture.office);

    const { bill } = await addDraftBill(
      fixture,
      { jobNumber: fixture.job.number },
      { jobId: otherJob.id },
    );

    expect(bill).toMatchObject({ jobId: fixture.job.id, doubtfulFields: ["jobId"] });
  });

  it("is a credit to check when a credit note was read", async () => {
    const { bill } = await addDraftBill(await createPairedOffice(), {
      isCredit: true,
      totalCents: -4290,
    });

    expect(bill).toMatchObject({ isCredit: true, totalCents: 4290, doubtfulFields: ["isCredit"] });
  });

  it("is a credit when a credit note has no readable total", async () => {
    const { bill } = await addDraftBill(await createPairedOffice(), {
      isCredit: true,
      totalCents: null,
    });

    expect(bill.isCredit).toBe(true);
  });

  it("opens with a stored year that cannot be typed", async () => {
    const { bill } = await addDraftBill(await createPairedOffice(), { invoiceDate: "0027-01-07" });

    expect(bill.invoiceDate).toBe("0027-01-07");
  });

  it("keeps only its unchanged doubtful fields when saved", async () => {
    const fixture = await createPairedOffice();
    const { bill } = await addDraftBill(fixture, {
      doubtfulFields: ["invoiceNumber", "totalCents"],
    });

    const response = await saveDraftBill(fixture.office, bill, { invoiceNumber: "7" });

    expect(response.json().bill.doubtfulFields).toEqual(["totalCents"]);
  });
});

describe("the office's correction of who paid", () => {
  async function createCorrectedDraft() {
    const fixture = await createPairedOffice();
    const { item, bill } = await addDraftBill(fixture, {}, { isPaidByWorker: true });
    await saveDraftBill(fixture.office, bill, { isPaidByWorker: false });
    return { ...fixture, item };
  }

  it("reaches the phone", async () => {
    const { phone } = await createCorrectedDraft();

    expect(await phone.pullRecords("capture")).toMatchObject([{ isPaidByWorker: false }]);
  });

  it("conflicts with a phone edit that predates it", async () => {
    const { phone, job, item } = await createCorrectedDraft();

    const [result] = await phone.pushItems(
      createEditItem(item, { jobId: job.id, jobChangeCount: 1 }),
    );

    expect(result.rejection.reason).toBe("conflict");
  });
});

describe("approving a bill", () => {
  it("sends the corrected fields to the phone", async () => {
    const { office, phone, bill } = await createOfficeWithDraft();
    const { cursor } = await phone.pullChanges();

    await approveBill(office, bill, { supplierName: "Bayside Trade" });

    expect((await phone.pullChanges(cursor)).changes).toMatchObject([
      { record: { bill: { status: "approved", supplierName: "Bayside Trade" } } },
    ]);
  });

  it.each([
    [{ totalCents: null }, { totalCents: "Enter the total." }],
    [{ totalCents: 18993 }, { totalCents: "Ex GST and GST add up to $188.93, not $189.93." }],
    [{ invoiceDate: null }, { invoiceDate: "Enter a date." }],
    [{ invoiceDate: "0027-01-07" }, { invoiceDate: "Check the year." }],
    [{ abn: "11 223 493 504" }, { abn: "That isn’t a valid ABN. Check its 11 digits." }],
    [{ jobId: null, isChargedToCustomer: true }, { jobId: "Choose a customer’s job to charge." }],
  ])("refuses %o", async (changes, expectedErrors) => {
    const { office, bill } = await createOfficeWithDraft();

    const response = await approveBill(office, bill, changes);

    expect(response.json().fieldErrors).toEqual(expectedErrors);
  });

  it("adds no material line when the parts are already on the job", async () => {
    const { office, phone, bill } = await createOfficeWithDraft();

    await approveBill(office, bill);

    expect(await phone.pullRecords("materialLine")).toEqual([]);
  });

  it("charges the customer once, ex GST, even when repeated", async () => {
    const { office, phone, job, bill } = await createOfficeWithDraft();

    await approveBill(office, bill, { isChargedToCustomer: true });
    await approveBill(office, bill, { isChargedToCustomer: true });

    expect(await phone.pullRecords("materialLine")).toMatchObject([
      { jobId: job.id, unitPriceCents: 17175 },
    ]);
  });

  it("is undone by reopening, which removes the charge", async () => {
    const { office, phone, bill } = await createOfficeWithDraft();
    await approveBill(office, bill, { isChargedToCustomer: true });

    await office.requestConsole("POST", `/api/bills/${bill.id}/reopen`);

    expect(await phone.pullRecords("materialLine")).toEqual([null]);
  });
});

describe("the duplicate warning", () => {
  it.each([
    ["the same number in another spelling", { invoiceNumber: "inv 88213", totalCents: 1 }, true],
    ["the same date and total", { invoiceNumber: null }, true],
    ["the same name and no ABN", { abn: null, supplierName: "BAYSIDE PLUMBING SUPPLIES" }, true],
    ["a full refund of the purchase", { isCredit: true, totalCents: -18893 }, false],
    ["another supplier's ABN", { abn: "21999000417" }, false],
    ["another number and total", { invoiceNumber: "INV-88214", totalCents: 1 }, false],
    [
      "no number, date or total",
      { invoiceNumber: null, invoiceDate: null, totalCents: null },
      false,
    ],
  ])("for %s", async (_description, fields, expected) => {
    const fixture = await createOfficeWithDraft();

    await addDraftBill(fixture, fields);

    const { bills } = (await fixture.office.requestConsole("GET", "/api/bills")).json();
    expect(bills.map((bill) => bill.hasDuplicate)).toEqual([expected, expected]);
  });

  it("ignores a discarded bill", async () => {
    const fixture = await createOfficeWithDraft();
    await addDraftBill(fixture);

    await fixture.office.requestConsole("POST", `/api/bills/${fixture.bill.id}/discard`);

    expect((await fixture.office.requestConsole("GET", "/api/bills")).json().bills).toMatchObject([
      { hasDuplicate: false },
    ]);
  });
});
