import assert from "node:assert/strict";

import { parsePairingCode } from "@utebook/domain/pairingCode";

import { OfficeError } from "../../src/api/officeError";
import { ENTITY_DRIVERS, getItemValue, getValue } from "./entityDrivers";
import { SimulatedNetwork, waitForPhones } from "./network";
import { RecordModel } from "./recordModel";
import { SimulatedPhone } from "./simulatedPhone";

/** Returns undefined for an empty array, so that every step is valid in every state. */
export function selectItem(items, index) {
  return items[index % items.length];
}

/** The state of one seed: three phones, two of them one worker's, the network and the model. */
export class Simulation {
  network = new SimulatedNetwork((request) => this.handleRequest(request));
  recordModels = new Map();
  backupNames = new Set();
  /** By record id, the phone that must deliver the record's files. */
  fileOwners = new Map();
  private serialNumber = 0;

  constructor(readonly office) {
    const [firstWorkerId, secondWorkerId] = office.fixtures.workerIds;
    this.phones = [firstWorkerId, firstWorkerId, secondWorkerId].map(
      (workerId, index) =>
        new SimulatedPhone(`phone ${index}`, workerId, this.network, () => this.createUuid()),
    );
  }

  createUuid() {
    this.serialNumber += 1;
    return `00000000-0000-4000-8000-${String(this.serialNumber).padStart(12, "0")}`;
  }

  /** Returns values that no other save has. */
  createUniqueValues() {
    const id = this.createUuid();
    return { id, serialNumber: this.serialNumber, label: `#${this.serialNumber}` };
  }

  getRecordModel({ entity, entityId }) {
    const key = `${entity} ${entityId}`;
    if (!this.recordModels.has(key)) {
      this.recordModels.set(key, new RecordModel(key));
    }
    return this.recordModels.get(key);
  }

  /** Starts pairing. It proceeds as later steps deliver its requests, and can fail. */
  async startPairing(phone) {
    const { appProcess } = phone;
    if (appProcess.isPairing) {
      return;
    }
    const { text, phoneId } = await this.office.callServer("issuePairingCode", phone.workerId);
    phone.pairingId = phoneId;
    appProcess.isPairing = true;
    void appProcess.app
      .pairWithComputer(parsePairingCode(text).code)
      .catch((error) => error instanceof OfficeError || appProcess.app.services.logError(error))
      .finally(() => Object.assign(appProcess, { isPairing: false }));
  }

  async restartKilledApps() {
    await waitForPhones();
    for (const phone of this.phones.filter(({ appProcess }) => appProcess.isKilled)) {
      phone.killApp();
      phone.startApp();
      await waitForPhones();
    }
  }

  private async handleRequest(request) {
    // The probe reads no state and is a quarter of all requests, so one real response serves all.
    if (request.url === "/health") {
      return (this.office.healthResponse ??= await this.office.callServer("requestPhone", request));
    }
    const { writes, ...response } = await this.office.callServer("requestPhone", request);
    assert(response.status < 500, `${request.url} returned status ${response.status}`);
    if (request.url === "/sync" && response.status === 200) {
      this.checkRejections(JSON.parse(request.payload).items, JSON.parse(response.body).results);
    }
    for (const write of writes) {
      this.getRecordModel(write).applyPhoneWrite(getValue(write.entity, write.record));
    }
    return response;
  }

  private checkRejections(items, results) {
    for (const [index, item] of items.entries()) {
      const { rejection } = results[index];
      if (rejection && getItemValue(item) !== null) {
        const { rejectionReasons } = ENTITY_DRIVERS[item.entity];
        const model = this.getRecordModel(item);
        model.checkRejection(getItemValue(item), rejection.reason, rejectionReasons);
      }
    }
  }
}
