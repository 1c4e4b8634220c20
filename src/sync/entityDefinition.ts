import type { z } from "zod";

import type { UploadRequest } from "../api/officeClient";
import type { EntityName, Rejection } from "../api/types";

export interface BaseRecord {
  id: string;
}

/** An upload whose files are named as in `AttachmentFiles`. */
export type AttachmentRequest = UploadRequest<{ fileName: string; mimeType: string }>;

export interface EntityDefinition<TRecord extends BaseRecord = BaseRecord> {
  name: EntityName;
  /** Parses a record from the office, from storage or from a screen, and strips other fields. */
  schema: z.ZodType<TRecord>;
  /**
   * Optional fields that are kept only in the secure store, and only until the office accepts them.
   * Screens never read them back. A save that omits one keeps the value that is still unsent.
   */
  secureFields?: readonly string[];
  /** Present when each record has files, which the upload loop sends after the record. */
  attachments?: {
    /** Returns when the office received the files, or null while it lacks them. */
    getUploadTime(record: TRecord): string | null;
    createRequest(record: TRecord): AttachmentRequest;
  };
}

export type SyncState = "pending" | "synced" | "rejected";

/** A record as screens see it: the office's copy, or the worker's unsent change in its place. */
export type LocalRecord<TRecord extends BaseRecord = BaseRecord> = TRecord & {
  syncState: SyncState;
  /** Why the office rejected the last change. After a lock, `syncState` is `synced` beside it. */
  rejection: Rejection | null;
};

export interface RecordReference {
  entity: string;
  entityId: string;
}

export function getRecordKey({ entity, entityId }: RecordReference): string {
  return `${entity}.${entityId}`;
}
