import { getItemIdentity, type PriceListItem } from "@utebook/domain/catalogueShards";

import type { ColumnMapping, ParseSummary, RowWarning } from "../schemas";
import { cleanCell } from "./cells";
import { FIELD_NAMES, type FieldName } from "./headers";
import { parseRow, quoteText, type RowResult, skipRow } from "./parseRow";
import { PriceFileError } from "./priceFileError";
import { detectDecimalMark } from "./prices";
import type { Table } from "./readTable";

export interface ParsedTable {
  columnNames: string[];
  mapping: ColumnMapping;
  items: PriceListItem[];
  warnings: RowWarning[];
  skippedCount: number;
}

const DECIMAL_SAMPLE_ROW_COUNT = 5_000;
// Items with one barcode share a shard, so a placeholder on every row would overfill it.
const MAX_ITEMS_PER_BARCODE = 20;
const MAX_REPORTED_WARNING_COUNT = 1_000;

/** Returns a function that checks each row's item against the earlier ones. */
function createDuplicateFilter(): (result: RowResult, rowNumber: number) => RowResult {
  const firstRowNumbers = new Map<string, number>();
  const barcodeCounts = new Map<string | null, number>();
  return (result, rowNumber) => {
    const { item } = result;
    if (!item) {
      return result;
    }
    const identity = getItemIdentity(item);
    if (firstRowNumbers.has(identity)) {
      return skipRow(`${quoteText(identity)} is already on row ${firstRowNumbers.get(identity)}`);
    }
    firstRowNumbers.set(identity, rowNumber);
    const barcodeCount = (barcodeCounts.get(item.barcode) ?? 0) + 1;
    barcodeCounts.set(item.barcode, barcodeCount);
    if (item.barcode !== null && barcodeCount > MAX_ITEMS_PER_BARCODE) {
      const message = `Barcode left out: ${MAX_ITEMS_PER_BARCODE} other items already have it.`;
      return { item: { ...item, barcode: null }, messages: [message] };
    }
    return result;
  };
}

export function parseTable(table: Table, mapping: ColumnMapping): ParsedTable {
  const { columnNames, rows, firstRowNumber } = table;
  const columnIndexes = new Map(
    FIELD_NAMES.map((name) => [name, columnNames.indexOf(mapping.columns[name] ?? "")]),
  );
  const getCell = (row: string[], fieldName: FieldName): string =>
    cleanCell(row[columnIndexes.get(fieldName) ?? -1] ?? "");
  const decimalMark = detectDecimalMark(
    rows.slice(0, DECIMAL_SAMPLE_ROW_COUNT).map((row) => getCell(row, "price")),
  );
  const filterDuplicate = createDuplicateFilter();
  const parsed: ParsedTable = {
    columnNames,
    mapping,
    items: [],
    warnings: [...table.warnings],
    skippedCount: 0,
  };

  for (const [rowIndex, row] of rows.entries()) {
    if (!row.some(cleanCell)) {
      continue;
    }
    const rowNumber = firstRowNumber + rowIndex;
    const result = row.slice(columnNames.length).some(cleanCell)
      ? skipRow("it has more cells than the header, so its values may be in the wrong columns")
      : parseRow((fieldName) => getCell(row, fieldName), mapping, decimalMark);
    const { item, messages } = filterDuplicate(result, rowNumber);
    parsed.warnings.push(...messages.map((message) => ({ rowNumber, message })));
    if (item) {
      parsed.items.push(item);
    } else {
      parsed.skippedCount += 1;
    }
  }
  return parsed;
}

/** Returns `parsed`, or names the cause when it would replace a supplier's list with nothing. */
export function requireItems(parsed: ParsedTable): ParsedTable {
  for (const fieldName of ["description", "price"] as const) {
    if (parsed.mapping.columns[fieldName] === null) {
      throw new PriceFileError(
        `No column is headed as the ${fieldName}. The columns are ${parsed.columnNames.map(quoteText).join(", ")}.`,
      );
    }
  }
  if (parsed.items.length === 0) {
    const [warning] = parsed.warnings;
    const example = warning ? ` ${warning.message} See row ${warning.rowNumber}.` : "";
    throw new PriceFileError(`That file has no items with a price.${example}`);
  }
  return parsed;
}

export function summarizeTable({
  items,
  warnings,
  skippedCount,
}: Pick<ParsedTable, "items" | "warnings" | "skippedCount">): ParseSummary {
  return {
    itemCount: items.length,
    skippedCount,
    warningCount: warnings.length,
    warnings: warnings.slice(0, MAX_REPORTED_WARNING_COUNT),
  };
}
