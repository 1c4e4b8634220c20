import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { onTestFinished } from "vitest";

import { buildServer } from "../src/app";
import { BackupActivity, createDatabaseProcess } from "../src/backups/activity";
import { readConfig } from "../src/config";
import { createContext, DATABASE_FILE_NAME } from "../src/context";

export const OWNER_PASSWORD = "correct horse battery";

const TEMPORARY_DIRECTORY_PREFIX = path.join(tmpdir(), "utebook-test-");
// Starting this child costs more than a test's backup, so a Vitest worker's offices share it.
const DATABASE_PROCESS = createDatabaseProcess();

export function createTemporaryDirectory() {
  const directory = mkdtempSync(TEMPORARY_DIRECTORY_PREFIX);
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

async function openOffice(dataDirectory, cookies) {
  let currentTime = "2027-01-15T06:00:00.000Z";
  const config = readConfig({ UTEBOOK_DATA_DIRECTORY: dataDirectory, UTEBOOK_HOST: "127.0.0.1" });
  const context = {
    ...(await createContext(config)),
    backupActivity: new BackupActivity(DATABASE_PROCESS),
    getCurrentTime: () => currentTime,
  };
  const server = await buildServer(context);

  /** Calls the console's API as a browser would, keeping its cookies. */
  async function requestConsole(method, url, payload?, headers?) {
    const response = await server.consoleApp.inject({ method, url, payload, headers, cookies });
    for (const { name, value } of response.cookies) {
      cookies[name] = value;
    }
    return response;
  }

  function setCurrentTime(instant) {
    currentTime = instant;
  }

  return { ...server, requestConsole, setCurrentTime };
}

/** Runs first-run set-up and returns the resulting database file and session cookie. */
async function createOfficeTemplate() {
  const dataDirectory = mkdtempSync(TEMPORARY_DIRECTORY_PREFIX);
  const cookies = {};
  const office = await openOffice(dataDirectory, cookies);
  await office.requestConsole("POST", "/api/setup", {
    businessName: "Test Plumbing",
    computerName: "Front desk",
    password: OWNER_PASSWORD,
  });
  const databaseBytes = office.context.database.$client.serialize();
  await office.close();
  rmSync(dataDirectory, { recursive: true });
  return { databaseBytes, cookies };
}

// Migrating and hashing the password cost more than most tests, so each Vitest worker does it once.
const OFFICE_TEMPLATE = await createOfficeTemplate();

/** Builds a server on its own database, with a clock that tests set through `setCurrentTime`. */
export async function buildTestServer(dataDirectory = createTemporaryDirectory(), cookies = {}) {
  const office = await openOffice(dataDirectory, { ...cookies });
  onTestFinished(office.close);
  return office;
}

/** Builds a server that is set up, with the owner signed in. */
export function createTestOffice() {
  const dataDirectory = createTemporaryDirectory();
  writeFileSync(path.join(dataDirectory, DATABASE_FILE_NAME), OFFICE_TEMPLATE.databaseBytes);
  return buildTestServer(dataDirectory, OFFICE_TEMPLATE.cookies);
}

export async function addWorker(office, overrides = {}) {
  const worker = { displayName: "Sam Carter", payRateCents: 4250, weekStartsOn: 1, ...overrides };
  return (await office.requestConsole("POST", "/api/workers", worker)).json();
}

export async function addJob(office, overrides = {}) {
  const job = { customerName: "Harbour View Cafe", siteSuburb: "Williamstown", ...overrides };
  return (await office.requestConsole("POST", "/api/jobs", job)).json();
}

export async function listTimesheets(office, date = "2027-01-11") {
  return (await office.requestConsole("GET", `/api/timesheets?date=${date}`)).json();
}

export async function approveWeek(office, date?) {
  const shifts = (await listTimesheets(office, date)).flatMap((timesheet) => timesheet.shifts);
  return office.requestConsole("POST", "/api/shifts/approve", { shifts });
}
