import type { Schemas } from "../api/types";

type Buyer = Pick<Schemas["InvoiceSummary"], "buyerName" | "buyerAddress">;

export function getBuyer({ buyerName, buyerAddress }: Schemas["InvoiceSummary"]): Buyer {
  return { buyerName, buyerAddress };
}

/** Returns the buyer of the latest invoice that is not void, or else the job's customer. */
export function getDefaultBuyer({ job, invoices }: Schemas["JobBilling"]): Buyer {
  const invoice = invoices.find(({ voidedAt }) => voidedAt === null);
  return invoice
    ? getBuyer(invoice)
    : { buyerName: job.customerName, buyerAddress: `${job.siteAddress}\n${job.siteSuburb}`.trim() };
}

export function isSameBuyer(left: Buyer, right: Buyer): boolean {
  return left.buyerName === right.buyerName && left.buyerAddress === right.buyerAddress;
}
