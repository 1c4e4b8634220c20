import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { onTestFinished } from "vitest";

import { buildServer } from "../src/app";
import { readConfig } from "../src/config";
import { createContext } from "../src/context";

export const OWNER_PASSWORD = "correct horse battery";

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "utebook-test-"));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Builds a server on its own database, with a clock that tests set through `setCurrentTime`. */
export async function buildTestServer(dataDirectory = createTemporaryDirectory()) {
  let currentTime = "2027-01-15T06:00:00.000Z";
  const config = readConfig({ UTEBOOK_DATA_DIRECTORY: dataDirectory, UTEBOOK_HOST: "127.0.0.1" });
  const context = { ...(await createContext(config)), getCurrentTime: () => currentTime };
  const server = await buildServer(context);
  onTestFinished(server.close);
  const cookies = {};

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

/** Builds a server that is set up, with the owner signed in. */
export async function createTestOffice() {
  const office = await buildTestServer();
  await office.requestConsole("POST", "/api/setup", {
    businessName: "Test Plumbing",
    computerName: "Front desk",
    password: OWNER_PASSWORD,
  });
  return office;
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
