import { useSyncExternalStore } from "react";

import type { ReadonlyObservable } from "../storage/observable";

export function useObservable<TValue>(observable: ReadonlyObservable<TValue>): TValue {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
