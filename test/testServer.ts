import { spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

const READY_PATTERN = /Open (\S+) \(phones use port (\d+)\)/;

async function readAddresses(serverProcess) {
  for await (const line of createInterface({ input: serverProcess.stdout })) {
    const [, consoleUrl, phonePort] = READY_PATTERN.exec(line) ?? [];
    if (consoleUrl) {
      return { consoleUrl, phonePort: Number(phonePort) };
    }
  }
  throw new Error("The server process exited before it printed its addresses");
}

async function spawnServer({
  entryPoint,
  dataDirectory,
  logChunks,
  phonePort = 0,
  consolePort = 0,
}) {
  const serverProcess = spawn(process.execPath, ["--import", "tsx", entryPoint], {
    cwd: path.resolve("server"),
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      ...process.env,
      TZ: "Australia/Sydney",
      UTEBOOK_DATA_DIRECTORY: dataDirectory,
      UTEBOOK_HOST: "127.0.0.1",
      UTEBOOK_PHONE_PORT: String(phonePort),
      UTEBOOK_CONSOLE_PORT: String(consolePort),
    },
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
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "utebook-test-"));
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
    await rm(dataDirectory, { recursive: true });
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
    await rm(dataDirectory, { recursive: true, force: true });
    await rm(snapshotDirectory, { recursive: true, force: true });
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
