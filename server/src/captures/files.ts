import { rm } from "node:fs/promises";

import type { Config } from "../config";
import { getStoredFilePath } from "../files/storedFiles";
import type { CaptureRow } from "./tables";

export function getPageFileName(captureId: string, pageIndex: number): string {
  return `capture-${captureId}-${pageIndex}.jpg`;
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

export async function deletePageFiles(
  config: Config,
  captureId: string,
  pageCount: number,
): Promise<void> {
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    await rm(getStoredFilePath(config, getPageFileName(captureId, pageIndex)), { force: true });
  }
}

export async function deleteCaptureFiles(config: Config, capture: CaptureRow): Promise<void> {
  await rm(getStoredFilePath(config, getUploadFileName(capture, 0)), { force: true });
  await deletePageFiles(config, capture.id, capture.pageCount);
}
