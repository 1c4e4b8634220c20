import { and, between, count, desc, eq, isNull, type SQL } from "drizzle-orm";

import type { Database } from "../database/database";
import { getPageInfo } from "../database/pagination";
import { matchWords } from "../database/search";
import { requireRow } from "../http/errors";
import type { InvoicePeriod, InvoiceSearch, InvoiceSearchResult } from "./schemas";
import { type InvoiceRow, invoices } from "./tables";

const PAGE_SIZE = 25;
const SEARCHABLE_COLUMNS = [
  invoices.number,
  invoices.buyerName,
  invoices.jobNumber,
  invoices.reference,
];

function countInvoices(database: Database, condition: SQL | undefined): number {
  return database.select({ value: count() }).from(invoices).where(condition).get()?.value ?? 0;
}

function buildExportCondition({ fromDate, toDate }: InvoicePeriod): SQL | undefined {
  return and(isNull(invoices.voidedAt), between(invoices.issueDate, fromDate, toDate));
}

export function getInvoice(database: Database, invoiceId: string): InvoiceRow {
  return requireRow(
    database.select().from(invoices).where(eq(invoices.id, invoiceId)).get(),
    "invoice",
  );
}

/** Returns a job's invoices, void ones included, newest first. */
export function listJobInvoices(database: Database, jobId: string): InvoiceRow[] {
  return database
    .select()
    .from(invoices)
    .where(eq(invoices.jobId, jobId))
    .orderBy(desc(invoices.number))
    .all();
}

/** Returns one page of the matching invoices, newest first. */
export function searchInvoices(database: Database, search: InvoiceSearch): InvoiceSearchResult {
  const condition = matchWords(SEARCHABLE_COLUMNS, search.text);
  const { offset, ...pageInfo } = getPageInfo(
    countInvoices(database, condition),
    search.page,
    PAGE_SIZE,
  );
  const rows = database
    .select()
    .from(invoices)
    .where(condition)
    .orderBy(desc(invoices.number))
    .limit(PAGE_SIZE)
    .offset(offset)
    .all();
  return { ...pageInfo, invoices: rows };
}

export function countExportableInvoices(database: Database, period: InvoicePeriod): number {
  return countInvoices(database, buildExportCondition(period));
}

/** Returns the invoices issued in `period`, both dates inclusive, that are not void. */
export function listExportableInvoices(database: Database, period: InvoicePeriod): InvoiceRow[] {
  return database
    .select()
    .from(invoices)
    .where(buildExportCondition(period))
    .orderBy(invoices.number)
    .all();
}
