import { setImmediate as flushPromises } from "node:timers/promises";

import { expect, it, vi } from "vitest";

import { createTestServices } from "../../test/testServices";
import { OfficeError } from "../api/officeError";
import { getNextDelayMs, SyncLoop } from "./syncLoop";

function createLoop(runPass) {
  const { services } = createTestServices();
  return {
    clock: services.clock,
    loop: new SyncLoop({ ...services, runPass, isHalted: () => false }),
  };
}

it("doubles the retry delay from 5 s to a cap of 5 min", () => {
  expect([1, 2, 3, 7, 2000].map(getNextDelayMs)).toEqual([5_000, 10_000, 20_000, 300_000, 300_000]);
});

it.each([
  [4_999, 1],
  [5_000, 2],
])("%i ms after a failure, has run %i passes", async (elapsedMs, expectedCount) => {
  const runPass = vi.fn().mockRejectedValue(new OfficeError("unreachable", "No response"));
  const { clock, loop } = createLoop(runPass);
  await loop.requestPass();

  clock.advanceTime(elapsedMs);
  await flushPromises();

  expect(runPass).toHaveBeenCalledTimes(expectedCount);
});

it("runs one more pass for all the requests that arrive during a pass", async () => {
  const runPass = vi.fn().mockImplementationOnce(() => {
    void loop.requestPass();
    void loop.requestPass();
  });
  const { loop } = createLoop(runPass);

  await loop.requestPass();

  expect(runPass).toHaveBeenCalledTimes(2);
});
