import { expect, it } from "vitest";

import { formatLeaveHours, parseLeaveHours } from "./leave";

it.each([
  ["7.6", 760],
  [" 38 ", 3800],
  [".5", 50],
  ["7,25", 725],
  ["1.005", null],
  ["-1", null],
  ["", null],
])("parses %j hours as %j", (text, expected) => {
  expect(parseLeaveHours(text)).toBe(expected);
});

it.each([
  [18640, "186.4 h"],
  [10000, "100 h"],
  [725, "7.25 h"],
  [0, "0 h"],
  [-1360, "−13.6 h"],
])("formats %i centihours as %s", (centihours, expected) => {
  expect(formatLeaveHours(centihours)).toBe(expected);
});
