import assert from "node:assert/strict";

import fc from "fast-check";

import { checkFinalState } from "./checkFinalState";
import { ENVIRONMENT_STEPS } from "./environmentSteps";
import { waitForPhones } from "./network";
import { startOfficeProcess } from "./officeProcess";
import { selectItem, Simulation } from "./simulation";
import { runStep, scenarioArbitrary } from "./steps";

const INITIAL_BACKUP_NAME = "initial";
/** Longer than any delay for which a phone waits before it retries. */
const RETRY_PERIOD_MS = 600_000;

function isPaired({ session }) {
  return session && session.sync.recordLoop.status.getValue().failure?.kind !== "revoked";
}

async function pairPhones(simulation) {
  for (const phone of simulation.phones.filter((other) => !isPaired(other))) {
    await simulation.startPairing(phone);
  }
  await simulation.network.flushExchanges();
}

function runTimers({ phones, network }) {
  phones.forEach((phone) => phone.monotonicClock.advanceTime(RETRY_PERIOD_MS));
  return network.flushExchanges();
}

/** Stops the faults. No app is restarted and no Retry is pressed, so a stuck phone stays stuck. */
async function finishSync(simulation) {
  simulation.phones.forEach((phone) => phone.scheduleCrash(Infinity, false));
  // A phone with a request in flight has no timer, and would learn of a revocation too late to pair.
  await simulation.network.flushExchanges();
  await runTimers(simulation);
  await pairPhones(simulation);
  await runTimers(simulation);
  // That poll can start an upload, whose result reaches the other phones in the next one.
  await runTimers(simulation);
}

function checkLoggedErrors({ phones }) {
  phones.forEach(({ testServices }) => assert.ifError(testServices.loggedErrors[0]));
}

async function runScenario(office, { entityNames, steps }, mutationName) {
  await office.callServer("resetOffice", { backupName: INITIAL_BACKUP_NAME, mutationName });
  const simulation = new Simulation(office);
  for (const [index, phone] of simulation.phones.entries()) {
    await phone.copyPhone(office.initialPhones[index]);
    phone.startApp();
  }
  await waitForPhones();
  await ENVIRONMENT_STEPS.saveBackup(simulation, { index: 0 });
  for (const step of steps) {
    await runStep(simulation, { ...step, entityName: selectItem(entityNames, step.index) });
    checkLoggedErrors(simulation);
  }
  await finishSync(simulation);
  checkLoggedErrors(simulation);
  await checkFinalState(simulation);
}

/** Starts the office and pairs the phones. Every seed begins from a copy of that state. */
export async function startPairedOffice() {
  const office = await startOfficeProcess();
  const simulation = new Simulation(office);
  simulation.phones.forEach((phone) => phone.startApp());
  await waitForPhones();
  await pairPhones(simulation);
  await office.callServer("saveBackup", INITIAL_BACKUP_NAME);
  return { ...office, initialPhones: simulation.phones };
}

/** Runs the scenario of `seed`. A failure is shrunk, unless `mutationName` makes it expected. */
export async function runSeed(office, seed, mutationName?) {
  const { failed, counterexample, errorInstance } = await fc.check(
    fc.asyncProperty(scenarioArbitrary, (scenario) => runScenario(office, scenario, mutationName)),
    { seed, numRuns: 1, unbiased: true, endOnFailure: mutationName !== undefined },
  );
  if (failed) {
    const [{ entityNames, steps }] = counterexample;
    const lines = [
      `Seed ${seed} failed: ${errorInstance.message}`,
      `Shortest scenario found, with entityNames ${entityNames.join(", ")}:`,
      ...steps.map(({ name, ...parameters }) => `  ${name} ${JSON.stringify(parameters)}`),
      `Replay: npx cross-env SIMULATION_FIRST_SEED=${seed} SIMULATION_SEED_COUNT=1 vitest run test/simulation -t seeds`,
    ];
    throw new Error(lines.join("\n"), { cause: errorInstance });
  }
}
