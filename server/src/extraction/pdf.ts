import { readFile } from "node:fs/promises";

import { type PDFiumDocument, PDFiumLibrary } from "@hyzyla/pdfium";
import { MAX_DOCKET_PAGE_COUNT, MAX_PHOTO_EDGE_PIXELS } from "@utebook/domain/limits";
import sharp from "sharp";

import { UnreadableFileError } from "./outcome";

/** Maps the first `MAX_DOCKET_PAGE_COUNT` pages, one at a time. */
export async function mapPdfPages<TResult>(
  filePath: string,
  mapPage: (document: PDFiumDocument, pageIndex: number) => Promise<TResult>,
): Promise<TResult[]> {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(await readFile(filePath)).catch((error: Error) => {
    throw new UnreadableFileError(
      /password/i.test(error.message) ? "passwordRequired" : "damagedPdf",
      error,
    );
  });
  try {
    const results: TResult[] = [];
    const pageCount = Math.min(document.getPageCount(), MAX_DOCKET_PAGE_COUNT);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      results.push(await mapPage(document, pageIndex));
    }
    return results;
  } finally {
    document.destroy();
    library.destroy();
  }
}

/** Renders at a fixed pixel size, so that memory does not depend on the page's dimensions. */
export async function renderPdfPage(document: PDFiumDocument, pageIndex: number): Promise<Buffer> {
  const page = document.getPage(pageIndex);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = MAX_PHOTO_EDGE_PIXELS / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: "bitmap" });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 85 })
    .toBuffer();
}
