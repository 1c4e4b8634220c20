import { text } from "node:stream/consumers";

import { expect, it } from "vitest";

import { formatRows, streamBatches } from "./delimitedText";

it.each([
  ["=SUM(A1)", `"'=SUM(A1)"\r\n`],
  ["-1+2", `"'-1+2"\r\n`],
  ["-12.50", "-12.50\r\n"],
  ['Tape 1/2", white', '"Tape 1/2"", white"\r\n'],
])("writes the cell %j as %j", (cell, expectedText) => {
  expect(formatRows([[cell]])).toBe(expectedText);
});

it("streams every id once, in order, across batches", async () => {
  const ids = Array.from({ length: 401 }, (_, index) => `${index},`);

  const content = await text(streamBatches("id,", ids, (batchIds) => batchIds.join("")));

  expect(content).toBe(`id,${ids.join("")}`);
});
