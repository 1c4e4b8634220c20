import Papa from "papaparse";
import { expect, it } from "vitest";

import { addDraftBill, approveBill } from "../captures";
import { requestInvoice, updateSettings } from "../testInvoices";
import { approveWeek } from "../testOffice";
import { createOfficeWithVehicle } from "../vehicles";
import { createWritableItem } from "./writableItems";

const TEXT = `=SUM(A1),"<b>';\t@SUM(A2)\r\n+SUM(A3)`;
// For the fields that hold as few as 10 characters.
const SHORT_TEXT = '=SUM("/\r\n)';

const fillFields = (text, ...names) => Object.fromEntries(names.map((name) => [name, text]));

/** Puts formulas in every exported field, and downloads each export. */
async function downloadExports() {
  const fixture = await createOfficeWithVehicle();
  const { office, phone, worker, job, vehicle } = fixture;
  const { requestConsole } = office;
  await updateSettings(office, {
    abn: "11223491505",
    chargeOutRateCents: 11_000,
    ...fillFields(SHORT_TEXT, "xeroLabourAccountCode", "xeroMaterialsAccountCode"),
  });
  await requestConsole("PATCH", `/api/workers/${worker.id}`, { displayName: TEXT });
  await requestConsole("PATCH", `/api/jobs/${job.id}`, { number: SHORT_TEXT, customerName: TEXT });
  await requestConsole("PUT", `/api/vehicles/${vehicle.id}`, {
    ...fillFields(SHORT_TEXT, "make", "model", "registration", "engineCapacity"),
    logBookStartDate: null,
  });
  await phone.pushItems(
    createWritableItem(fixture, "shift"),
    createWritableItem(fixture, "materialLine", fillFields(TEXT, "description", "unit")),
    createWritableItem(fixture, "trip", fillFields(TEXT, "fromLabel", "toLabel", "purpose")),
  );
  await approveWeek(office);
  await requestConsole("POST", "/api/payroll/exports", { toDate: "2027-01-17" });
  const buyerFields = fillFields(TEXT, "buyerName", "buyerAddress");
  const invoice = (await requestInvoice(office, job.id, buyerFields)).json();
  const { bill } = await addDraftBill(fixture);
  await approveBill(office, bill, fillFields(TEXT, "supplierName", "invoiceNumber"));
  const billExport = (await requestConsole("POST", "/api/bill-exports")).json();

  const period = "fromDate=2027-01-01&toDate=2027-01-31";
  const urls = [
    `/api/invoices/${invoice.id}/export`,
    `/api/invoices/export?${period}`,
    `/api/bill-exports/${billExport.id}`,
    `/api/vehicles/${vehicle.id}/log-book.csv?${period}`,
    "/api/payroll/exports/1/csv",
    "/api/payroll/exports/1/myob",
  ];
  return Promise.all(urls.map(async (url) => [url, await requestConsole("GET", url)]));
}

it("writes typed formulas as text in every export", async () => {
  for (const [url, { body }] of await downloadExports()) {
    const delimiter = url.endsWith("myob") ? "\t" : ",";
    const cells = Papa.parse(body, { delimiter, newline: "\r\n" }).data.flat();

    expect(cells, url).toContainEqual(expect.stringMatching(/^'=SUM\(A1\),"<b>';/));
    expect(cells, url).not.toContainEqual(expect.stringMatching(/^\s*[=+@]/));
  }
});

it("keeps typed punctuation out of every export's file name", async () => {
  for (const [url, { headers }] of await downloadExports()) {
    expect(headers["content-disposition"], url).toMatch(/^attachment; filename="\w[\w.-]+"$/);
  }
});
