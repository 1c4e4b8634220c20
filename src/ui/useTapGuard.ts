import { useRef } from "react";

import { getEpochMs } from "../device/clock";
import { useServices } from "../device/ServicesContext";
import { useReentryGuard } from "./useReentryGuard";

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that runs an action, unless one is still running or has only just started. */
export function useTapGuard(): (action: () => Promise<unknown>) => Promise<void> {
  const { clock } = useServices();
  const runGuarded = useReentryGuard();
  const lastTapMs = useRef(0);

  return (action) =>
    runGuarded(async () => {
      const nowMs = getEpochMs(clock);
      if (Math.abs(nowMs - lastTapMs.current) >= DOUBLE_TAP_INTERVAL_MS) {
        lastTapMs.current = nowMs;
        await action();
      }
    });
}
