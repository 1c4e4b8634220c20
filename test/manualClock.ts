/** A clock that moves only when a test moves it. */
export function createManualClock(initialInstant) {
  let nowMs = Date.parse(initialInstant);
  const timers = new Set();

  function advanceTime(durationMs) {
    nowMs += durationMs;
    for (const timer of [...timers]) {
      if (timer.dueMs <= nowMs && timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  return {
    getCurrentTime: () => new Date(nowMs).toISOString(),
    setTimer(callback, delayMs) {
      const timer = { callback, dueMs: nowMs + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime,
    setCurrentTime: (instant) => advanceTime(Date.parse(instant) - nowMs),
  };
}
