import { readFile } from "node:fs/promises";

import { PDF_HEADER_BYTE_COUNT } from "@utebook/domain/pdfRules";

import { mapPdfPages } from "./pdf/mapPdfPages";
import type { PdfPage } from "./pdf/pdfium";
import { readTextLayer } from "./pdf/readTextLayer";
import { renderPdfPage } from "./pdf/renderPdfPage";
import { getRowText, type TextRow } from "./textRows";

/** The import loads the OCR models, once for the process, so a text PDF does not wait for them. */
async function readImageRows(bytes: Buffer): Promise<TextRow[]> {
  const { recognizeImage } = await import("./ocr/recognizeImage");
  return recognizeImage(bytes);
}

async function readScannedPage(page: PdfPage): Promise<TextRow[]> {
  return readImageRows(await renderPdfPage(page));
}

/** A scan may have a text layer that is only the scanner's stamp, or is in a broken encoding. */
function isUsableTextLayer(rows: TextRow[]): boolean {
  const text = rows.map(getRowText).join("\n");
  return (
    /total|amount|balance|invoice|receipt/i.test(text) && /\d\.\d\d(?![.\d])|\$ ?\d/.test(text)
  );
}

/** Reads a photo by OCR, and a PDF by its text layer where it has one. Content decides the format. */
export async function readRows(filePath: string): Promise<TextRow[]> {
  const bytes = await readFile(filePath);
  if (!bytes.subarray(0, PDF_HEADER_BYTE_COUNT).includes("%PDF-")) {
    return readImageRows(bytes);
  }
  const rows = (await mapPdfPages(bytes, async (page) => readTextLayer(page))).flat();
  return isUsableTextLayer(rows) ? rows : (await mapPdfPages(bytes, readScannedPage)).flat();
}
