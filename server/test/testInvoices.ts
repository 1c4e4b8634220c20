import { createItem } from "./syncItems";
import { createPairedOffice } from "./testPhone";

/** Three ball valves that cost $14.50 each. */
export function createMaterialItem(overrides) {
  return createItem("materialLine", {
    barcode: null,
    photoId: null,
    description: "Ball valve 15 mm",
    qty: 3,
    unit: "each",
    unitPriceCents: 1450,
    unitsPerPrice: 1,
    supplierName: "Bayside Plumbing Supplies",
    sku: "BV15",
    addedAt: "2027-01-11T00:00:00.000Z",
    ...overrides,
  });
}

export function updateSettings(office, changes) {
  return office.requestConsole("PATCH", "/api/settings", changes);
}

/** Returns a paired office that charges $110 an hour and marks materials up by 20%. */
export async function createInvoicingOffice() {
  const pairedOffice = await createPairedOffice();
  await updateSettings(pairedOffice.office, {
    abn: "11223491505",
    chargeOutRateCents: 11_000,
    markupBasisPoints: 2_000,
  });
  return pairedOffice;
}

export async function listBillingItems(office, jobId) {
  const billing = (await office.requestConsole("GET", `/api/jobs/${jobId}/billing`)).json();
  return [...billing.labour, ...billing.materials, ...billing.extras];
}

/** Returns the line of each of a job's items, whatever its status. */
export async function listBillingLines(office, jobId) {
  return (await listBillingItems(office, jobId)).map((item) => item.line);
}

/** Asks for an invoice, by default of every line on the job. */
export async function requestInvoice(office, jobId, overrides = {}) {
  return office.requestConsole("POST", "/api/invoices", {
    jobId,
    buyerName: "Harbour View Cafe",
    buyerAddress: "18 Nelson Place\nWilliamstown",
    reference: "",
    issueDate: "2027-01-15",
    lines: await listBillingLines(office, jobId),
    ...overrides,
  });
}

export function addExtraLine(office, jobId, overrides = {}) {
  return office.requestConsole("POST", `/api/jobs/${jobId}/extra-lines`, {
    description: "Call-out fee",
    qty: 1,
    priceCents: 8_000,
    isDiscount: false,
    ...overrides,
  });
}

export function voidInvoice(office, invoiceId) {
  return office.requestConsole("POST", `/api/invoices/${invoiceId}/void`);
}
