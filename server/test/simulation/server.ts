// The office of the app's `test/simulation`, which forks this file and calls `methods` over IPC.
// The real apps run on an in-memory database. No timer runs, so a seed always has one outcome.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { readConfig } from "../../src/config";
import { buildConsoleApp } from "../../src/consoleApp";
import { createContext } from "../../src/context";
import { openDatabase } from "../../src/database/database";
import { FEATURES } from "../../src/features";
import { getFilesDirectory } from "../../src/files/storedFiles";
import { buildPhoneApp } from "../../src/phoneApp";
import { issuePairingCode } from "../../src/phones/pairing";
import { openEpoch } from "../../src/sync/position";
import { suggestQueuedTrips } from "../../src/vehicles/suggestTrips";
import { createJpeg, createMultipartBody } from "../uploads";
import { createSnapshotter } from "./databaseSnapshots";
import { MUTATIONS } from "./mutations";
import { listRecords, recordWrites, WRITABLE_ENTITIES } from "./records";

const START_TIME_MS = Date.parse("2027-01-17T06:00:00.000Z");

const dataDirectory = mkdtempSync(path.join(tmpdir(), "utebook-simulation-"));
const config = readConfig({ UTEBOOK_DATA_DIRECTORY: dataDirectory, UTEBOOK_HOST: "127.0.0.1" });
const state = { timeMs: START_TIME_MS, mutationName: undefined, cookies: {}, backups: new Map() };
const { database: fileDatabase, ...baseContext } = await createContext(config);
fileDatabase.$client.close();
const database = openDatabase(":memory:");
const context = {
  ...baseContext,
  database,
  getCurrentTime: () => new Date(state.timeMs++).toISOString(),
};
openEpoch(database);
FEATURES.forEach((feature) => feature.subscribeToEvents?.(context));
const writes = recordWrites();
const phoneApp = await buildPhoneApp(context);
const consoleApp = await buildConsoleApp(context);
const { takeSnapshot, loadSnapshot } = createSnapshotter(database.$client);

const methods = {
  /** Returns the response, and the records that the request wrote. */
  async requestPhone({ fields, files, ...request }) {
    const payload = files ? createMultipartBody(files, fields) : request.payload;
    const options = { ...request, payload };
    const response = await phoneApp.inject(
      MUTATIONS[state.mutationName]?.(database, options) ?? options,
    );
    return { status: response.statusCode, body: response.body, writes: writes.splice(0) };
  },

  async requestConsole(request) {
    const response = await consoleApp.inject({ ...request, cookies: state.cookies });
    for (const { name, value } of response.cookies) {
      state.cookies[name] = value;
    }
    return { status: response.statusCode, body: response.body && response.json() };
  },

  // The console's route also draws a QR code, which no seed needs.
  issuePairingCode: (workerId) => issuePairingCode(context, workerId),
  createJpeg: () => createJpeg(),
  listRecords: () => listRecords(context),
  listWritableEntityNames: () => WRITABLE_ENTITIES.map((entity) => entity.name),
  suggestTrips: () => suggestQueuedTrips(database),
  restartServer: () => openEpoch(database),
  saveBackup: (name) => void state.backups.set(name, takeSnapshot()),

  restoreBackup(name) {
    loadSnapshot(state.backups.get(name));
    openEpoch(database);
  },

  resetOffice({ backupName, mutationName }) {
    Object.assign(state, { timeMs: START_TIME_MS, mutationName });
    rmSync(getFilesDirectory(config), { recursive: true, force: true });
    methods.restoreBackup(backupName);
  },
};

process.on("message", async ({ methodName, argument }) => {
  try {
    process.send({ result: await methods[methodName](argument) });
  } catch (error) {
    process.send({ error: error.stack });
  }
});
process.on("disconnect", () => {
  rmSync(dataDirectory, { recursive: true, force: true });
  process.exit();
});
process.send({ result: "ready" });
