import { randomUUID } from "node:crypto";

import { getDueDate, getTaxableCents } from "@utebook/domain/billRules";
import { eq } from "drizzle-orm";
import { z } from "zod";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { formatExportAmount, formatExportDate } from "../exports/delimitedText";
import { streamXeroFile, XERO_ACCOUNT_COLUMNS, XERO_CONTACT_COLUMNS } from "../exports/xero";
import { RequestError } from "../http/errors";
import type { Bill } from "./schemas";
import { getBill, getSignedCents, IS_UNEXPORTED, toBill } from "./store";
import { bills } from "./tables";

const COLUMNS = [
  ...XERO_CONTACT_COLUMNS,
  "*InvoiceNumber",
  "*InvoiceDate",
  "*DueDate",
  "InventoryItemCode",
  "Description",
  "*Quantity",
  "*UnitAmount",
  ...XERO_ACCOUNT_COLUMNS,
] as const;

/** The fields that a draft may lack and an approved bill has. */
const exportedFieldsSchema = z.object({
  invoiceDate: z.string(),
  subtotalCents: z.int(),
  gstCents: z.int(),
});

type XeroRow = Partial<Record<(typeof COLUMNS)[number], string>>;

/** Returns a bill's taxable line and its GST-free line, ex GST, omitting one that is zero. */
function listXeroRows(bill: Bill): XeroRow[] {
  const { invoiceDate, subtotalCents, gstCents } = exportedFieldsSchema.parse(bill);
  const taxableCents = getTaxableCents(subtotalCents, gstCents);
  const description = bill.jobNumber
    ? `${bill.supplierName}, job ${bill.jobNumber}`
    : bill.supplierName;
  // The supplier has been paid when the worker paid, so the business owes the worker instead.
  const creditorColumns: XeroRow = bill.isPaidByWorker
    ? {
        "*ContactName": bill.workerName,
        "*DueDate": formatExportDate(invoiceDate),
        Description: `Reimbursement: ${description}`,
      }
    : {
        "*ContactName": bill.supplierName,
        "*DueDate": formatExportDate(getDueDate(invoiceDate, bill.terms)),
        Description: description,
      };
  return [
    { cents: taxableCents, taxType: "GST on Expenses" },
    { cents: subtotalCents - taxableCents, taxType: "GST Free Expenses" },
  ]
    .filter(({ cents }) => cents > 0)
    .map(({ cents, taxType }) => ({
      ...creditorColumns,
      "*InvoiceNumber": bill.invoiceNumber || `DOCKET-${bill.id.slice(0, 8).toUpperCase()}`,
      "*InvoiceDate": formatExportDate(invoiceDate),
      "*Quantity": "1",
      "*UnitAmount": formatExportAmount(getSignedCents(bill, cents)),
      "*AccountCode": bill.accountCode,
      "*TaxType": taxType,
      Currency: "AUD",
    }));
}

/** Assigns every approved bill that no export holds to a new one, and returns its id. */
export function createBillExport({ database, getCurrentTime }: OfficeContext): string {
  const exportId = randomUUID();
  const { changes } = database
    .update(bills)
    .set({ exportId, exportedAt: getCurrentTime() })
    .where(IS_UNEXPORTED)
    .run();
  if (changes === 0) {
    throw new RequestError(409, {
      code: "nothingToExport",
      message: "Every approved bill has already been exported.",
    });
  }
  return exportId;
}

export function streamBillExport(database: Database, exportId: string): AsyncIterable<string> {
  const billIds = database
    .select({ id: bills.id })
    .from(bills)
    .where(eq(bills.exportId, exportId))
    .orderBy(bills.invoiceDate)
    .all()
    .map(({ id }) => id);
  return streamXeroFile(COLUMNS, billIds, (billId) =>
    listXeroRows(toBill(database, getBill(database, billId))),
  );
}
