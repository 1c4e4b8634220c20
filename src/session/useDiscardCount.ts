import { useState } from "react";

import type { LocalRecord } from "../sync/entityDefinition";

/**
 * Counts the rejected changes to `record` that the worker discards while the caller is mounted. As
 * a form's `key`, it reopens the form with the office's version.
 */
export function useDiscardCount(record: LocalRecord | undefined): number {
  const syncState = record?.syncState;
  const [previousSyncState, setPreviousSyncState] = useState(syncState);
  const [discardCount, setDiscardCount] = useState(0);
  if (syncState !== previousSyncState) {
    setPreviousSyncState(syncState);
    // A change that is sent again becomes `pending` first. A discard leaves the office's copy, if any.
    if (previousSyncState === "rejected" && syncState !== "pending") {
      setDiscardCount(discardCount + 1);
    }
  }
  return discardCount;
}
