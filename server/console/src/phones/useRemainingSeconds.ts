import dayjs from "dayjs";

import { useCurrentTime } from "../ui/useCurrentTime";

const TICK_INTERVAL_MS = 1_000;

/** Returns the whole seconds until the instant `deadline`, or 0 once it has passed. */
export function useRemainingSeconds(deadline: string): number {
  const now = useCurrentTime(TICK_INTERVAL_MS);
  return Math.max(0, dayjs(deadline).diff(now, "seconds"));
}
