import { describe, expect, it } from "vitest";

import {
  createDeleteItem,
  createEditItem,
  createItem,
  createShiftItem,
} from "../../test/syncItems";
import {
  addExtraLine,
  createInvoicingOffice,
  createMaterialItem,
  listBillingItems,
  listBillingLines,
  requestInvoice,
  updateSettings,
  voidInvoice,
} from "../../test/testInvoices";
import { approveWeek } from "../../test/testOffice";

/** Returns a job with an 8 hour shift and three ball valves. */
async function createWorkedJob() {
  const { office, job, phone } = await createInvoicingOffice();
  const shiftItem = createShiftItem({ jobId: job.id });
  const materialItem = createMaterialItem({ jobId: job.id });
  await phone.pushItems(shiftItem, materialItem);
  return { office, job, phone, shiftItem, materialItem };
}

describe("a new invoice", () => {
  it("applies the charge-out rate, the markup and GST", async () => {
    const { office, job } = await createWorkedJob();
    await addExtraLine(office, job.id);

    const invoice = (await requestInvoice(office, job.id)).json();

    expect(invoice).toMatchObject({
      lines: [
        { qty: 8, unitPriceCents: 11_000, amountCents: 88_000, gstCents: 8_800 },
        { qty: 3, unitPriceCents: 1_740, amountCents: 5_220, gstCents: 522 },
        { qty: 1, unitPriceCents: 8_000, amountCents: 8_000, gstCents: 800 },
      ],
      subtotalCents: 101_220,
      gstCents: 10_122,
      totalCents: 111_342,
    });
  });

  it("takes its number and due date from Settings", async () => {
    const { office, job } = await createWorkedJob();
    await updateSettings(office, { nextInvoiceNumber: 2041, paymentTermsDays: 30 });

    const invoice = (await requestInvoice(office, job.id)).json();

    expect(invoice).toMatchObject({ number: 2041, dueDate: "2027-02-14" });
  });

  it("locks its shift on the phone", async () => {
    const { office, job, phone } = await createWorkedJob();

    await requestInvoice(office, job.id);

    expect(await phone.pullRecords("shift")).toMatchObject([{ locked: true }]);
  });

  it("omits work that arrived after the owner's review", async () => {
    const { office, job, phone } = await createWorkedJob();
    const lines = await listBillingLines(office, job.id);
    await phone.pushItems(
      createMaterialItem({ jobId: job.id, addedAt: "2027-01-12T00:00:00.000Z" }),
    );

    await requestInvoice(office, job.id, { lines });

    const items = await listBillingItems(office, job.id);
    expect(items.map((item) => item.status)).toEqual(["invoiced", "invoiced", "ready"]);
  });

  it("charges once for a line that is listed twice", async () => {
    const { office, job } = await createWorkedJob();
    const [line] = await listBillingLines(office, job.id);

    const invoice = (await requestInvoice(office, job.id, { lines: [line, line] })).json();

    expect(invoice.totalCents).toBe(96_800);
  });

  it("is unchanged by later edits to the settings and the job", async () => {
    const { office, job } = await createWorkedJob();
    const invoice = (await requestInvoice(office, job.id)).json();

    await updateSettings(office, {
      businessName: "New Name",
      chargeOutRateCents: 1,
      markupBasisPoints: 0,
    });
    await office.requestConsole("PATCH", `/api/jobs/${job.id}`, {
      customerName: "New",
      number: "X",
    });

    expect((await office.requestConsole("GET", `/api/invoices/${invoice.id}`)).json()).toEqual(
      invoice,
    );
  });
});

