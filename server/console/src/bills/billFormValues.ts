import { formatAbn } from "@utebook/domain/abn";

import type { paths } from "../api/schema.generated";
import type { Schemas } from "../api/types";

type DraftFields = paths["/api/bills/{id}"]["put"]["requestBody"]["content"]["application/json"];

export type BillFormValues = Omit<DraftFields, "invoiceDate"> & { invoiceDate: string };

export function createBillFormValues(bill: Schemas["Bill"]): BillFormValues {
  return {
    supplierName: bill.supplierName,
    abn: formatAbn(bill.abn),
    invoiceNumber: bill.invoiceNumber,
    invoiceDate: bill.invoiceDate ?? "",
    jobId: bill.jobId,
    subtotalCents: bill.subtotalCents,
    gstCents: bill.gstCents,
    totalCents: bill.totalCents,
    isCredit: bill.isCredit,
    isPaidByWorker: bill.isPaidByWorker,
    terms: bill.terms,
    accountCode: bill.accountCode,
    isChargedToCustomer: bill.isChargedToCustomer,
  };
}
