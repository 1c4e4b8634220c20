import { expect, it } from "vitest";

import { formatCount, joinDetails } from "./textFormats";

it.each([
  [0, "0 shifts"],
  [1, "1 shift"],
  [1200, "1,200 shifts"],
])("formats the count %i as %s", (count, expected) => {
  expect(formatCount(count, "shift")).toBe(expected);
});

it("joins only the non-empty details", () => {
  expect(joinDetails("J-1042", "", null, false, "Williamstown")).toBe("J-1042 · Williamstown");
});
