import { expect, it } from "vitest";

import { addQuantity, formatQuantity, isValidQuantity, parseQuantity } from "./quantity";

it.each([
  ["3", 3],
  [" 2.5 ", 2.5],
  ["2,5", 2.5],
  [".5", 0.5],
  ["4.", 4],
  ["1.005", 1.005],
  ["99999", 99_999],
])("parses %j", (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

it.each(["", ".", "0", "0.000", "-1", "1.0005", "1e3", "1,200", "two", "100000"])(
  "refuses %j",
  (text) => {
    expect(parseQuantity(text)).toBeNull();
  },
);

it("refuses a number with 4 decimals", () => {
  expect(isValidQuantity(1.0005)).toBe(false);
});

it("adds without a binary rounding error", () => {
  expect(addQuantity(1.1, -1)).toBe(0.1);
});

it("formats without trailing zeros", () => {
  expect([3, 2.5, 0.1 + 0.2].map(formatQuantity)).toEqual(["3", "2.5", "0.3"]);
});
