import { setImmediate } from "node:timers/promises";

import type { LocalDate } from "@utebook/domain/localDate";
import Papa from "papaparse";

// Text that a spreadsheet would run as a formula. A plain negative number is not escaped.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;
const BATCH_SIZE = 200;

/** Starts a file that people open in Excel, which otherwise decodes it as Windows-1252. */
export const BYTE_ORDER_MARK = "\uFEFF";

/** Formats rows so that no cell can run as a spreadsheet formula. */
export function formatRows(rows: string[][], delimiter = ","): string {
  return rows.length === 0
    ? ""
    : `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Yields `header`, then the text of each batch of `ids`. Other requests run between batches. */
export async function* streamBatches<TId>(
  header: string,
  ids: TId[],
  formatBatch: (batchIds: TId[]) => string,
): AsyncGenerator<string> {
  yield header;
  for (let offset = 0; offset < ids.length; offset += BATCH_SIZE) {
    yield formatBatch(ids.slice(offset, offset + BATCH_SIZE));
    await setImmediate();
  }
}

/** `11/01/2027`, as Xero and MYOB expect. It runs for every row, and Day.js is far slower. */
export function formatExportDate(date: LocalDate): string {
  return date.split("-").reverse().join("/");
}

/** `1030.63` */
export function formatExportAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}
