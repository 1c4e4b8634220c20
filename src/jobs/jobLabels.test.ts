import { expect, it } from "vitest";

import { CAFE_JOB } from "../../test/factories";
import { formatShortJobTitle } from "./jobLabels";

it.each([
  ["J-1042", "J-1042"],
  ["", "Harbour View Cafe"],
])("formats the short title of a job numbered %j as %s", (number, expected) => {
  expect(formatShortJobTitle({ ...CAFE_JOB, number })).toBe(expected);
});
