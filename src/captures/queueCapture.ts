import {
  type Capture,
  captureEntity,
  createCapture,
  getCaptureFileName,
} from "../entities/captures";
import type { Session } from "../session/session";

/** Stores the temporary files at `fileUris`, then the record that queues them for the office. */
export async function queueCapture(
  { attachments, records }: Pick<Session, "attachments" | "records">,
  values: Partial<Capture> & Pick<Capture, "id" | "kind" | "capturedAt">,
  fileUris: string[],
): Promise<void> {
  const capture = createCapture({ ...values, fileCount: fileUris.length });
  for (const [fileIndex, uri] of fileUris.entries()) {
    await attachments.addFile(getCaptureFileName(capture, fileIndex), uri);
  }
  await records.saveRecord(captureEntity, capture);
}
