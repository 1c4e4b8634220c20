import { once } from "node:events";
import { cp } from "node:fs/promises";

import { createServerEnvironment, readAddresses, spawnServerProcess } from "./serverProcess";
import { createTemporaryDirectory, deleteDirectory } from "./temporaryDirectory";

async function spawnServer({ entryPoint, logChunks, ...settings }) {
  const serverProcess = spawnServerProcess(entryPoint, {
    stdio: ["ignore", "pipe", "pipe"],
    environment: createServerEnvironment(settings),
  });
  const exitEvent = once(serverProcess, "exit");
  const recordOutput = (stream) =>
    stream.on("data", (chunk) => logChunks.push(chunk)).pipe(process.stderr);
  recordOutput(serverProcess.stderr);
  const addresses = await readAddresses(serverProcess);
  recordOutput(serverProcess.stdout);

  async function stopProcess(signal?) {
    serverProcess.kill(signal);
    await exitEvent;
  }

  return { addresses, stopProcess };
}

/**
 * Spawns the real server on free loopback ports with a new data directory. With `isSeeded` it runs
 * the development entry point, which adds the sample business and the test login.
 */
export async function startTestServer({ isSeeded = false, phonePort: requestedPort = 0 } = {}) {
  const dataDirectory = await createTemporaryDirectory();
  const snapshotDirectory = `${dataDirectory}-snapshot`;
  const entryPoint = isSeeded ? "dev/server.ts" : "src/server.ts";
  const options = { entryPoint, dataDirectory, logChunks: [] };
  let server = await spawnServer({ ...options, phonePort: requestedPort });
  const { consoleUrl, phonePort } = server.addresses;
  const restartOptions = { ...options, phonePort, consolePort: new URL(consoleUrl).port };

  /** Returns the server's stderr, and its stdout after the line with its addresses. */
  function readLog() {
    return Buffer.concat(options.logChunks).toString();
  }

  /** Copies the data directory. Call it while no request is in progress. */
  function saveSnapshot() {
    return cp(dataDirectory, snapshotDirectory, { recursive: true });
  }

  /** Restarts the server on the same ports with the data that `saveSnapshot` copied. */
  async function restoreSnapshot() {
    await server.stopProcess();
    await deleteDirectory(dataDirectory);
    await cp(snapshotDirectory, dataDirectory, { recursive: true });
    server = await spawnServer(restartOptions);
  }

  /** Ends the server with SIGKILL, then starts it on the same ports and data. */
  async function killAndRestart() {
    await server.stopProcess("SIGKILL");
    server = await spawnServer(restartOptions);
  }

  async function stop() {
    await server.stopProcess();
    await deleteDirectory(dataDirectory);
    await deleteDirectory(snapshotDirectory);
  }

  return {
    consoleUrl,
    phonePort,
    dataDirectory,
    readLog,
    saveSnapshot,
    restoreSnapshot,
    killAndRestart,
    stop,
  };
}
