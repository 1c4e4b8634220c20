export type Unsubscribe = () => void;

export interface Clock {
  /** Returns the current instant in ISO 8601 format. */
  getCurrentTime(): string;
  /** Calls `callback` once after `delayMs`, unless the returned function cancels it. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export const systemClock: Clock = {
  getCurrentTime: () => new Date().toISOString(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function getEpochMs(clock: Clock): number {
  return Date.parse(clock.getCurrentTime());
}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.setTimer(resolve, delayMs));
}

/** Returns the result of `promise`, or null once `timeoutMs` has passed. */
export function waitWithTimeout<TResult>(
  clock: Clock,
  promise: Promise<TResult>,
  timeoutMs: number,
): Promise<TResult | null> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(() => resolve(null), timeoutMs);
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
