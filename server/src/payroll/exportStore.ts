import type { LocalDate } from "@utebook/domain/localDate";
import { countDistinct, desc, eq, getTableColumns, max, type SQL, sum } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { getPageInfo, type PageInfo } from "../database/pagination";
import { defineInsert } from "../database/statements";
import { historyEntries } from "../history/tables";
import { requireRow } from "../http/errors";
import type { ExportSummary } from "./schemas";
import { type PayrollExportRow, payrollExports, type PayrollLine, payrollLines } from "./tables";

const PAGE_SIZE = 8;

const insertLine = defineInsert(payrollLines);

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

export function listLinesWhere(database: Database, condition: SQL | undefined): PayrollLine[] {
  const { id, exportNumber, ...lineColumns } = getTableColumns(payrollLines);
  return database.select(lineColumns).from(payrollLines).where(condition).orderBy(id).all();
}

export function listExportLines(database: Database, exportNumber: number): PayrollLine[] {
  return listLinesWhere(database, eq(payrollLines.exportNumber, exportNumber));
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

export function insertExport(
  { database, getCurrentTime }: OfficeContext,
  toDate: LocalDate,
  lines: PayrollLine[],
): PayrollExportRow {
  return runInTransaction(database, () => {
    const lastHistoryEntry = database
      .select({ id: max(historyEntries.id) })
      .from(historyEntries)
      .get();
    const row = database
      .insert(payrollExports)
      .values({
        toDate,
        lastHistoryEntryId: lastHistoryEntry?.id ?? 0,
        createdAt: getCurrentTime(),
      })
      .returning()
      .get();
    for (const line of lines) {
      insertLine(database, { exportNumber: row.number, ...line });
    }
    return row;
  });
}
