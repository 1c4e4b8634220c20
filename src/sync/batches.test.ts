import { expect, it } from "vitest";

import { splitIntoBatches } from "./batches";

it("limits a batch to 500 items", () => {
  expect(splitIntoBatches(Array(1001).fill("")).map((batch) => batch.length)).toEqual([
    500, 500, 1,
  ]);
});

it("keeps a batch of multi-byte text under 2 MB", () => {
  const [batch] = splitIntoBatches(Array(500).fill("水".repeat(2000)));

  expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(2 * 1024 * 1024);
});
