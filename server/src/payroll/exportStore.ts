import type { LocalDate } from "@utebook/domain/localDate";
import {
  and,
  countDistinct,
  desc,
  eq,
  getTableColumns,
  inArray,
  max,
  type SQL,
  sql,
  type SQLWrapper,
  sum,
} from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { getPageInfo, type PageInfo } from "../database/pagination";
import { defineInsert } from "../database/statements";
import { historyEntries } from "../history/tables";
import { requireRow } from "../http/errors";
import type { EntityKey } from "../sync/entityDefinition";
import type { ExportSummary } from "./schemas";
import { type PayrollExportRow, payrollExports, type PayrollLine, payrollLines } from "./tables";

const PAGE_SIZE = 8;

const FILE_ORDER = [
  sql`${payrollLines.workerName} collate nocase`,
  payrollLines.date,
  payrollLines.id,
];

export const insertLine = defineInsert(payrollLines);

export function getExport(database: Database, exportNumber: number): PayrollExportRow {
  return requireRow(
    database.select().from(payrollExports).where(eq(payrollExports.number, exportNumber)).get(),
    "export",
  );
}

export function findLastExport(database: Database): PayrollExportRow | undefined {
  return database.select().from(payrollExports).orderBy(desc(payrollExports.number)).get();
}

/** Returns the newest exports first. `page` starts at 1. */
export function listExportPage(
  database: Database,
  page: number,
): PageInfo & { rows: PayrollExportRow[] } {
  const exportCount = findLastExport(database)?.number ?? 0;
  const { offset, ...pageInfo } = getPageInfo(exportCount, page, PAGE_SIZE);
  const rows = database
    .select()
    .from(payrollExports)
    .orderBy(desc(payrollExports.number))
    .limit(PAGE_SIZE)
    .offset(offset)
    .all();
  return { ...pageInfo, rows };
}

/** Returns the query for the ids of the `entity` records that changed after `lastExport`. */
export function selectChangedIds(entity: EntityKey, lastExport: PayrollExportRow): SQL {
  return sql`select ${historyEntries.entityId} from ${historyEntries}
    where ${historyEntries.id} > ${lastExport.lastHistoryEntryId}
    and ${historyEntries.entity} = ${entity.name}`;
}

/** Returns the exported lines of the sources that `sourceIds` selects, oldest first. */
export function listSourceLines(
  database: Database,
  sourceType: PayrollLine["sourceType"],
  sourceIds: SQLWrapper,
): PayrollLine[] {
  const { id, exportNumber, ...lineColumns } = getTableColumns(payrollLines);
  return database
    .select(lineColumns)
    .from(payrollLines)
    .where(and(eq(payrollLines.sourceType, sourceType), inArray(payrollLines.sourceId, sourceIds)))
    .orderBy(id)
    .all();
}

/** Returns the ids of an export's lines, in file order. */
export function listExportLineIds(database: Database, exportNumber: number): number[] {
  return database
    .select({ id: payrollLines.id })
    .from(payrollLines)
    .where(eq(payrollLines.exportNumber, exportNumber))
    .orderBy(...FILE_ORDER)
    .all()
    .map(({ id }) => id);
}

/** Returns the lines that have `lineIds`, in file order. */
export function listLines(database: Database, lineIds: number[]): PayrollLine[] {
  return database
    .select()
    .from(payrollLines)
    .where(inArray(payrollLines.id, lineIds))
    .orderBy(...FILE_ORDER)
    .all();
}

export function summarizeExport(database: Database, row: PayrollExportRow): ExportSummary {
  const totals = database
    .select({
      workerCount: countDistinct(payrollLines.workerId),
      centihours: sum(payrollLines.centihours).mapWith(Number),
    })
    .from(payrollLines)
    .where(eq(payrollLines.exportNumber, row.number))
    .get();
  return { ...row, ...requireRow(totals, "export") };
}

/** Call it in the transaction that inserts the export's lines. */
export function insertExport(
  { database, getCurrentTime }: OfficeContext,
  toDate: LocalDate,
): PayrollExportRow {
  const lastHistoryEntry = database
    .select({ id: max(historyEntries.id) })
    .from(historyEntries)
    .get();
  return database
    .insert(payrollExports)
    .values({ toDate, lastHistoryEntryId: lastHistoryEntry?.id ?? 0, createdAt: getCurrentTime() })
    .returning()
    .get();
}
