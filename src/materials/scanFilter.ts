// The camera loses a code for a moment when the hand shakes or the focus hunts.
const OUT_OF_VIEW_MS = 2_000;

function isRecent(detectionTimeMs: number | undefined, nowMs: number): boolean {
  return detectionTimeMs !== undefined && nowMs - detectionTimeMs < OUT_OF_VIEW_MS;
}

/** Reduces the camera's repeated detections to one scan each time a barcode enters the view. */
export class ScanFilter {
  private readonly lastSeenTimesMs = new Map<string, number>();
  /** Leaves out detections beyond the edge of the preview. */
  private readonly lastVisibleTimesMs = new Map<string, number>();
  private readonly matchedBarcodes = new Set<string>();
  /** Unknown barcodes that are scanned again once no matched barcode is in view. */
  private readonly deferredBarcodes = new Set<string>();
  /** The barcode whose result is on screen. */
  private shownBarcode: string | null = null;

  /** Returns whether the detection is a scan. */
  recordDetection(barcode: string, nowMs: number): boolean {
    const isDue = this.deferredBarcodes.has(barcode) && !this.hasMatchInView(nowMs);
    const isScan = isDue || !this.isInView(barcode, nowMs);
    this.recordVisibleTime(barcode, nowMs);
    if (isScan) {
      this.deferredBarcodes.delete(barcode);
    }
    return isScan;
  }

  /** A scanned barcode that drifts past the preview's edge and back is still the same scan. */
  recordHiddenDetection(barcode: string, nowMs: number): void {
    if (this.isInView(barcode, nowMs)) {
      this.lastSeenTimesMs.set(barcode, nowMs);
    }
  }

  /** A new barcode is scanned when the pause ends. The one that is being edited is not. */
  recordPausedDetection(barcode: string, nowMs: number): void {
    if (barcode === this.shownBarcode || this.isInView(barcode, nowMs)) {
      this.recordVisibleTime(barcode, nowMs);
    }
  }

  recordMatch(barcode: string): void {
    this.matchedBarcodes.add(barcode);
    this.shownBarcode = barcode;
  }

  /** A product that was added by search or photo is often in view, which must not add it again. */
  recordManualAddition(barcode: string, nowMs: number): void {
    this.recordDetection(barcode, nowMs);
    this.recordMatch(barcode);
  }

  /** Returns whether to report it. Beside a match, it is usually the same label's serial number. */
  recordNoMatch(barcode: string, nowMs: number): boolean {
    this.matchedBarcodes.delete(barcode);
    if (this.hasMatchInView(nowMs)) {
      this.deferredBarcodes.add(barcode);
      return false;
    }
    this.shownBarcode = barcode;
    return true;
  }

  private recordVisibleTime(barcode: string, nowMs: number): void {
    this.lastSeenTimesMs.set(barcode, nowMs);
    this.lastVisibleTimesMs.set(barcode, nowMs);
  }

  private isInView(barcode: string, nowMs: number): boolean {
    return isRecent(this.lastSeenTimesMs.get(barcode), nowMs);
  }

  private hasMatchInView(nowMs: number): boolean {
    return [...this.matchedBarcodes].some((barcode) =>
      isRecent(this.lastVisibleTimesMs.get(barcode), nowMs),
    );
  }
}
