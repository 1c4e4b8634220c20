import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { addDraftBill, approveBill } from "../../test/captures";
import { createPairedOffice } from "../../test/testPhone";

async function exportBill(changes = {}, captureOverrides = {}) {
  const fixture = await createPairedOffice();
  const { office } = fixture;
  const { bill } = await addDraftBill(fixture, {}, captureOverrides);
  await approveBill(office, bill, changes);
  const { id } = (await office.requestConsole("POST", "/api/bill-exports")).json();
  const { body } = await office.requestConsole("GET", `/api/bill-exports/${id}`);
  return { office, body, rows: Papa.parse(body.trim(), { header: true }).data };
}

describe("the Xero bills export", () => {
  it("follows Xero's template", async () => {
    const { body } = await exportBill({ terms: "endOfNextMonth" });

    expect(body.split("\r\n")).toEqual([
      "*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,*InvoiceDate,*DueDate,InventoryItemCode,Description,*Quantity,*UnitAmount,*AccountCode,*TaxType,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency",
      "Bayside Plumbing Supplies,,,,,,,,,,INV-88213,07/01/2027,28/02/2027,,Bayside Plumbing Supplies,1,171.75,310,GST on Expenses,,,,,AUD",
      "",
    ]);
  });

  it("puts GST-free items on their own line", async () => {
    const { rows } = await exportBill({ subtotalCents: 10000, gstCents: 600, totalCents: 10600 });

    expect(rows).toMatchObject([
      { "*UnitAmount": "60.00", "*TaxType": "GST on Expenses" },
      { "*UnitAmount": "40.00", "*TaxType": "GST Free Expenses" },
    ]);
  });

  it("makes a docket that the worker paid for payable to the worker", async () => {
    const { rows } = await exportBill({}, { isPaidByWorker: true });

    expect(rows[0]["*ContactName"]).toBe("Sam Carter");
  });

  it("exports a credit note as a negative amount", async () => {
    const { rows } = await exportBill({ isCredit: true });

    expect(rows[0]["*UnitAmount"]).toBe("-171.75");
  });

  it("keeps a supplier's name from running as a formula", async () => {
    const { rows } = await exportBill({ supplierName: "=1+1" });

    expect(rows[0]["*ContactName"]).toBe("'=1+1");
  });

  it("exports each bill once", async () => {
    const { office } = await exportBill();

    const response = await office.requestConsole("POST", "/api/bill-exports");

    expect(response.json().code).toBe("nothingToExport");
  });
});
