import Papa from "papaparse";
import { expect, it } from "vitest";

import {
  addExtraLine,
  createInvoicingOffice,
  requestInvoice,
  voidInvoice,
} from "../../test/testInvoices";
import { addJob } from "../../test/testOffice";

async function issueInvoice(office, issueDate) {
  const { id: jobId } = await addJob(office);
  await addExtraLine(office, jobId);
  return (await requestInvoice(office, jobId, { issueDate })).json();
}

async function listUnexportedInvoices(office) {
  return (await office.requestConsole("GET", "/api/invoices/unexported")).json();
}

it("lists the invoice that an exported period left out", async () => {
  const { office } = await createInvoicingOffice();
  await issueInvoice(office, "2026-12-30");
  await issueInvoice(office, "2027-01-15");

  await office.requestConsole("GET", "/api/invoices/export?fromDate=2027-01-01&toDate=2027-01-31");

  expect(await listUnexportedInvoices(office)).toEqual([{ number: 1001, issueDate: "2026-12-30" }]);
});

it("does not list an invoice that was exported alone", async () => {
  const { office } = await createInvoicingOffice();
  const invoice = await issueInvoice(office, "2027-01-15");

  await office.requestConsole("GET", `/api/invoices/${invoice.id}/export`);

  expect(await listUnexportedInvoices(office)).toEqual([]);
});

it("does not list a void invoice", async () => {
  const { office } = await createInvoicingOffice();
  const invoice = await issueInvoice(office, "2027-01-15");

  await voidInvoice(office, invoice.id);

  expect(await listUnexportedInvoices(office)).toEqual([]);
});

it.each([
  ["omits", true, ["1002"]],
  ["repeats", false, ["1001", "1002"]],
])(
  "%s the day's exported invoice when shouldOmitExported is %s",
  async (_, shouldOmitExported, expectedNumbers) => {
    const { office } = await createInvoicingOffice();
    const url = `/api/invoices/export?fromDate=2027-01-15&toDate=2027-01-15&shouldOmitExported=${shouldOmitExported}`;
    await issueInvoice(office, "2027-01-15");
    await office.requestConsole("GET", url);
    await issueInvoice(office, "2027-01-15");

    const { body } = await office.requestConsole("GET", url);

    const rows = Papa.parse(body.trim(), { header: true }).data;
    expect(rows.map((row) => row["*InvoiceNumber"])).toEqual(expectedNumbers);
  },
);
