import type { OfficeClient } from "../api/officeClient";
import { OfficeError } from "../api/officeError";
import type { Rejection } from "../api/types";
import { TransportError, type UploadFile } from "../device/transport";
import { Observable } from "../storage/observable";
import type { AttachmentFiles } from "./attachmentFiles";
import type {
  AttachmentRequest,
  EntityDefinition,
  LocalRecord,
  RecordReference,
} from "./entityDefinition";
import type { Replica } from "./replica";
import { type SyncFailure, toSyncFailure } from "./syncFailure";

interface UploadState {
  /** From 0 to 1 while the files are being sent, otherwise null. */
  progress: number | null;
  /** Why the office will not take the files. They are not sent again until the worker asks. */
  rejection: Rejection | null;
  /** Why the last attempt failed. The loop tries again. */
  failure: SyncFailure | null;
  failureCount: number;
  isSent: boolean;
}

export interface Upload extends RecordReference, UploadState {
  record: LocalRecord;
  request: AttachmentRequest;
}

const INITIAL_STATE: UploadState = {
  progress: null,
  rejection: null,
  failure: null,
  failureCount: 0,
  isSent: false,
};

/** Returns null for a failure that is not about the files, which the loop retries. */
function toRejection(error: unknown): Rejection | null {
  if (error instanceof TransportError) {
    return { reason: error.code, message: "This phone can no longer read the file." };
  }
  const isClientError = error instanceof OfficeError && error.status !== null && error.status < 500;
  return isClientError && error.code !== "unauthorized"
    ? { reason: error.code, message: error.message }
    : null;
}

function isServerError(error: unknown): error is OfficeError {
  return error instanceof OfficeError && error.status !== null && error.status >= 500;
}

/**
 * The records whose files are on this phone and not yet at the office. Nothing about the queue is
 * stored: each record says whether the office has its files, which also covers a restored backup.
 */
export class UploadQueue {
  readonly uploads = new Observable<Upload[]>([]);
  /** The failure of the first upload that has one. */
  readonly failure = new Observable<SyncFailure | null>(null);
  /** By record id, until the record itself says that the office has its files. */
  private readonly states = new Map<string, UploadState>();
  private epochId: string | undefined;
  private readonly entities: EntityDefinition[];

  constructor(
    private readonly replica: Replica,
    private readonly files: AttachmentFiles,
    entities: EntityDefinition[],
    private readonly onUploadReady: () => void,
  ) {
    this.entities = entities.filter((entity) => entity.attachments);
    this.epochId = replica.checkpoints.getEpochId();
    this.refreshUploads();
    replica.checkpoints.checkpoint.subscribe(() => this.resetStatesInNewEpoch());
    for (const entity of this.entities) {
      replica.getView(entity.name).subscribe(() => {
        this.refreshUploads();
        onUploadReady();
      });
    }
  }

  /** One pass of the upload loop. `onUploaded` runs after each upload that the office takes. */
  async sendUploads(client: OfficeClient, onUploaded: () => void): Promise<void> {
    const failedIds = new Set<string>();
    let serverError: OfficeError | null = null;
    for (
      let upload = this.findNextUpload(failedIds);
      upload;
      upload = this.findNextUpload(failedIds)
    ) {
      try {
        await this.sendUpload(upload, client, onUploaded);
      } catch (error) {
        // Without a connection, each remaining upload would wait for its own timeout.
        if (!isServerError(error)) {
          throw error;
        }
        failedIds.add(upload.entityId);
        serverError = error;
      }
    }
    if (serverError) {
      throw serverError;
    }
  }

  retryUpload({ entityId }: Upload): void {
    this.updateState(entityId, INITIAL_STATE);
    this.onUploadReady();
  }

  /** Clears every failure and skips the loop's backoff. */
  retryFailedUploads(): void {
    for (const [entityId, state] of this.states) {
      this.states.set(entityId, { ...state, failure: null });
    }
    this.refreshUploads();
    this.onUploadReady();
  }

  /** Resolves after a success or a rejection, and rethrows any other failure. */
  private async sendUpload(
    { entityId, request, failureCount }: Upload,
    client: OfficeClient,
    onUploaded: () => void,
  ): Promise<void> {
    const { epochId } = this;
    const setResult = (result: Partial<UploadState>): void =>
      this.updateState(
        entityId,
        epochId === this.epochId ? { ...INITIAL_STATE, ...result } : INITIAL_STATE,
      );
    try {
      const files = await this.locateFiles(request);
      await client.uploadFiles({ ...request, files }, (progress) =>
        this.updateState(entityId, { progress }),
      );
      setResult({ isSent: true });
      onUploaded();
    } catch (error) {
      const rejection = toRejection(error);
      if (!rejection) {
        setResult({ failure: toSyncFailure(error), failureCount: failureCount + 1 });
        throw error;
      }
      setResult({ rejection });
    }
  }

  /** A restore can undo an upload, and the office rejects files until their record is sent again. */
  private resetStatesInNewEpoch(): void {
    const epochId = this.replica.checkpoints.getEpochId();
    if (epochId !== this.epochId) {
      this.epochId = epochId;
      this.states.clear();
      this.refreshUploads();
      this.onUploadReady();
    }
  }

  /**
   * Prefers the upload with the fewest failures, so that one that times out cannot block the rest.
   * The office takes files only for a record that it has.
   */
  private findNextUpload(excludedIds: ReadonlySet<string>): Upload | undefined {
    return this.uploads
      .getValue()
      .filter(({ entityId, rejection }) => !rejection && !excludedIds.has(entityId))
      .sort((left, right) => left.failureCount - right.failureCount)
      .find((upload) => this.replica.findConfirmed(upload)?.record);
  }

  private locateFiles({ files }: AttachmentRequest): Promise<UploadFile[]> {
    return Promise.all(
      files.map(async (file) => {
        const uri = await this.files.getFileUri(file.fileName);
        if (uri === null) {
          throw new TransportError("fileUnreadable", `Attachment ${file.fileName} does not exist`);
        }
        return { ...file, fieldName: "file", uri };
      }),
    );
  }

  private updateState(entityId: string, changes: Partial<UploadState>): void {
    this.states.set(entityId, { ...(this.states.get(entityId) ?? INITIAL_STATE), ...changes });
    this.refreshUploads();
  }

  private refreshUploads(): void {
    const uploads: Upload[] = [];
    for (const { name, attachments } of this.entities) {
      for (const record of this.replica.getView(name).getValue().values()) {
        // An unsent edit holds the upload time from when it was made.
        const confirmed = this.replica.findConfirmed({ entity: name, entityId: record.id });
        if (attachments?.getUploadTime(confirmed?.record ?? record) === null) {
          const state = this.states.get(record.id) ?? INITIAL_STATE;
          uploads.push({
            entity: name,
            entityId: record.id,
            record,
            request: attachments.createRequest(record),
            ...state,
          });
        } else {
          this.states.delete(record.id);
        }
      }
    }
    const hasFiles = ({ request }: Upload): boolean =>
      request.files.every(({ fileName }) => this.files.hasFile(fileName));
    this.uploads.setValue(uploads.filter((upload) => !upload.isSent && hasFiles(upload)));
    this.failure.setValue(this.uploads.getValue().find(({ failure }) => failure)?.failure ?? null);
  }
}
