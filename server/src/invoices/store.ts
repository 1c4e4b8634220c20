import { and, between, desc, eq, inArray, isNull, type SQL, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { countRows, getPageInfo, PAGE_SIZE } from "../database/pagination";
import { matchWords, type SearchQuery } from "../database/search";
import { defineFind, defineStatement } from "../database/statements";
import { requireRow } from "../http/errors";
import { IS_UNEXPORTED } from "./exportHistory";
import type { ExportFilter, InvoiceSearchResult } from "./schemas";
import { type InvoiceRow, invoices } from "./tables";

const SEARCHABLE_COLUMNS = [
  invoices.number,
  invoices.buyerName,
  invoices.jobNumber,
  invoices.reference,
];

const findInvoice = defineFind(invoices, [invoices.id]);

const getJobInvoicesStatement = defineStatement((database) =>
  database
    .select()
    .from(invoices)
    .where(eq(invoices.jobId, sql.placeholder("jobId")))
    .orderBy(desc(invoices.number))
    .prepare(),
);

function matchExportableInvoices({
  fromDate,
  toDate,
  shouldOmitExported,
}: ExportFilter): SQL | undefined {
  return and(
    isNull(invoices.voidedAt),
    between(invoices.issueDate, fromDate, toDate),
    shouldOmitExported ? IS_UNEXPORTED : undefined,
  );
}

export function getInvoice(database: Database, invoiceId: string): InvoiceRow {
  return requireRow(findInvoice(database, invoiceId), "invoice");
}

/** Returns a job's invoices, void ones included, newest first. */
export function listJobInvoices(database: Database, jobId: string): InvoiceRow[] {
  return getJobInvoicesStatement(database).all({ jobId });
}

/** Returns one page of the matching invoices, newest first. */
export function searchInvoices(database: Database, search: SearchQuery): InvoiceSearchResult {
  const condition = matchWords(SEARCHABLE_COLUMNS, search.text);
  const { offset, ...pageInfo } = getPageInfo(
    countRows(database, invoices, condition),
    search.page,
    PAGE_SIZE,
  );
  // This subquery reads only the index `invoices_search`, which is far smaller than the rows.
  const invoiceNumbers = database
    .select({ number: invoices.number })
    .from(invoices)
    .where(condition)
    .orderBy(desc(invoices.number))
    .limit(PAGE_SIZE)
    .offset(offset);
  const rows = database
    .select()
    .from(invoices)
    .where(inArray(invoices.number, invoiceNumbers))
    .orderBy(desc(invoices.number))
    .all();
  return { ...pageInfo, invoices: rows };
}

export function countExportableInvoices(database: Database, filter: ExportFilter): number {
  return countRows(database, invoices, matchExportableInvoices(filter));
}

/** Returns the invoices that match `filter` and are not void. Both dates are inclusive. */
export function listExportableInvoices(
  database: Database,
  filter: ExportFilter,
): Pick<InvoiceRow, "id" | "number">[] {
  return database
    .select({ id: invoices.id, number: invoices.number })
    .from(invoices)
    .where(matchExportableInvoices(filter))
    .orderBy(invoices.number)
    .all();
}
