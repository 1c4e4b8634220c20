import { once } from "node:events";

import { buildServer, startServer } from "./app";
import { applyRestore } from "./backups/applyRestore";
import type { Config } from "./config";
import { createContext, type OfficeContext } from "./context";

/**
 * Serves until SIGINT or SIGTERM, reopening on the same ports after each restore. `prepareData`
 * runs each time before the server listens.
 */
export async function runServer(
  config: Config,
  prepareData?: (context: OfficeContext) => Promise<void>,
): Promise<void> {
  const exitSignal = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  let shouldReopen: boolean;
  do {
    await applyRestore(config);
    const server = await buildServer(await createContext(config));
    await prepareData?.(server.context);
    const restoreEvent = once(server.context.events, "restoreStaged");
    const stopServer = await startServer(server);
    shouldReopen = await Promise.race([
      exitSignal.then(() => false),
      restoreEvent.then(() => true),
    ]);
    await stopServer();
  } while (shouldReopen);
}
