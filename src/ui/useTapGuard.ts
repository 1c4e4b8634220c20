import { useRef } from "react";

import { useServices } from "../device/ServicesContext";

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that runs an action, unless one is still running or has only just started. */
export function useTapGuard(): (action: () => Promise<unknown>) => Promise<void> {
  const { clock } = useServices();
  const isRunning = useRef(false);
  const lastTapMs = useRef(0);

  return async (action) => {
    const nowMs = Date.parse(clock.getCurrentTime());
    if (isRunning.current || Math.abs(nowMs - lastTapMs.current) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    isRunning.current = true;
    lastTapMs.current = nowMs;
    try {
      await action();
    } finally {
      isRunning.current = false;
    }
  };
}
