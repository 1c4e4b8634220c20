import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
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

/**
 * Spawns the real server on free loopback ports with a new data directory. With `isSeeded` it runs
 * the development entry point, which adds the sample business and the test login.
 */
export async function startTestServer({ isSeeded = false } = {}) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "utebook-test-"));
  const entryPoint = isSeeded ? "dev/server.ts" : "src/server.ts";
  const serverProcess = spawn(process.execPath, ["--import", "tsx", entryPoint], {
    cwd: path.resolve("server"),
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      TZ: "Australia/Sydney",
      UTEBOOK_DATA_DIRECTORY: dataDirectory,
      UTEBOOK_HOST: "127.0.0.1",
      UTEBOOK_PHONE_PORT: "0",
      UTEBOOK_CONSOLE_PORT: "0",
    },
  });
  const exitEvent = once(serverProcess, "exit");
  const addresses = await readAddresses(serverProcess);
  serverProcess.stdout.pipe(process.stderr);

  async function stop() {
    serverProcess.kill();
    await exitEvent;
    await rm(dataDirectory, { recursive: true, force: true });
  }

  return { ...addresses, dataDirectory, stop };
}
