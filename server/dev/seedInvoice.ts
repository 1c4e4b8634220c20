import { addDays, getLocalDate } from "@utebook/domain/localDate";

import type { OfficeContext } from "../src/context";
import { getJobBilling } from "../src/invoices/jobBilling";
import { createInvoice } from "../src/invoices/service";

const INVOICE_AGE_DAYS = 10;

/** Issues a progress invoice for the labour and materials that precede its date. */
export function seedInvoice(context: OfficeContext, jobId: string): void {
  const issueDate = addDays(getLocalDate(new Date(context.getCurrentTime())), -INVOICE_AGE_DAYS);
  const { job, labour, materials } = getJobBilling(context, jobId);
  const items = [
    ...labour.filter((item) => item.workDate < issueDate),
    ...materials.filter((item) => item.material.addedAt < issueDate),
  ];
  createInvoice(context, {
    jobId,
    buyerName: job.customerName,
    buyerAddress: `${job.siteAddress}\n${job.siteSuburb}`,
    reference: "",
    issueDate,
    lines: items.map((item) => item.line),
  });
}
