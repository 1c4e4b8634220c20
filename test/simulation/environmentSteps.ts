import { selectItem } from "./simulation";

const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, 60_000, -60_000, DAY_MS / 2, -DAY_MS, 400 * DAY_MS, -9_000 * DAY_MS];
const MAX_WRITE_COUNT_BEFORE_CRASH = 12;
const BACKUP_SLOT_COUNT = 2;

function defineExchangeStep(runStep) {
  return async ({ network }, { index }) => {
    const exchange = selectItem(network.exchanges, index);
    if (exchange) {
      await runStep(network, exchange);
    }
  };
}

/** The phone no longer has to return files that a restored office lacks. */
function releaseFiles({ fileOwners }, phone) {
  for (const [entityId, owner] of fileOwners) {
    if (owner === phone) {
      fileOwners.delete(entityId);
    }
  }
}

/** What the network, the devices and the office computer do. */
export const ENVIRONMENT_STEPS = {
  advanceExchange: defineExchangeStep((network, exchange) => network.advanceExchange(exchange)),
  dropExchange: defineExchangeStep((network, exchange) => network.dropExchange(exchange)),
  repeatRequest: defineExchangeStep((network, exchange) => network.repeatRequest(exchange)),
  dropResponse: defineExchangeStep(async (network, exchange) => {
    await network.deliverRequest(exchange);
    network.dropExchange(exchange);
  }),

  completeSync({ network, phones }, { phoneIndex }) {
    void phones[phoneIndex].session?.sync.retrySync();
    return network.flushExchanges(({ phone }) => phone === phones[phoneIndex]);
  },

  scheduleCrash({ phones }, { phoneIndex, index, isAlternative }) {
    phones[phoneIndex].scheduleCrash(index % MAX_WRITE_COUNT_BEFORE_CRASH, isAlternative);
  },

  killApp: ({ phones }, { phoneIndex }) => phones[phoneIndex].killApp(),

  deleteAsyncStorage(simulation, step) {
    const phone = simulation.phones[step.phoneIndex];
    phone.deleteAsyncStorage();
    simulation.recordModels.forEach((model) => model.releaseAppliedChanges(phone));
    releaseFiles(simulation, phone);
    phone.startApp();
    if (step.isAlternative) {
      ENVIRONMENT_STEPS.scheduleCrash(simulation, step);
    }
  },

  setClock({ phones }, { phoneIndex, index }) {
    phones[phoneIndex].clockOffsetMs = selectItem(CLOCK_OFFSETS_MS, index);
  },

  unpairPhone({ phones }, { phoneIndex }) {
    const { app, isPairing } = phones[phoneIndex].appProcess;
    if (!isPairing) {
      void app.runtime.unpair({ shouldDeleteData: false });
    }
  },

  pairPhone: (simulation, { phoneIndex }) => simulation.startPairing(simulation.phones[phoneIndex]),

  /** Responses that were not yet delivered are lost with the process. */
  restartServer({ network, office }) {
    network.exchanges
      .filter((exchange) => exchange.response)
      .forEach((exchange) => network.dropExchange(exchange));
    return office.callServer("restartServer");
  },

  saveBackup({ office, backupNames, recordModels }, { index }) {
    const name = `backup ${index % BACKUP_SLOT_COUNT}`;
    backupNames.add(name);
    recordModels.forEach((model) => model.saveBackup(name));
    return office.callServer("saveBackup", name);
  },

  restoreBackup({ office, backupNames, recordModels }, { index }) {
    const name = selectItem([...backupNames], index);
    recordModels.forEach((model) => model.restoreBackup(name));
    return office.callServer("restoreBackup", name);
  },
};
