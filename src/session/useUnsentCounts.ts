import { getRecordKey } from "../sync/entityDefinition";
import { useSession } from "./contexts";
import { useObservable } from "./useObservable";

interface UnsentCounts {
  /** The records of which the office lacks a change or a file, including those that it refused. */
  unsentCount: number;
  rejectedCount: number;
}

export function useUnsentCounts(): UnsentCounts {
  const { records, uploadQueue } = useSession();
  const entries = [...useObservable(records.outboxItems), ...useObservable(uploadQueue.uploads)];
  return {
    unsentCount: new Set(entries.map(getRecordKey)).size,
    rejectedCount: entries.filter((entry) => entry.rejection).length,
  };
}
