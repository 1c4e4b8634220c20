import { MS_PER_MINUTE } from "@utebook/domain/hours";
import { useEffect, useReducer } from "react";

import { getEpochMs } from "./clock";
import { useServices } from "./ServicesContext";

export const MS_PER_SECOND = 1_000;

/** Returns the current instant, and renders again at each multiple of `intervalMs`. */
export function useCurrentTime(intervalMs: number = MS_PER_MINUTE): string {
  const { clock, events } = useServices();
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const delayMs = intervalMs - (getEpochMs(clock) % intervalMs);
    return clock.setTimer(addTick, delayMs);
  }, [clock, intervalMs, tickCount]);
  // Timers do not run while the app is suspended.
  useEffect(() => events.subscribeToForeground(addTick), [events]);

  return clock.getCurrentTime();
}
