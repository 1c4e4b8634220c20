import { expect, it } from "vitest";

import { getDefaultBuyer } from "./buyers";

const JOB = {
  customerName: "Harbour View Cafe",
  siteAddress: "18 Nelson Place",
  siteSuburb: "Williamstown",
};
const LANDLORD = { buyerName: "Bay Realty", buyerAddress: "PO Box 12" };
const VOID_INVOICE = {
  buyerName: "Harbor Veiw",
  buyerAddress: "",
  voidedAt: "2027-01-15T06:00:00.000Z",
};

it("bills the job's customer when every invoice is void", () => {
  expect(getDefaultBuyer({ job: JOB, invoices: [VOID_INVOICE] })).toEqual({
    buyerName: "Harbour View Cafe",
    buyerAddress: "18 Nelson Place\nWilliamstown",
  });
});

it("bills the buyer of the latest invoice that is not void", () => {
  const invoices = [VOID_INVOICE, { ...LANDLORD, voidedAt: null }];

  expect(getDefaultBuyer({ job: JOB, invoices })).toEqual(LANDLORD);
});
