import assert from "node:assert/strict";
import { fork } from "node:child_process";
import { on, once } from "node:events";
import path from "node:path";

import { TEST_PASSWORD } from "../../dev/consoleClient";
import { HILUX } from "../vehicleFactories";

async function createFixtures(callServer) {
  async function saveResource(method, url, payload) {
    const { status, body } = await callServer("requestConsole", { method, url, payload });
    assert(status < 300, `${method} ${url} returned status ${status}: ${JSON.stringify(body)}`);
    return body.id;
  }

  await saveResource("POST", "/api/setup", {
    businessName: "Test Plumbing",
    computerName: "Front desk",
    password: TEST_PASSWORD,
  });
  await saveResource("PATCH", "/api/settings", { abn: "11223491505", chargeOutRateCents: 11_000 });
  const vehicleId = await saveResource("POST", "/api/vehicles", HILUX);
  const job = { customerName: "Harbour View Cafe", siteSuburb: "Williamstown" };
  const jobId = await saveResource("POST", "/api/jobs", job);
  const workerIds = [];
  for (const displayName of ["Sam Carter", "Jo Nguyen"]) {
    const worker = { displayName, payRateCents: 4250, weekStartsOn: 1 };
    const workerId = await saveResource("POST", "/api/workers", worker);
    await saveResource("PUT", `/api/drivers/${workerId}`, { vehicleId, startLocation: "depot" });
    workerIds.push(workerId);
  }
  const jpegUri = `data:image/jpeg;base64,${(await callServer("createJpeg")).toString("base64")}`;
  return { workerIds, jobId, vehicleId, jpegUri };
}

/** Forks the real server once, with two workers, a job and a vehicle. Calls must not overlap. */
export async function startOfficeProcess() {
  const serverProcess = fork("test/simulation/server.ts", {
    cwd: path.resolve("server"),
    execArgv: ["--import", "tsx"],
    serialization: "advanced",
  });
  const exitEvent = once(serverProcess, "exit");
  const messages = on(serverProcess, "message", { close: ["exit"] });

  async function readResult() {
    const { done, value } = await messages.next();
    assert(!done, `The server process exited with code ${serverProcess.exitCode}`);
    const [{ result, error }] = value;
    assert(!error, error);
    return result;
  }

  function callServer(methodName, argument?) {
    serverProcess.send({ methodName, argument });
    return readResult();
  }

  async function stopProcess() {
    serverProcess.disconnect();
    await exitEvent;
  }

  await readResult();
  const fixtures = await createFixtures(callServer);
  return { fixtures, callServer, stopProcess };
}
