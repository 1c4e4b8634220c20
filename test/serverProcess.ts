import { spawn } from "node:child_process";
import path from "node:path";
import { createInterface } from "node:readline";

const READY_PATTERN = /Open (\S+) \(phones use port (\d+)\)/;

/** Returns the settings of a server on the loopback interface. Port 0 selects a free port. */
export function createServerEnvironment({ dataDirectory, phonePort = 0, consolePort = 0 }) {
  return {
    UTEBOOK_DATA_DIRECTORY: dataDirectory,
    UTEBOOK_HOST: "127.0.0.1",
    UTEBOOK_PHONE_PORT: String(phonePort),
    UTEBOOK_CONSOLE_PORT: String(consolePort),
  };
}

/** Runs `entryPoint`, a path inside `server/`, as `npm start` runs the server. */
export function spawnServerProcess(entryPoint, { stdio, environment = {} }) {
  return spawn(process.execPath, ["--import", "tsx", entryPoint], {
    cwd: path.resolve("server"),
    stdio,
    env: { ...process.env, TZ: "Australia/Sydney", ...environment },
  });
}

/** Reads `serverProcess.stdout` up to the line that the server prints once it listens. */
export async function readAddresses(serverProcess) {
  const lines = createInterface({ input: serverProcess.stdout });
  for await (const line of lines) {
    const [, consoleUrl, phonePort] = READY_PATTERN.exec(line) ?? [];
    if (consoleUrl) {
      lines.close();
      return { consoleUrl, phonePort: Number(phonePort) };
    }
  }
  throw new Error("The server process exited before it printed its addresses");
}