describe("an invoice is refused", () => {
  it.each([
    [
      "a quantity changed",
      ({ phone, materialItem }) => phone.pushItems(createEditItem(materialItem, { qty: 30 })),
    ],
    [
      "a line was removed",
      ({ phone, materialItem }) => phone.pushItems(createDeleteItem(materialItem)),
    ],
    [
      "a shift changed",
      ({ phone, shiftItem }) => phone.pushItems(createEditItem(shiftItem, { breaks: [] })),
    ],
    ["the rate changed", ({ office }) => updateSettings(office, { chargeOutRateCents: 12_000 })],
    ["the work was invoiced", ({ office, job }) => requestInvoice(office, job.id)],
  ])("when %s after the owner's review", async (_name, applyChange) => {
    const workedJob = await createWorkedJob();
    const lines = await listBillingLines(workedJob.office, workedJob.job.id);
    await applyChange(workedJob);

    const response = await requestInvoice(workedJob.office, workedJob.job.id, { lines });

    expect(response.json().code).toBe("lineChanged");
  });

  it.each([
    ["an unpriced line", (jobId) => createMaterialItem({ jobId, unitPriceCents: null })],
    ["a running shift", (jobId) => createShiftItem({ jobId, endAt: null })],
  ])("for %s", async (_name, createSourceItem) => {
    const { office, job, phone } = await createInvoicingOffice();
    await phone.pushItems(createSourceItem(job.id));

    expect((await requestInvoice(office, job.id)).statusCode).toBe(409);
  });

  it("for a job that is not billable", async () => {
    const { office, job } = await createWorkedJob();
    await office.requestConsole("PATCH", `/api/jobs/${job.id}`, { isBillable: false });

    expect((await requestInvoice(office, job.id)).json().code).toBe("jobNotBillable");
  });

  it("for a provisional job", async () => {
    const { office, phone } = await createInvoicingOffice();
    const jobItem = createItem("job", { customerName: "Mrs Patel", siteSuburb: "Altona" });
    await phone.pushItems(jobItem, createShiftItem({ jobId: jobItem.entityId }));

    expect((await requestInvoice(office, jobItem.entityId)).json().code).toBe("jobProvisional");
  });

  it("while settings are missing", async () => {
    const { office, job } = await createWorkedJob();
    await updateSettings(office, { abn: "", chargeOutRateCents: null });

    const response = await requestInvoice(office, job.id);

    expect(response.json().message).toBe("Add your ABN and charge-out rate in Settings first.");
  });

  it("when a discount takes the total below zero", async () => {
    const { office, job } = await createWorkedJob();
    await addExtraLine(office, job.id, { priceCents: 100_000, isDiscount: true });

    expect((await requestInvoice(office, job.id)).json().code).toBe("negativeTotal");
  });
});

describe("voiding an invoice", () => {
  async function createVoidInvoice({ office, job }) {
    const invoice = (await requestInvoice(office, job.id)).json();
    await voidInvoice(office, invoice.id);
    return invoice;
  }

  it("lets the worker edit its work again", async () => {
    const { office, job, phone, shiftItem, materialItem } = await createWorkedJob();
    await createVoidInvoice({ office, job });

    const results = await phone.pushItems(
      createEditItem(shiftItem, { breaks: [] }),
      createEditItem(materialItem, { qty: 4 }),
    );

    expect(results).toMatchObject([{ status: "accepted" }, { status: "accepted" }]);
  });

  it("leaves an approved shift locked", async () => {
    const { office, job, phone } = await createWorkedJob();
    await approveWeek(office);

    await createVoidInvoice({ office, job });

    expect(await phone.pullRecords("shift")).toMatchObject([{ locked: true }]);
  });

  it("lets the same lines be invoiced under a new number", async () => {
    const { office, job } = await createWorkedJob();
    await addExtraLine(office, job.id);
    await createVoidInvoice({ office, job });

    const invoice = (await requestInvoice(office, job.id)).json();

    expect(invoice).toMatchObject({ number: 1002, totalCents: 111_342 });
  });

  it("a second time does not release the replacement's work", async () => {
    const { office, job, phone } = await createWorkedJob();
    const firstInvoice = await createVoidInvoice({ office, job });
    await requestInvoice(office, job.id);

    await voidInvoice(office, firstInvoice.id);

    expect(await phone.pullRecords("materialLine")).toMatchObject([{ status: "invoiced" }]);
  });
});

it("refuses to remove an invoiced extra line", async () => {
  const { office, job } = await createInvoicingOffice();
  await addExtraLine(office, job.id);
  const { lines } = (await requestInvoice(office, job.id)).json();

  const response = await office.requestConsole("DELETE", `/api/extra-lines/${lines[0].sourceId}`);

  expect(response.json().code).toBe("lineInvoiced");
});
