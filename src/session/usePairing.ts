import { useRuntime } from "./contexts";
import type { Pairing } from "./pairingStore";
import { useObservable } from "./useObservable";

/** Returns null in sample mode and before pairing. */
export function usePairing(): Pairing | null {
  return useObservable(useRuntime().pairingStore.pairing);
}
