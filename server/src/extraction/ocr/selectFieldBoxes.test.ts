import { expect, it } from "vitest";

import { selectFieldBoxes } from "./selectFieldBoxes";

function createBox(overrides) {
  return { centerX: 500, centerY: 100, width: 200, height: 20, angle: 0, ...overrides };
}

it("omits a single character", () => {
  expect(selectFieldBoxes([createBox({ width: 15 })])).toEqual([]);
});

it("keeps only the first and last lines of a paragraph", () => {
  const boxes = [100, 120, 140, 160].map((centerY) => createBox({ centerY, width: 900 }));

  expect(selectFieldBoxes(boxes).map(({ centerY }) => centerY)).toEqual([100, 160]);
});

it("keeps every line of a narrow docket", () => {
  const boxes = [100, 120, 140, 160].map((centerY) => createBox({ centerY, width: 450 }));

  expect(selectFieldBoxes(boxes)).toHaveLength(4);
});
