import { once } from "node:events";

import { buildServer, startServer } from "./app";
import { applyRestore } from "./backups/applyRestore";
import type { Config } from "./config";
import { createContext, type OfficeContext } from "./context";
import { acquireServerLock } from "./serverLock";

interface RunOptions {
  /** Runs each time before the server listens. */
  prepareData?: (context: OfficeContext) => Promise<void>;
  /** Defaults to the first SIGINT or SIGTERM. */
  stopEvent?: Promise<unknown>;
}

function waitForExitSignal(): Promise<unknown> {
  return Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
}

/**
 * Serves until `stopEvent`, reopening on the same ports after each restore. Throws a `StartupError`
 * if the data directory or a port is in use.
 */
export async function runServer(
  config: Config,
  { prepareData, stopEvent = waitForExitSignal() }: RunOptions = {},
): Promise<void> {
  const releaseLock = acquireServerLock(config);
  try {
    let shouldReopen: boolean;
    do {
      await applyRestore(config);
      const server = await buildServer(await createContext(config));
      await prepareData?.(server.context);
      const restoreEvent = once(server.context.events, "restoreStaged");
      const stopServer = await startServer(server);
      shouldReopen = await Promise.race([
        stopEvent.then(() => false),
        restoreEvent.then(() => true),
      ]);
      await stopServer();
    } while (shouldReopen);
  } finally {
    releaseLock();
  }
}
