import { and, eq, isNull, notInArray } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { appendHistoryEntry, OFFICE_SOURCE } from "../history/service";
import { historyEntries } from "../history/tables";
import { type InvoiceRow, invoices } from "./tables";

const EXPORT_ACTION = "invoiceExported";

export function recordInvoiceExport(
  context: OfficeContext,
  exportedInvoices: Pick<InvoiceRow, "id" | "number">[],
): void {
  runInTransaction(context.database, () => {
    for (const { id, number } of exportedInvoices) {
      appendHistoryEntry(context, {
        ...OFFICE_SOURCE,
        entity: "invoice",
        entityId: id,
        action: EXPORT_ACTION,
        snapshot: { number },
      });
    }
  });
}

/** Returns the invoices that are not void and are in no downloaded file, oldest first. */
export function listUnexportedInvoices(
  database: Database,
): Pick<InvoiceRow, "number" | "issueDate">[] {
  const exportedIds = database
    .select({ id: historyEntries.entityId })
    .from(historyEntries)
    .where(eq(historyEntries.action, EXPORT_ACTION));
  return database
    .select({ number: invoices.number, issueDate: invoices.issueDate })
    .from(invoices)
    .where(and(isNull(invoices.voidedAt), notInArray(invoices.id, exportedIds)))
    .orderBy(invoices.issueDate, invoices.number)
    .all();
}
