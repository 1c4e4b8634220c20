import type { PDFiumModule } from "@hyzyla/pdfium";

/** The functions of PDFium's C API that the package exports without declaring. */
interface UndeclaredFunctions {
  _FPDF_InitLibrary(): void;
  _FPDFPage_GetRotation(page: number): number;
  _FPDFText_GetUnicode(textPage: number, index: number): number;
  _FPDFText_GetCharAngle(textPage: number, index: number): number;
  _FPDFText_GetLooseCharBox(textPage: number, index: number, rectPointer: number): number;
  _FPDFBitmap_Create(width: number, height: number, hasAlpha: number): number;
}

export type Pdfium = Awaited<ReturnType<typeof PDFiumModule>> & UndeclaredFunctions;

export interface PdfPage {
  pdfium: Pdfium;
  handle: number;
}

/**
 * Instantiates PDFium's C API, which gives the character positions that the package's classes omit.
 * Everything allocated in the instance is garbage collected with it.
 */
export async function createPdfium(): Promise<Pdfium> {
  // Imported on demand, so that reading a photo does not wait for it.
  const library = await import("@hyzyla/pdfium");
  const pdfium = (await library.PDFiumModule({})) as Pdfium;
  pdfium._FPDF_InitLibrary();
  return pdfium;
}
