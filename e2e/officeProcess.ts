import { on, once } from "node:events";
import { cp } from "node:fs/promises";

import { requestSessionCookie } from "../dev/consoleClient";
import { createServerEnvironment, readAddresses, spawnServerProcess } from "../test/serverProcess";
import { createTemporaryDirectory, deleteDirectory } from "../test/temporaryDirectory";

/**
 * Spawns a process that serves one office at a time, each on its own data directory and ports.
 * The server's modules are loaded once, and the sample business is seeded once and then copied.
 */
export async function startOfficeProcess() {
  const serverProcess = spawnServerProcess("test/serveOffices.ts", {
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  const exitEvent = once(serverProcess, "exit");
  const idleEvents = on(serverProcess, "message", { close: ["exit"] });

  async function serveDirectory(dataDirectory, isSeeded) {
    serverProcess.send({ environment: createServerEnvironment({ dataDirectory }), isSeeded });
    const addresses = await readAddresses(serverProcess);
    serverProcess.stdout.pipe(process.stderr);
    return addresses;
  }

  async function stopServing() {
    serverProcess.send("stop");
    await idleEvents.next();
    serverProcess.stdout.unpipe(process.stderr);
  }

  await idleEvents.next();
  const seededDirectory = await createTemporaryDirectory();
  const { consoleUrl } = await serveDirectory(seededDirectory, true);
  const sessionCookie = await requestSessionCookie(consoleUrl);
  await stopServing();

  /** With `isSeeded`, the office has the sample business, the test login and `sessionCookie`. */
  async function startOffice({ isSeeded }) {
    const dataDirectory = await createTemporaryDirectory();
    if (isSeeded) {
      await cp(seededDirectory, dataDirectory, { recursive: true });
    }

    async function stop() {
      await stopServing();
      await deleteDirectory(dataDirectory);
    }

    const addresses = await serveDirectory(dataDirectory, isSeeded);
    return { ...addresses, dataDirectory, sessionCookie, stop };
  }

  async function stopProcess() {
    serverProcess.kill();
    await exitEvent;
    await deleteDirectory(seededDirectory);
  }

  return { startOffice, stopProcess };
}
