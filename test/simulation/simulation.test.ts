import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { z } from "zod";

import { ENTITY_DRIVERS } from "./entityDrivers";
import { runSeed, startPairedOffice } from "./runSeed";

const { SIMULATION_FIRST_SEED: FIRST_SEED, SIMULATION_SEED_COUNT: SEED_COUNT } = z
  .object({
    SIMULATION_FIRST_SEED: z.coerce.number().int().default(1),
    SIMULATION_SEED_COUNT: z.coerce.number().int().min(1).default(50),
  })
  .parse(process.env);
const MAX_MUTATION_SEED_COUNT = 200;

// The seed count bounds the work, and so does a limit on the deliveries in each seed.
describe("the sync simulation", { timeout: 0 }, () => {
  let office;

  beforeAll(async () => {
    office = await startPairedOffice();
  });
  afterAll(() => office?.stopProcess());

  async function runSeeds(firstSeed, seedCount, mutationName?) {
    for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
      await runSeed(office, seed, mutationName);
    }
  }

  it("writes every entity that the office accepts from a phone", async () => {
    const entityNames = await office.callServer("listWritableEntityNames");

    expect(Object.keys(ENTITY_DRIVERS).sort()).toEqual(entityNames.sort());
  });

  it(`loses and doubles nothing in ${SEED_COUNT} seeds from ${FIRST_SEED}`, async () => {
    await runSeeds(FIRST_SEED, SEED_COUNT);
  });

  it.each([
    ["removeIdempotency", "was applied more than once"],
    ["removeConflictDetection", "which its author never saw"],
    ["removeRestoreDetection", "was lost"],
  ])("fails under the mutation %s", async (mutationName, expectedMessage) => {
    const run = runSeeds(1, MAX_MUTATION_SEED_COUNT, mutationName);

    await expect(run).rejects.toThrow(expectedMessage);
  });
});
