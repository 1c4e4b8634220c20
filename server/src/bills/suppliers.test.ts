import { expect, it } from "vitest";

import { addDraftBill, approveBill, saveDraftBill } from "../../test/captures";
import { createPairedOffice } from "../../test/testPhone";

const SUPPLIER = { supplierName: "Bayside Trade", terms: "net30", accountCode: "315" };
const MISREAD_NAME = { supplierName: "8AYSIDE", doubtfulFields: ["supplierName"] };

/** Approves a new bill with the values of `SUPPLIER`, and returns its ABN. */
async function approveSupplier(fixture) {
  const { bill } = await addDraftBill(fixture);
  await approveBill(fixture.office, bill, SUPPLIER);
  return bill.abn;
}

async function listDrafts({ office }) {
  return (await office.requestConsole("GET", "/api/bills")).json().bills;
}

it("gives the approved values to a later draft with the same ABN", async () => {
  const fixture = await createPairedOffice();
  await approveSupplier(fixture);

  const { bill } = await addDraftBill(fixture, MISREAD_NAME);

  expect(bill).toMatchObject({ ...SUPPLIER, doubtfulFields: [] });
});

it("gives the approved values to an existing draft with the same ABN", async () => {
  const fixture = await createPairedOffice();
  await addDraftBill(fixture, MISREAD_NAME);

  await approveSupplier(fixture);

  expect(await listDrafts(fixture)).toMatchObject([{ ...SUPPLIER, doubtfulFields: [] }]);
});

it("keeps a value that the owner saved on an existing draft", async () => {
  const fixture = await createPairedOffice();
  const { bill } = await addDraftBill(fixture);
  await saveDraftBill(fixture.office, bill, { accountCode: "453" });

  await approveSupplier(fixture);

  expect(await listDrafts(fixture)).toMatchObject([{ terms: "net30", accountCode: "453" }]);
});

it("keeps a saved value that was also the supplier's default for a while", async () => {
  const fixture = await createPairedOffice();
  await saveDraftBill(fixture.office, (await addDraftBill(fixture)).bill, { accountCode: "453" });
  await approveBill(fixture.office, (await addDraftBill(fixture)).bill, { accountCode: "453" });

  await approveSupplier(fixture);

  expect(await listDrafts(fixture)).toMatchObject([{ accountCode: "453" }]);
});

it("does not change a draft with another ABN", async () => {
  const fixture = await createPairedOffice();
  await addDraftBill(fixture, { abn: "21999000417" });

  await approveSupplier(fixture);

  expect(await listDrafts(fixture)).toMatchObject([{ terms: "onReceipt", accountCode: "310" }]);
});

it("finds the approved values by ABN", async () => {
  const fixture = await createPairedOffice();
  const abn = await approveSupplier(fixture);

  const response = await fixture.office.requestConsole("GET", `/api/bill-suppliers/${abn}`);

  expect(response.json().supplier).toEqual(SUPPLIER);
});
