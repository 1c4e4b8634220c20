import { readFile, stat } from "node:fs/promises";

import { MAX_PRICE_FILE_BYTES } from "@utebook/domain/limits";
import Papa from "papaparse";

import type { RowWarning } from "../schemas";
import { cleanCell } from "./cells";
import { findHeader, HEADER_SEARCH_ROW_COUNT } from "./headers";
import { PriceFileError } from "./priceFileError";
import { readWorkbook } from "./workbook";

export interface Table {
  /** Unique and never blank. */
  columnNames: string[];
  /** The rows below the header. */
  rows: string[][];
  /** The number of `rows[0]` as a spreadsheet shows it. */
  firstRowNumber: number;
  warnings: RowWarning[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const MIN_HEADER_FIELD_COUNT = 2;
const MAX_COLUMN_COUNT = 1_024;
const MAX_LINE_COUNT = 2_000_000;
const ZIP_SIGNATURE = "504b0304";
const UNSUPPORTED_FORMATS: Record<string, string> = {
  d0cf11e0: "That is an old XLS workbook, or one with a password. Save it as XLSX or CSV UTF-8.",
  "25504446": "That is a PDF. Ask the supplier for the price list as CSV or XLSX.",
};

function countFilledCells(rows: string[][]): number[] {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.filter(cleanCell).length);
}

/** Orders candidate delimiters or sheets: most recognised headings first, then most cells. */
function compareCandidates(left: { rows: string[][] }, right: { rows: string[][] }): number {
  return (
    findHeader(right.rows).fieldCount - findHeader(left.rows).fieldCount ||
    Math.max(0, ...countFilledCells(right.rows)) - Math.max(0, ...countFilledCells(left.rows))
  );
}

/** Unrecognised headings are in the first full row, unless it holds a number. Returns -1 for none. */
function findHeaderIndex(rows: string[][]): number {
  const header = findHeader(rows);
  if (header.fieldCount >= MIN_HEADER_FIELD_COUNT) {
    return header.rowIndex;
  }
  const cellCounts = countFilledCells(rows);
  const rowIndex = cellCounts.indexOf(Math.max(...cellCounts));
  return rows[rowIndex]?.some((cell) => /^\$?\d[\d.,]*$/.test(cleanCell(cell))) ? -1 : rowIndex;
}

function createTable(rows: string[][], warnings: RowWarning[] = []): Table {
  if (!countFilledCells(rows).some((cellCount) => cellCount > 1)) {
    throw new PriceFileError("That file has no rows with both a description and a price.");
  }
  const headerIndex = findHeaderIndex(rows);
  const headings = rows[headerIndex];
  const columnCount =
    headings?.length ??
    Math.max(...rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.length));
  const columnNames: string[] = [];
  for (let index = 0; index < Math.min(columnCount, MAX_COLUMN_COUNT); index += 1) {
    const name = cleanCell(headings?.[index] ?? "") || `Column ${index + 1}`;
    columnNames.push(columnNames.includes(name) ? `${name} (column ${index + 1})` : name);
  }
  return {
    columnNames,
    rows: rows.slice(headerIndex + 1),
    firstRowNumber: headerIndex + 2,
    warnings,
  };
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    const message = "That file isn’t UTF-8 text. Save it as CSV UTF-8 or XLSX and try again.";
    throw new PriceFileError(message, { cause });
  }
}

/** The CSV parser allocates an array for every line, even an empty one. */
function requireBoundedLineCount(text: string): void {
  if (["\n", "\r"].some((end) => text.split(end, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT)) {
    throw new PriceFileError(
      `That file is over the limit of ${MAX_LINE_COUNT / 1e6} million lines.`,
    );
  }
}

function readCsvTable(bytes: Buffer): Table {
  const decodedText = decodeText(bytes);
  requireBoundedLineCount(decodedText);
  const text = decodedText.replace(/\r{0,2}\n|\r/g, "\n");
  const [bestCandidate] = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data,
  })).sort(compareCandidates);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: bestCandidate?.delimiter });
  // An unpaired quote joins the rows after it into one cell, so no later row can be trusted.
  const [error] = errors;
  if (error) {
    throw new PriceFileError(
      `Row ${(error.row ?? 0) + 1} has a quote mark (") that isn’t closed or doubled. Correct it and try again.`,
    );
  }
  return createTable(data);
}

async function readWorkbookTable(bytes: Buffer): Promise<Table> {
  const [bestSheet, ...otherSheets] = (await readWorkbook(bytes)).sort(compareCandidates);
  const warnings = otherSheets
    .filter((sheet) => findHeader(sheet.rows).fieldCount >= MIN_HEADER_FIELD_COUNT)
    .map(({ name }) => ({
      rowNumber: 1,
      message: `The sheet "${name}" was left out. Only "${bestSheet?.name}" was read.`,
    }));
  return createTable(bestSheet?.rows ?? [], warnings);
}

/** Reads a CSV or XLSX file. Its content decides which, because extensions are often wrong. */
export async function readTable(filePath: string): Promise<Table> {
  if ((await stat(filePath)).size > MAX_PRICE_FILE_BYTES) {
    throw new PriceFileError(
      `That file is over the limit of ${MAX_PRICE_FILE_BYTES / 1024 ** 2} MB.`,
    );
  }
  const bytes = await readFile(filePath);
  const signature = bytes.toString("hex", 0, 4);
  if (signature in UNSUPPORTED_FORMATS) {
    throw new PriceFileError(UNSUPPORTED_FORMATS[signature]);
  }
  return signature === ZIP_SIGNATURE ? readWorkbookTable(bytes) : readCsvTable(bytes);
}
