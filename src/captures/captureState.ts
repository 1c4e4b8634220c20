import type { CardContact, LocalCapture } from "../entities/captures";
import type { LocalRecord } from "../sync/entityDefinition";
import type { Upload } from "../sync/uploadQueue";

/** A capture with the other records that decide how it is shown. */
export interface CaptureEntry {
  capture: LocalCapture;
  upload?: Upload;
  contact?: LocalRecord<CardContact>;
}

export type CaptureState =
  | "queued"
  | "sending"
  | "sent"
  | "failed"
  | "draft"
  | "approved"
  | "discarded"
  | "cardRead"
  | "contactSaved";

/** Returns why the office could not take or open the capture, or null. */
export function findFailureMessage({ capture, upload }: CaptureEntry): string | null {
  const recordRejection = capture.status === "queued" ? capture.rejection : null;
  return (recordRejection ?? upload?.rejection)?.message ?? capture.error;
}

/** Returns why a queued capture's last upload failed, or null. Being offline is not a failure. */
export function findUploadFailureMessage({ upload }: CaptureEntry): string | null {
  const failure = upload?.failure;
  if (!failure || failure.kind === "unreachable") {
    return null;
  }
  return failure.kind === "officeError"
    ? failure.message
    : "Open Sync status to see why it didn’t send.";
}

export function getCaptureState(entry: CaptureEntry): CaptureState {
  const { capture, upload, contact } = entry;
  if (contact) {
    return "contactSaved";
  }
  if (findFailureMessage(entry) !== null) {
    return "failed";
  }
  if (capture.status === "processed") {
    return capture.bill?.status ?? "cardRead";
  }
  return upload && upload.progress !== null ? "sending" : capture.status;
}

export function isAwaitingOffice(entry: CaptureEntry): boolean {
  return ["queued", "sending", "sent"].includes(getCaptureState(entry));
}
