import { useSession } from "./contexts";
import { getUnsentCounts, type UnsentCounts } from "./unsentCounts";
import { useObservable } from "./useObservable";

export function useUnsentCounts(): UnsentCounts {
  const { records, uploadQueue } = useSession();
  return getUnsentCounts(useObservable(records.outboxItems), useObservable(uploadQueue.uploads));
}
