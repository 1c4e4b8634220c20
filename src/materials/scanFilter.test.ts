import { describe, expect, it } from "vitest";

import { ScanFilter } from "./scanFilter";

function countScans(...detections) {
  const filter = new ScanFilter();
  return detections.filter(([barcode, nowMs]) => filter.recordDetection(barcode, nowMs)).length;
}

/** Returns a filter that scanned and matched "A" at 0 ms. */
function createFilterWithMatch() {
  const filter = new ScanFilter();
  filter.recordDetection("A", 0);
  filter.recordMatch("A");
  return filter;
}

describe("a visible code", () => {
  it("counts once however long it is held in view", () => {
    expect(countScans(["A", 0], ["A", 1_500], ["A", 3_000], ["A", 4_500])).toBe(1);
  });

  it("counts again after it has left the view", () => {
    expect(countScans(["A", 0], ["A", 2_000])).toBe(2);
  });

  it("counts once beside another code", () => {
    expect(countScans(["A", 0], ["B", 50], ["A", 100], ["B", 150])).toBe(2);
  });
});

describe("an unknown code", () => {
  it.each([
    [100, false],
    [2_000, true],
  ])("%i ms after a match was last seen is reported: %s", (nowMs, expected) => {
    expect(createFilterWithMatch().recordNoMatch("serial", nowMs)).toBe(expected);
  });

  it.each([
    [1_900, false],
    [2_000, true],
  ])("that was deferred is scanned again %i ms after the match: %s", (nowMs, expected) => {
    const filter = createFilterWithMatch();
    filter.recordDetection("B", 1_000);
    filter.recordNoMatch("B", 1_000);

    expect(filter.recordDetection("B", nowMs)).toBe(expected);
  });

  it("is reported though it matched a line that has since been removed", () => {
    expect(createFilterWithMatch().recordNoMatch("A", 100)).toBe(true);
  });
});

describe("a code outside the preview", () => {
  it("counts when it becomes visible", () => {
    const filter = createFilterWithMatch();
    filter.recordHiddenDetection("A", 5_000);

    expect(filter.recordDetection("A", 5_100)).toBe(true);
  });

  it("does not defer an unknown code that is visible", () => {
    const filter = createFilterWithMatch();
    filter.recordHiddenDetection("A", 1_500);

    expect(filter.recordNoMatch("B", 2_500)).toBe(true);
  });

  it("does not count again when it drifts out and back", () => {
    const filter = createFilterWithMatch();
    filter.recordHiddenDetection("A", 1_500);

    expect(filter.recordDetection("A", 3_000)).toBe(false);
  });
});

describe("a code seen during a pause", () => {
  it("counts when the pause ends", () => {
    const filter = createFilterWithMatch();
    filter.recordPausedDetection("B", 5_000);

    expect(filter.recordDetection("B", 5_100)).toBe(true);
  });

  it("does not count when its product was added by search", () => {
    const filter = createFilterWithMatch();
    filter.recordManualAddition("B", 5_000);

    expect(filter.recordDetection("B", 5_100)).toBe(false);
  });

  it("does not count when it is the one being edited", () => {
    const filter = createFilterWithMatch();
    filter.recordPausedDetection("A", 5_000);

    expect(filter.recordDetection("A", 5_100)).toBe(false);
  });
});
