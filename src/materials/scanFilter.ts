// The camera loses a code for a moment when the hand shakes or the focus hunts.
const OUT_OF_VIEW_MS = 2_000;

/** Returns a function that records a detection and returns whether the barcode is new in view. */
export function createScanFilter(): (barcode: string, nowMs: number) => boolean {
  const lastSeenTimesMs = new Map<string, number>();
  return (barcode, nowMs) => {
    const elapsedMs = nowMs - (lastSeenTimesMs.get(barcode) ?? -Infinity);
    lastSeenTimesMs.set(barcode, nowMs);
    return elapsedMs >= OUT_OF_VIEW_MS;
  };
}
