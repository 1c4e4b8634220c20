import type { PullResponse, PushResponse, SyncItem } from "./types";

/** The office as the sync loops see it. Every method rejects with `OfficeError`. */
export interface OfficeClient {
  pushItems(position: string | null, items: SyncItem[]): Promise<PushResponse>;
  pullChanges(position: string | null, cursor: number): Promise<PullResponse>;
}
