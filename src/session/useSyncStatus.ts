import type { LoopStatus } from "../sync/syncLoop";
import { useSession } from "./contexts";
import { useObservable } from "./useObservable";

export interface SyncStatus extends LoopStatus {
  lastSyncAt: string | null;
}

export function useSyncStatus(): SyncStatus {
  const { sync, checkpoint } = useSession();
  const { lastSyncAt } = useObservable(checkpoint);
  return { ...useObservable(sync.recordLoop.status), lastSyncAt };
}
