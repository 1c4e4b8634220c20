import {
  createFileStoreStandIn,
  createMemoryStorage,
  createSecureStoreStandIn,
} from "../../dev/standIns/persistence";
import { startTestPhone } from "../testPhone";
import { createTestServices } from "../testServices";

function suspendForever() {
  return new Promise(() => {});
}

/** Writes one key at a time, and never resolves once the process is killed. */
function createCrashingStorage(storage, appProcess) {
  async function writeKeys(items, writeKey) {
    for (const item of appProcess.isWriteOrderReversed ? [...items].reverse() : items) {
      appProcess.isKilled ||= appProcess.remainingWriteCount === 0;
      if (appProcess.isKilled) {
        await suspendForever();
      }
      appProcess.remainingWriteCount -= 1;
      await writeKey([item]);
    }
  }

  return {
    ...storage,
    multiSet: (entries) => writeKeys(entries, storage.multiSet),
    multiRemove: (keys) => writeKeys(keys, storage.multiRemove),
  };
}

/** A device whose storage outlives each run of the real app. */
export class SimulatedPhone {
  disks = {
    storage: createMemoryStorage(),
    secureStore: createMemoryStorage(),
    files: createMemoryStorage(),
  };
  testServices = createTestServices();
  /** Timers follow this clock, because a phone's timers ignore changes to its date and time. */
  monotonicClock = this.testServices.services.clock;
  clockOffsetMs = 0;
  appProcess = null;
  /** The office's id for this phone's latest pairing. */
  pairingId = null;

  constructor(
    readonly name,
    readonly workerId,
    private readonly network,
    private readonly createUuid,
  ) {}

  /** Undefined while the phone is unpaired. */
  get session() {
    return this.appProcess.app?.session;
  }

  async copyPhone(source) {
    this.pairingId = source.pairingId;
    for (const [diskName, disk] of Object.entries(source.disks)) {
      await this.disks[diskName].multiSet(await disk.multiGet(await disk.getAllKeys()));
    }
  }

  getCurrentTime() {
    const timeMs = Date.parse(this.monotonicClock.getCurrentTime()) + this.clockOffsetMs;
    return new Date(timeMs).toISOString();
  }

  /** Kills the app when it attempts the write after the next `writeCount`. */
  scheduleCrash(writeCount, isWriteOrderReversed) {
    Object.assign(this.appProcess, { remainingWriteCount: writeCount, isWriteOrderReversed });
  }

  killApp() {
    this.appProcess.isKilled = true;
    this.appProcess.app?.stopApp();
  }

  startApp() {
    const { services, device } = this.testServices;
    const appProcess = { isKilled: false, remainingWriteCount: Infinity, app: null };
    const connectDisk = (disk) => createCrashingStorage(disk, appProcess);
    const transport = device.connectTransport(this.network.createTransport(this));
    const guardCall =
      (sendRequest) =>
      (...parameters) =>
        appProcess.isKilled ? suspendForever() : sendRequest(...parameters);
    this.appProcess = appProcess;
    // Not awaited, because a crash during start-up never settles.
    void startTestPhone({
      ...this.testServices,
      services: {
        ...services,
        clock: { ...this.monotonicClock, getCurrentTime: () => this.getCurrentTime() },
        random: { ...services.random, createUuid: this.createUuid },
        storage: connectDisk(this.disks.storage),
        secureStore: createSecureStoreStandIn(connectDisk(this.disks.secureStore)),
        files: createFileStoreStandIn(connectDisk(this.disks.files)),
        transport: {
          sendRequest: guardCall(transport.sendRequest),
          uploadFiles: guardCall(transport.uploadFiles),
        },
      },
    }).then((app) => Object.assign(appProcess, { app }));
  }

  /** Android does this when it fails to open the database, so the app is not running. */
  deleteAsyncStorage() {
    this.killApp();
    this.disks.storage = createMemoryStorage();
  }
}
