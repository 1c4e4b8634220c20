import { rm } from "node:fs/promises";

import type { Config } from "../config";
import { getStoredFilePath } from "../files/storedFiles";
import type { CaptureRow } from "./tables";

export function getPageFileName(captureId: string, pageIndex: number): string {
  return `capture-${captureId}-${pageIndex}.jpg`;
}

function listPageFileNames(captureId: string, pageCount: number): string[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => getPageFileName(captureId, pageIndex));
}

/** Returns the stored name of a file that the phone uploads. */
export function getUploadFileName({ id, mime }: CaptureRow, fileIndex: number): string {
  return mime === "application/pdf" ? `capture-${id}.pdf` : getPageFileName(id, fileIndex);
}

/** Returns the console URL of each page. */
export function listPageUrls({ id, pageCount }: CaptureRow): string[] {
  return Array.from(
    { length: pageCount },
    (_, pageIndex) => `/api/captures/${id}/pages/${pageIndex}`,
  );
}

export function getPdfUrl({ id, mime }: CaptureRow): string | null {
  return mime === "application/pdf" ? `/api/captures/${id}/pdf` : null;
}

export async function deleteCaptureFiles(config: Config, capture: CaptureRow): Promise<void> {
  const pageFileNames = listPageFileNames(capture.id, capture.pageCount);
  for (const fileName of [getUploadFileName(capture, 0), ...pageFileNames]) {
    await rm(getStoredFilePath(config, fileName), { force: true });
  }
}
