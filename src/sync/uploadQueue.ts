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

interface UploadState {
  /** From 0 to 1 while the files are being sent, otherwise null. */
  progress: number | null;
  /** Why the office will not take the files. They are not sent again until the worker asks. */
  rejection: Rejection | null;
  isSent: boolean;
}

export interface Upload extends RecordReference, UploadState {
  record: LocalRecord;
  request: AttachmentRequest;
}

const WAITING: UploadState = { progress: null, rejection: null, isSent: false };

/** Returns null for a failure that is not about the files, which the loop retries. */
function toRejection(error: unknown): Rejection | null {
  if (error instanceof TransportError) {
    return { reason: error.code, message: "This phone can no longer read the file." };
  }
  const isRefusal = error instanceof OfficeError && error.status !== null && error.status < 500;
  return isRefusal && error.code !== "unauthorized"
    ? { reason: error.code, message: error.message }
    : null;
}

/**
 * The records whose files are on this phone and not yet at the office. Nothing about the queue is
 * stored: each record says whether the office has its files, which also covers a restored backup.
 */
export class UploadQueue {
  readonly uploads = new Observable<Upload[]>([]);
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
    for (let upload = this.findReadyUpload(); upload; upload = this.findReadyUpload()) {
      const { record, request } = upload;
      const { epochId } = this;
      const setResult = (result: Partial<UploadState>): void =>
        this.setState(record, epochId === this.epochId ? result : WAITING);
      try {
        const files = await this.locateFiles(request);
        await client.uploadFiles({ ...request, files }, (progress) =>
          this.setState(record, { progress }),
        );
        setResult({ isSent: true });
        onUploaded();
      } catch (error) {
        const rejection = toRejection(error);
        setResult({ rejection });
        if (!rejection) {
          throw error;
        }
      }
    }
  }

  retryUpload({ record }: Upload): void {
    this.setState(record, WAITING);
    this.onUploadReady();
  }

  /** A restore can undo an upload, and the office refuses files until their record is sent again. */
  private resetStatesInNewEpoch(): void {
    const epochId = this.replica.checkpoints.getEpochId();
    if (epochId !== this.epochId) {
      this.epochId = epochId;
      this.states.clear();
      this.refreshUploads();
      this.onUploadReady();
    }
  }

  /** The office takes files only for a record that it has. */
  private findReadyUpload(): Upload | undefined {
    return this.uploads
      .getValue()
      .find((upload) => !upload.rejection && this.replica.findConfirmed(upload)?.record);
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

  private setState(record: LocalRecord, state: Partial<UploadState>): void {
    this.states.set(record.id, { ...WAITING, ...state });
    this.refreshUploads();
  }

  private refreshUploads(): void {
    const uploads: Upload[] = [];
    for (const { name, attachments } of this.entities) {
      for (const record of this.replica.getView(name).getValue().values()) {
        // An unsent edit holds the upload time from when it was made.
        const confirmed = this.replica.findConfirmed({ entity: name, entityId: record.id });
        if (attachments?.getUploadTime(confirmed?.record ?? record) === null) {
          const state = this.states.get(record.id) ?? WAITING;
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
  }
}
