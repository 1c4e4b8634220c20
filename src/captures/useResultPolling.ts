import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useServices } from "../device/ServicesContext";
import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";

const POLL_INTERVAL_MS = 1_500;

/** Syncs often while the worker waits on this screen. After a failure the loop's backoff applies. */
export function useResultPolling(isWaiting: boolean): void {
  const { clock } = useServices();
  const { recordLoop } = useSession().sync;
  const status = useObservable(recordLoop.status);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isWaiting && isFocused && !status.isSyncing && !status.failure) {
      return clock.setTimer(() => void recordLoop.requestPass(), POLL_INTERVAL_MS);
    }
  }, [clock, isFocused, isWaiting, recordLoop, status]);
}
