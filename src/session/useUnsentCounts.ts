import { useSession } from "./contexts";
import { useObservable } from "./useObservable";

export interface UnsentCounts {
  /** Everything that the office has not accepted, including what it refused. */
  unsentCount: number;
  refusedCount: number;
}

export function useUnsentCounts(): UnsentCounts {
  const items = useObservable(useSession().records.outboxItems);
  return { unsentCount: items.length, refusedCount: items.filter((item) => item.rejection).length };
}
