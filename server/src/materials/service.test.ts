import { expect, it } from "vitest";

import { createInvoicingOffice, requestInvoice } from "../../test/testInvoices";
import { addOfficeMaterialLine, removeOfficeMaterialLine } from "./service";

async function createOfficeLine() {
  const { office, job, phone } = await createInvoicingOffice();
  const line = addOfficeMaterialLine(office.context, {
    jobId: job.id,
    description: "Skip hire",
    unitPriceCents: 25_000,
    supplierName: "Westside Bins",
  });
  return { office, job, phone, line };
}

it("sends an office line to phones as read-only", async () => {
  const { phone } = await createOfficeLine();

  const { changes } = await phone.pullChanges();

  expect(changes.at(-1)).toMatchObject({
    isWritable: false,
    record: { description: "Skip hire", qty: 1, addedByName: "Office" },
  });
});

it("removes an office line from phones", async () => {
  const { office, phone, line } = await createOfficeLine();

  removeOfficeMaterialLine(office.context, line.id);

  expect(await phone.pullRecords("materialLine")).toEqual([null]);
});

it("refuses to remove an invoiced office line", async () => {
  const { office, job, line } = await createOfficeLine();
  await requestInvoice(office, job.id);

  expect(() => removeOfficeMaterialLine(office.context, line.id)).toThrow("is on an invoice");
});
