import { expect, it } from "vitest";

import { formatTable } from "./downloads";

it.each([
  ["=SUM(A1)", `"'=SUM(A1)"\r\n`],
  ["-1+2", `"'-1+2"\r\n`],
  ["-12.50", "-12.50\r\n"],
  ['Tape 1/2", white', '"Tape 1/2"", white"\r\n'],
])("writes the cell %j as %j", (cell, expectedText) => {
  expect(formatTable([[cell]])).toBe(expectedText);
});
