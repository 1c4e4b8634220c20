import { MAX_PHOTO_EDGE_PIXELS } from "@utebook/domain/limits";
import sharp from "sharp";

import type { PdfPage } from "./pdfium";

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;
const JPEG_QUALITY = 85;

/** Renders a JPEG of a fixed size, so that memory does not depend on the page's dimensions. */
export function renderPdfPage({ pdfium, handle }: PdfPage): Promise<Buffer> {
  const pageWidth = pdfium._FPDF_GetPageWidth(handle);
  const pageHeight = pdfium._FPDF_GetPageHeight(handle);
  const scale = MAX_PHOTO_EDGE_PIXELS / Math.max(pageWidth, pageHeight);
  const width = Math.max(1, Math.round(pageWidth * scale));
  const height = Math.max(1, Math.round(pageHeight * scale));

  const bitmap = pdfium._FPDFBitmap_Create(width, height, 1);
  pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
  pdfium._FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, flags);
  const pointer = pdfium._FPDFBitmap_GetBuffer(bitmap);
  const pixels = pdfium.HEAPU8.slice(pointer, pointer + width * height * 4);
  pdfium._FPDFBitmap_Destroy(bitmap);

  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
