import { useInterval } from "@mantine/hooks";
import { MS_PER_MINUTE } from "@utebook/domain/hours";
import { useState } from "react";

/** Re-renders every `intervalMs`, so that relative times stay correct on a page left open. */
export function useCurrentTime(intervalMs = MS_PER_MINUTE): Date {
  const [now, setNow] = useState(() => new Date());
  useInterval(() => setNow(new Date()), intervalMs, { autoInvoke: true });
  return now;
}
