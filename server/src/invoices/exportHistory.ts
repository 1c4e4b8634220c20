import { randomUUID } from "node:crypto";

import { and, isNull, notInArray, sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { appendHistoryEntry, OFFICE_SOURCE } from "../history/service";
import { historyEntries } from "../history/tables";
import { type InvoiceRow, invoices } from "./tables";

const EXPORT_ACTION = "invoiceExported";
const EXPORTED_NUMBERS = sql`(
  select value from ${historyEntries}, json_each(${historyEntries.snapshot}, '$.numbers')
  where ${historyEntries.action} = ${EXPORT_ACTION})`;

export const IS_UNEXPORTED = notInArray(invoices.number, EXPORTED_NUMBERS);

/** Appends one history entry, which lists every invoice in the file. */
export function recordInvoiceExport(
  context: OfficeContext,
  exportedInvoices: Pick<InvoiceRow, "number">[],
): void {
  appendHistoryEntry(context, {
    ...OFFICE_SOURCE,
    entity: "invoiceExport",
    entityId: randomUUID(),
    action: EXPORT_ACTION,
    snapshot: { numbers: exportedInvoices.map(({ number }) => number) },
  });
}

/** Returns the invoices that are not void and are in no downloaded file, oldest first. */
export function listUnexportedInvoices(
  database: Database,
): Pick<InvoiceRow, "number" | "issueDate">[] {
  return database
    .select({ number: invoices.number, issueDate: invoices.issueDate })
    .from(invoices)
    .where(and(isNull(invoices.voidedAt), IS_UNEXPORTED))
    .orderBy(invoices.issueDate, invoices.number)
    .all();
}
