import { expect, it } from "vitest";

import { isCodeVisible } from "./codeVisibility";

const VIEW_SIZE = { width: 390, height: 400 };

it.each([
  ["in the middle", 100, 180, true],
  ["across the bottom edge", 100, 380, true],
  ["across the top edge", 100, -20, true],
  ["below the view", 100, 401, false],
  ["above the view", 100, -41, false],
  ["left of the view", -201, 180, false],
  ["right of the view", 391, 180, false],
])("a code %s, at %i, %i, is visible: %s", (_position, x, y, expected) => {
  const bounds = { origin: { x, y }, size: { width: 200, height: 40 } };

  expect(isCodeVisible(bounds, VIEW_SIZE)).toBe(expected);
});

it("a code without a position is visible", () => {
  const bounds = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };

  expect(isCodeVisible(bounds, VIEW_SIZE)).toBe(true);
});
