import { expect, it } from "vitest";

import { getUnmarkedCentihours, markExcessHours } from "./weekOvertime";

function createEntry(centihours, doubleTimeCentihours = 0) {
  return { centihours, timeAndAHalfCentihours: 0, doubleTimeCentihours };
}

it("does not count marked overtime towards the ordinary week", () => {
  expect(getUnmarkedCentihours([createEntry(2000, 150), createEntry(2000)])).toBe(50);
});

it("marks the hours over 38 on the last shifts of the week", () => {
  const entries = markExcessHours([createEntry(2000), createEntry(1950), createEntry(200)]);

  expect(entries.map((entry) => entry.timeAndAHalfCentihours)).toEqual([0, 150, 200]);
});
