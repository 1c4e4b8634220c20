import type { ProgressListener, UploadFile } from "../device/transport";
import type { CatalogueCursor, CataloguePage, PullResponse, PushResponse, SyncItem } from "./types";

export interface UploadRequest<TFile = UploadFile> {
  method: "POST" | "PUT";
  path: string;
  fields: Record<string, string>;
  files: TFile[];
}

/** The office as the sync loops see it. A request that fails rejects with `OfficeError`. */
export interface OfficeClient {
  /** With `cursor`, the response can also hold the next page of other changes. */
  pushItems(position: string | null, items: SyncItem[], cursor?: number): Promise<PushResponse>;
  pullChanges(position: string | null, cursor: number): Promise<PullResponse>;
  pullCatalogue(cursor: CatalogueCursor): Promise<CataloguePage>;
  uploadFiles(request: UploadRequest, onProgress: ProgressListener): Promise<void>;
}
