import { isDeepStrictEqual } from "node:util";

import { openDatabase } from "../database/database";
import { serveTasks } from "../processes/serveTasks";
import { resolveMapping } from "./priceFiles/mapping";
import {
  type ParsedTable,
  parseTable,
  requireItems,
  summarizeTable,
} from "./priceFiles/parseTable";
import { PriceFileError } from "./priceFiles/priceFileError";
import { readTable, type Table } from "./priceFiles/readTable";
import type { ColumnMapping, ImportReport, PriceFilePreview } from "./schemas";
import { deleteUnusedShards, type NewList, stageList } from "./stageList";

interface StagingTarget extends Omit<NewList, "items"> {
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

interface LoadedFile {
  filePath: string;
  table: Table;
  parsed: ParsedTable;
}

const PREVIEW_ITEM_COUNT = 8;

/** A file is previewed several times and then imported, so the work in `previous` is reused. */
async function loadFile(task: PriceFileTask, previous: LoadedFile | null): Promise<LoadedFile> {
  const { filePath } = task;
  const table = previous?.filePath === filePath ? previous.table : await readTable(filePath);
  const mapping = resolveMapping(table, task.mapping);
  return previous?.table === table && isDeepStrictEqual(previous.parsed.mapping, mapping)
    ? previous
    : { filePath, table, parsed: parseTable(table, mapping) };
}

function createPreview(parsed: ParsedTable): PriceFilePreview {
  const { columnNames, mapping, items } = parsed;
  return {
    ...summarizeTable(parsed),
    columnNames,
    mapping,
    items: items.slice(0, PREVIEW_ITEM_COUNT),
  };
}

function stageTable(
  parsed: ParsedTable,
  { databasePath, ...list }: StagingTarget,
  reportProgress: (fraction: number) => void,
): ImportReport {
  const { items } = requireItems(parsed);
  const database = openDatabase(databasePath);
  try {
    // The server's commit, which publishes the list, flushes these writes with its own.
    database.$client.pragma("synchronous = NORMAL");
    deleteUnusedShards(database);
    return {
      ...summarizeTable(parsed),
      ...stageList(database, { ...list, items }, reportProgress),
    };
  } finally {
    database.$client.close();
  }
}

function servePriceFileTasks(): void {
  let loadedFile: LoadedFile | null = null;

  serveTasks<PriceFileTask, PriceFileResult>(async (task, reportProgress) => {
    try {
      loadedFile = await loadFile(task, loadedFile);
      return task.target
        ? { report: stageTable(loadedFile.parsed, task.target, reportProgress) }
        : { preview: createPreview(loadedFile.parsed) };
    } catch (error) {
      if (error instanceof PriceFileError) {
        return { errorMessage: error.message };
      }
      throw error;
    }
  });
}

servePriceFileTasks();
