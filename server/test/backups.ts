import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { applyRestore } from "../src/backups/applyRestore";
import { getFilesDirectory, getStoredFilePath } from "../src/files/storedFiles";
import { buildTestServer, OWNER_PASSWORD } from "./testOffice";

export async function listBackups(office) {
  return (await office.requestConsole("GET", "/api/backups")).json().backups;
}

export async function createBackup(office) {
  await office.requestConsole("POST", "/api/backups");
  return (await listBackups(office))[0];
}

export function addStoredFile({ context }, fileName, content) {
  mkdirSync(getFilesDirectory(context.config), { recursive: true });
  writeFileSync(getStoredFilePath(context.config, fileName), content);
}

export function listObjectPaths(backup) {
  const directory = path.join(backup.directory, "../files");
  return readdirSync(directory).map((name) => path.join(directory, name));
}

export function requestRestore(office, { directory }, password = OWNER_PASSWORD) {
  return office.requestConsole("POST", "/api/restore", { directory, password });
}

/** Does what `runServer` does after a restore, and signs in with `password`. */
export async function reopenOffice(office, password = OWNER_PASSWORD) {
  await office.close();
  await applyRestore(office.context.config);
  const reopenedOffice = await buildTestServer(office.context.config.dataDirectory);
  await reopenedOffice.requestConsole("POST", "/api/session", { password });
  return reopenedOffice;
}

export async function restoreBackup(office, backup) {
  await requestRestore(office, backup);
  return reopenOffice(office);
}
