import Papa from "papaparse";
import { expect, it } from "vitest";

import { createShiftItem } from "../../test/syncItems";
import {
  addExtraLine,
  createInvoicingOffice,
  createMaterialItem,
  requestInvoice,
  updateSettings,
  voidInvoice,
} from "../../test/testInvoices";

async function exportJanuary(office) {
  const url = "/api/invoices/export?fromDate=2027-01-01&toDate=2027-01-31";
  const { body } = await office.requestConsole("GET", url);
  return Papa.parse(body, { header: true, skipEmptyLines: true }).data;
}

it("writes Xero's sales template with a row for each line", async () => {
  const { office, job, phone } = await createInvoicingOffice();
  await updateSettings(office, { xeroMaterialsAccountCode: "210" });
  await phone.pushItems(createShiftItem({ jobId: job.id }), createMaterialItem({ jobId: job.id }));
  const invoice = (await requestInvoice(office, job.id, { reference: "PO 77" })).json();

  const response = await office.requestConsole("GET", `/api/invoices/${invoice.id}/export`);

  const invoiceCells = `Harbour View Cafe,,18 Nelson Place,Williamstown,,,,,,,1001,${job.number} / PO 77,15/01/2027,29/01/2027,`;
  expect(response.body.split("\r\n")).toEqual([
    "*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme",
    `${invoiceCells},"Labour: Sam Carter, Mon 11 Jan 2027",8,110.00,,200,GST on Income,,,,,AUD,`,
    `${invoiceCells},Ball valve 15 mm,3,17.40,,210,GST on Income,,,,,AUD,`,
    "",
  ]);
});

it("writes a price per 100 so that Xero reaches the same amount", async () => {
  const { office, job, phone } = await createInvoicingOffice();
  await phone.pushItems(
    createMaterialItem({
      jobId: job.id,
      description: "Clip",
      qty: 8,
      unitPriceCents: 1250,
      unitsPerPrice: 100,
    }),
  );
  await requestInvoice(office, job.id);

  expect(await exportJanuary(office)).toMatchObject([
    { "*Description": "Clip (8 each × $15.00 per 100)", "*Quantity": "1", "*UnitAmount": "1.20" },
  ]);
});

it("keeps a description that looks like a formula as text", async () => {
  const { office, job } = await createInvoicingOffice();
  await addExtraLine(office, job.id, { description: '=1+1, "quoted"' });
  await requestInvoice(office, job.id);

  expect(await exportJanuary(office)).toMatchObject([{ "*Description": `'=1+1, "quoted"` }]);
});

it("writes a discount as a negative number", async () => {
  const { office, job } = await createInvoicingOffice();
  await addExtraLine(office, job.id);
  await addExtraLine(office, job.id, { priceCents: 1_050, isDiscount: true });
  await requestInvoice(office, job.id);

  expect(await exportJanuary(office)).toMatchObject([
    { "*UnitAmount": "80.00" },
    { "*UnitAmount": "-10.50" },
  ]);
});

it("omits a void invoice", async () => {
  const { office, job } = await createInvoicingOffice();
  await addExtraLine(office, job.id);
  await voidInvoice(office, (await requestInvoice(office, job.id)).json().id);

  expect(await exportJanuary(office)).toEqual([]);
});

it("omits an invoice of another date", async () => {
  const { office, job } = await createInvoicingOffice();
  await addExtraLine(office, job.id);
  await requestInvoice(office, job.id, { issueDate: "2027-02-01" });

  expect(await exportJanuary(office)).toEqual([]);
});
