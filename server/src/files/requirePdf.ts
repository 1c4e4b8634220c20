import { createReadStream } from "node:fs";
import { text } from "node:stream/consumers";

import { findPdfError, PDF_HEADER_BYTE_COUNT } from "@utebook/domain/pdfRules";

import { RequestError } from "../http/errors";
import type { ReceivedFile } from "./receiveUpload";

/** Refuses a file unless its content has a PDF header. Nothing is parsed. */
export async function requirePdf({ temporaryPath, byteCount }: ReceivedFile): Promise<void> {
  const header = await text(createReadStream(temporaryPath, { end: PDF_HEADER_BYTE_COUNT - 1 }));
  const message = findPdfError({ byteCount, header });
  if (message !== null) {
    throw new RequestError(415, { code: "invalidPdf", message });
  }
}
