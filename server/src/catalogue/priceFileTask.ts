import { openDatabase } from "../database/database";
import { serveTasks } from "../processes/serveTasks";
import { resolveMapping } from "./priceFiles/mapping";
import { parseImportableTable, parseTable, summarizeTable } from "./priceFiles/parseTable";
import { PriceFileError } from "./priceFiles/priceFileError";
import { readTable, type Table } from "./priceFiles/readTable";
import type { ColumnMapping, ImportReport, PriceFilePreview } from "./schemas";
import { deleteUnusedShards, type NewList, stageList } from "./stageList";

export interface StagingTarget extends Omit<NewList, "items"> {
  databasePath: string;
}

export interface PriceFileTask {
  filePath: string;
  mapping: ColumnMapping | null;
  /** Absent for a preview. */
  target?: StagingTarget;
}

export interface PriceFileResult {
  preview?: PriceFilePreview;
  report?: ImportReport;
  errorMessage?: string;
}

const PREVIEW_ITEM_COUNT = 8;
const READING_PROGRESS_SHARE = 0.4;

function previewTable(table: Table, mapping: ColumnMapping): PriceFilePreview {
  const parsed = parseTable(table, mapping);
  const items = parsed.items.slice(0, PREVIEW_ITEM_COUNT);
  return { ...summarizeTable(parsed), columnNames: table.columnNames, mapping, items };
}

function stageTable(
  table: Table,
  mapping: ColumnMapping,
  { databasePath, ...list }: StagingTarget,
  reportProgress: (fraction: number) => void,
): ImportReport {
  reportProgress(READING_PROGRESS_SHARE);
  const parsed = parseImportableTable(table, mapping);
  const database = openDatabase(databasePath);
  try {
    // The server's commit, which publishes the list, flushes these writes with its own.
    database.$client.pragma("synchronous = NORMAL");
    deleteUnusedShards(database);
    const changeCounts = stageList(database, { ...list, items: parsed.items }, (fraction) =>
      reportProgress(READING_PROGRESS_SHARE + fraction * (1 - READING_PROGRESS_SHARE)),
    );
    return { ...summarizeTable(parsed), ...changeCounts };
  } finally {
    database.$client.close();
  }
}

function servePriceFileTasks(): void {
  // The owner previews one file under several mappings and then imports it, so it is read once.
  let lastRead: { filePath: string; table: Table } | null = null;

  serveTasks<PriceFileTask, PriceFileResult>(async (task, reportProgress) => {
    try {
      if (lastRead?.filePath !== task.filePath) {
        lastRead = { filePath: task.filePath, table: await readTable(task.filePath) };
      }
      const { table } = lastRead;
      const mapping = resolveMapping(table, task.mapping);
      return task.target
        ? { report: stageTable(table, mapping, task.target, reportProgress) }
        : { preview: previewTable(table, mapping) };
    } catch (error) {
      if (error instanceof PriceFileError) {
        return { errorMessage: error.message };
      }
      throw error;
    }
  });
}

servePriceFileTasks();
