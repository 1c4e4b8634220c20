import { expect, it } from "vitest";

import { parseTypedQuantity } from "./typedQuantity";

it.each([
  ["1,000", 1_000],
  ["12,500.5", 12_500.5],
  ["1.000", 1],
  ["2,5", 2.5],
  ["0,125", 0.125],
  ["1,", 1],
  ["1,0000", null],
  ["1,000,000", null],
  [",", null],
])("parseTypedQuantity reads %s as %s", (text, expected) => {
  expect(parseTypedQuantity(text, "en-AU")).toBe(expected);
});

it("parseTypedQuantity reads 2,375 as a decimal where the keypad has a decimal comma", () => {
  expect(parseTypedQuantity("2,375", "de-DE")).toBe(2.375);
});
