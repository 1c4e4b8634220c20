import type { LoopStatus } from "../sync/syncLoop";
import { useSession } from "./contexts";
import { useObservable } from "./useObservable";

export interface SyncStatus extends LoopStatus {
  /** True when the records have synced and `failure` is that of an upload. */
  isUploadFailure: boolean;
  lastSyncAt: string | null;
}

export function useSyncStatus(): SyncStatus {
  const { sync, uploadQueue, checkpoint } = useSession();
  const { isSyncing, failure: recordFailure } = useObservable(sync.recordLoop.status);
  const uploadFailure = useObservable(uploadQueue.failure);
  const { lastSyncAt } = useObservable(checkpoint);
  return {
    isSyncing,
    failure: recordFailure ?? uploadFailure,
    isUploadFailure: recordFailure === null && uploadFailure !== null,
    lastSyncAt,
  };
}
