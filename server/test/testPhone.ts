import { parsePairingCode } from "@utebook/domain/pairingCode";

import { createToken } from "../src/http/tokens";
import { addJob, addWorker, createTestOffice } from "./testOffice";

/** Returns a client of the phone API that authenticates with `secret`. */
export function createPhoneClient(office, secret) {
  function request(method, url, payload?, headers?) {
    const allHeaders = { authorization: `Bearer ${secret}`, ...headers };
    return office.phoneApp.inject({ method, url, payload, headers: allHeaders });
  }

  async function pushItems(...items) {
    return (await request("POST", "/sync", { items })).json().results;
  }

  async function pullChanges(cursor = 0) {
    return (await request("GET", `/sync/pull?cursor=${cursor}`)).json();
  }

  /** Returns the entity's records as a first pull delivers them; a tombstone is null. */
  async function pullRecords(entity) {
    const { changes } = await pullChanges();
    return changes.filter((change) => change.entity === entity).map((change) => change.record);
  }

  return { secret, request, pushItems, pullChanges, pullRecords };
}

export async function requestPairingCode(office, workerId) {
  const response = await office.requestConsole("POST", "/api/pairing-codes", { workerId });
  return parsePairingCode(response.json().text).code;
}

export function redeemCode(office, code, secret = createToken()) {
  const client = createPhoneClient(office, code.pairingSecret);
  return client.request("POST", "/pairing", { secret, deviceName: "iPhone" });
}

export async function pairPhone(office, workerId) {
  const secret = createToken();
  await redeemCode(office, await requestPairingCode(office, workerId), secret);
  return createPhoneClient(office, secret);
}

/** Returns an office with one worker, one job and that worker's paired phone. */
export async function createPairedOffice(workerOverrides = {}) {
  const office = await createTestOffice();
  const worker = await addWorker(office, workerOverrides);
  const job = await addJob(office);
  const phone = await pairPhone(office, worker.id);
  return { office, worker, job, phone };
}
