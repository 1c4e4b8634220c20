import { expect, it } from "vitest";

import { findAmbiguousCommaError, parseDecimal } from "./decimals";

it.each([
  ["1200", 1_200],
  ["1.200", 1.2],
  [" 2,5 ", 2.5],
  ["1,25", 1.25],
  ["0,125", 0.125],
  [",5", 0.5],
  ["1,", 1],
])("parses %j as %s", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(["1,200", " 12,500 ", "12,500.5", "1,000,000", "1,0000", "1 200", ",", "", "-1", "1e3"])(
  "refuses %j",
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

it("names both values of an ambiguous comma", () => {
  expect(findAmbiguousCommaError("1,200")).toBe("Is that 1200 or 1.2? Type the one you mean.");
});
