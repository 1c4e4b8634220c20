import { formatInteger } from "@utebook/domain/textFormats";
import { Unzip, UnzipInflate } from "fflate";
import readXlsxFile from "read-excel-file/node";

import { PriceFileError } from "./priceFileError";

interface Sheet {
  name: string;
  rows: string[][];
}

const BYTES_PER_MEGABYTE = 1024 ** 2;
const MAX_EXPANDED_BYTES = 400 * BYTES_PER_MEGABYTE;
// A real workbook expands about tenfold, except a tiny one that is mostly formatting.
const MAX_EXPANSION_RATIO = 50;
const EXPANSION_ALLOWANCE_BYTES = 10 * BYTES_PER_MEGABYTE;
const MAX_CELL_COUNT = 30_000_000;
const MAX_ROW_COUNT = 1_048_576;
const CHUNK_BYTES = 16_384;
// A tag can straddle two chunks, so each is searched with the end of the previous one.
const CHUNK_OVERLAP_LENGTH = 512;
const FILLED_CELL_PATTERN = /[<:]c(?:\s[^<>]{0,200}?)??\sr=["']([A-Z]+)(\d+)["'][^<>/]{0,200}>/g;
const ROW_PATTERN = /[<:]row(?:\s[^<>]{0,200}?)??\sr=["']([^"'<>]+)/g;
const COLUMN_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";
const CSV_ADVICE = "Save its price list as CSV UTF-8 and import that.";

function getColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1;
  }
  return columnNumber;
}

/** The workbook reader allocates every row that precedes a numbered one, even an empty one. */
function requireValidRowNumbers(text: string): void {
  for (const [, rowNumber] of text.matchAll(ROW_PATTERN)) {
    if (Number(rowNumber) > MAX_ROW_COUNT) {
      throw new PriceFileError(
        `That workbook expands past the limit of ${formatInteger(MAX_ROW_COUNT)} rows. ${CSV_ADVICE}`,
      );
    }
  }
}

/** The workbook reader holds every part and a dense grid of cells in memory, so both are measured first. */
function requireBoundedExpansion(bytes: Buffer): void {
  const maxByteCount = Math.min(
    MAX_EXPANDED_BYTES,
    EXPANSION_ALLOWANCE_BYTES + bytes.length * MAX_EXPANSION_RATIO,
  );
  let byteCount = 0;
  const archive = new Unzip((entry) => {
    let columnCount = 0;
    let rowCount = 0;
    let text = "";
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      text = text.slice(-CHUNK_OVERLAP_LENGTH) + Buffer.from(chunk).toString("latin1");
      requireValidRowNumbers(text);
      for (const [, letters = "", rowNumber] of text.matchAll(FILLED_CELL_PATTERN)) {
        columnCount = Math.max(columnCount, getColumnNumber(letters));
        rowCount = Math.max(rowCount, Number(rowNumber));
      }
      byteCount += chunk.length;
      if (byteCount > maxByteCount || columnCount * rowCount > MAX_CELL_COUNT) {
        throw new PriceFileError(
          `That workbook expands past the limit of ${Math.round(maxByteCount / BYTES_PER_MEGABYTE)} MB or ${MAX_CELL_COUNT / 1e6} million cells. ${CSV_ADVICE}`,
        );
      }
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    archive.push(
      bytes.subarray(offset, offset + CHUNK_BYTES),
      offset + CHUNK_BYTES >= bytes.length,
    );
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    requireBoundedExpansion(bytes);
    return (await readXlsxFile(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map((cell) => String(cell ?? ""))),
    }));
  } catch (cause) {
    throw cause instanceof PriceFileError
      ? cause
      : new PriceFileError(`That file is damaged or isn’t an XLSX workbook. ${CSV_ADVICE}`, {
          cause,
        });
  }
}
