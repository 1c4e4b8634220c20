import { describe, expect, it } from "vitest";

import { createEditItem } from "../../test/syncItems";
import { createInvoicingOffice, createMaterialItem, requestInvoice } from "../../test/testInvoices";
import { listManualItems } from "../catalogue/manualItems";
import { addOfficeMaterialLine } from "./service";

async function createUnpricedLine() {
  const { office, job, phone } = await createInvoicingOffice();
  const item = createMaterialItem({
    jobId: job.id,
    barcode: "00025582144676",
    description: "brass thing",
    unitPriceCents: null,
  });
  await phone.pushItems(item);

  function priceLine(overrides = {}) {
    return office.requestConsole("PUT", `/api/material-lines/${item.entityId}/price`, {
      description: "Brass elbow",
      unit: "each",
      unitPriceCents: 640,
      unitsPerPrice: 1,
      shouldAddToCatalogue: false,
      ...overrides,
    });
  }

  return { office, job, phone, item, priceLine };
}

it("sends the office's price to the phone", async () => {
  const { phone, priceLine } = await createUnpricedLine();
  const { cursor } = await phone.pullChanges();

  await priceLine();

  expect((await phone.pullChanges(cursor)).changes).toMatchObject([
    { record: { unitPriceCents: 640 } },
  ]);
});

it("keeps both the office's price and the worker's offline quantity", async () => {
  const { phone, item, priceLine } = await createUnpricedLine();
  await priceLine();

  const [result] = await phone.pushItems(createEditItem(item, { qty: 5 }));

  expect(result).toMatchObject({
    status: "accepted",
    change: { record: { qty: 5, unitPriceCents: 640, description: "Brass elbow" } },
  });
});

it("reports a conflict when both sides changed the quantity", async () => {
  const { phone, item, priceLine } = await createUnpricedLine();
  await priceLine({ qty: 4 });

  const [result] = await phone.pushItems(createEditItem(item, { qty: 5 }));

  expect(result.rejection.reason).toBe("conflict");
});

it("adds the barcode to the catalogue on request", async () => {
  const { office, priceLine } = await createUnpricedLine();

  await priceLine({ shouldAddToCatalogue: true });

  expect(listManualItems(office.context.database)).toMatchObject([
    { barcode: "00025582144676", description: "Brass elbow", unitPriceCents: 640 },
  ]);
});

it("refuses to change an invoiced line", async () => {
  const { office, job, priceLine } = await createUnpricedLine();
  await priceLine();
  await requestInvoice(office, job.id);

  const response = await priceLine({ unitPriceCents: 1 });

  expect(response.json().code).toBe("lineInvoiced");
});

describe("a supplier's credit", () => {
  async function repriceCredit(unitPriceCents) {
    const { office, job } = await createInvoicingOffice();
    const line = addOfficeMaterialLine(office.context, {
      jobId: job.id,
      description: "Returned valve",
      unitPriceCents: -3900,
      supplierName: "Bayside Trade",
    });
    const pricing = { ...line, unitPriceCents, shouldAddToCatalogue: false };
    return office.requestConsole("PUT", `/api/material-lines/${line.id}/price`, pricing);
  }

  it("stays negative when its amount changes", async () => {
    expect((await repriceCredit(2500)).json().unitPriceCents).toBe(-2500);
  });

  it("cannot become 0", async () => {
    expect((await repriceCredit(0)).json().fieldErrors).toEqual({
      unitPriceCents: "Enter a credit above $0.",
    });
  });
});
