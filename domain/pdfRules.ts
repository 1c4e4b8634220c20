import { MAX_PDF_BYTES } from "./limits";

/** PDF readers accept the signature anywhere in this many leading bytes. */
export const PDF_HEADER_BYTE_COUNT = 1_024;

const BYTES_PER_MEGABYTE = 1024 ** 2;

/** Returns why a file cannot be sent as a PDF, or null. `header` is the start of its content. */
export function findPdfError({
  byteCount,
  header,
}: {
  byteCount: number;
  header: string;
}): string | null {
  if (byteCount === 0) {
    return "That file is empty.";
  }
  if (byteCount > MAX_PDF_BYTES) {
    const megabytes = Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
    return `That file is ${megabytes} MB, and the limit is ${MAX_PDF_BYTES / BYTES_PER_MEGABYTE} MB.`;
  }
  return header.includes("%PDF-") ? null : "That file isn’t a PDF.";
}
