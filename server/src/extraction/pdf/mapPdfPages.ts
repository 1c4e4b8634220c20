import { MAX_DOCKET_PAGE_COUNT } from "@utebook/domain/limits";

import { UnreadableFileError } from "../outcome";
import { createPdfium, type PdfPage } from "./pdfium";

const FPDF_ERR_PASSWORD = 4;

/** Maps the first `MAX_DOCKET_PAGE_COUNT` pages of the PDF in `bytes`, one at a time. */
export async function mapPdfPages<TResult>(
  bytes: Buffer,
  mapPage: (page: PdfPage) => Promise<TResult>,
): Promise<TResult[]> {
  const pdfium = await createPdfium();
  const pointer = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, pointer);
  const document = pdfium._FPDF_LoadMemDocument(pointer, bytes.length, 0);
  if (document === 0) {
    const needsPassword = pdfium._FPDF_GetLastError() === FPDF_ERR_PASSWORD;
    throw new UnreadableFileError(needsPassword ? "passwordRequired" : "damagedPdf");
  }

  const results: TResult[] = [];
  const pageCount = Math.min(pdfium._FPDF_GetPageCount(document), MAX_DOCKET_PAGE_COUNT);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const handle = pdfium._FPDF_LoadPage(document, pageIndex);
    if (handle === 0) {
      throw new UnreadableFileError("damagedPdf");
    }
    results.push(await mapPage({ pdfium, handle }));
    pdfium._FPDF_ClosePage(handle);
  }
  if (results.length === 0) {
    throw new UnreadableFileError("damagedPdf");
  }
  return results;
}
