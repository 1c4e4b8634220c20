import { describe, expect, it } from "vitest";

import { createScanFilter } from "./scanFilter";

function countScans(...reports) {
  const recordDetection = createScanFilter();
  return reports.filter(([barcode, nowMs]) => recordDetection(barcode, nowMs)).length;
}

describe("createScanFilter", () => {
  it("counts a code once however long it is held in view", () => {
    expect(countScans(["A", 0], ["A", 1_500], ["A", 3_000], ["A", 4_500])).toBe(1);
  });

  it("counts a code again after it has left the view", () => {
    expect(countScans(["A", 0], ["A", 2_000])).toBe(2);
  });

  it("counts two codes that share the view once each", () => {
    expect(countScans(["A", 0], ["B", 50], ["A", 100], ["B", 150])).toBe(2);
  });
});
