import fc from "fast-check";

import { ENTITY_DRIVERS } from "./entityDrivers";
import { ENVIRONMENT_STEPS } from "./environmentSteps";
import { OWNER_STEPS } from "./ownerSteps";
import { WORKER_STEPS } from "./workerSteps";

const MAX_STEP_COUNT = 120;

const STEP_WEIGHTS = {
  createRecord: 20,
  editRecord: 30,
  deleteRecord: 6,
  resendItem: 8,
  discardItem: 3,
  retrySync: 2,

  correctRecord: 4,
  correctShift: 3,
  voidShift: 1,
  toggleShiftApproval: 4,
  createInvoice: 2,
  voidInvoice: 1,
  confirmOrMergeJob: 2,
  decideLeave: 2,
  suggestTrips: 2,
  revokePhone: 1,

  completeSync: 26,
  advanceExchange: 22,
  dropExchange: 4,
  dropResponse: 8,
  repeatRequest: 4,
  scheduleCrash: 8,
  killApp: 1,
  deleteAsyncStorage: 2,
  setClock: 3,
  unpairPhone: 1,
  pairPhone: 4,
  restartServer: 2,
  saveBackup: 3,
  restoreBackup: 4,
};

const stepArbitrary = fc.record(
  {
    name: fc.oneof(
      ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    phoneIndex: fc.nat(2),
    /** Selects among whatever the step can act on at that time. */
    index: fc.nat(839),
    isAlternative: fc.boolean(),
  },
  { noNullPrototype: true },
);

/** A scenario creates shifts and up to three other entities, so that edits often collide. */
export const scenarioArbitrary = fc.record(
  {
    entityNames: fc
      .array(fc.constantFrom(...Object.keys(ENTITY_DRIVERS)), { maxLength: 3 })
      .map((entityNames) => ["shift", ...entityNames]),
    steps: fc.array(fc.noShrink(stepArbitrary), { maxLength: MAX_STEP_COUNT, size: "max" }),
  },
  { noNullPrototype: true },
);

export async function runStep(simulation, step) {
  const phone = simulation.phones[step.phoneIndex];
  if (!(step.name in WORKER_STEPS)) {
    await (OWNER_STEPS[step.name] ?? ENVIRONMENT_STEPS[step.name])(simulation, step);
  } else if (phone.session && !phone.appProcess.isPairing) {
    WORKER_STEPS[step.name](simulation, phone, step).catch(phone.testServices.services.logError);
  }
  await simulation.restartKilledApps();
}
