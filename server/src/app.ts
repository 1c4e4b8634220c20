import { getErrorCode } from "./backups/errors";
import { LOOPBACK_ADDRESS } from "./config";
import { buildConsoleApp } from "./consoleApp";
import type { OfficeContext } from "./context";
import { FEATURES } from "./features";
import { deleteUnfinishedUploads } from "./files/receiveUpload";
import type { OfficeApp } from "./http/configureApp";
import { buildPhoneApp } from "./phoneApp";
import { saveConsoleUrl } from "./serverLock";
import { StartupError } from "./startupError";
import { openEpoch } from "./sync/position";

interface OfficeServer {
  context: OfficeContext;
  phoneApp: OfficeApp;
  consoleApp: OfficeApp;
  close: () => Promise<void>;
}

interface Listener {
  app: OfficeApp;
  host: string;
  port: number;
  portVariableName: string;
}

/** Builds both Fastify instances on one database, without listening. */
export async function buildServer(context: OfficeContext): Promise<OfficeServer> {
  openEpoch(context.database);
  await deleteUnfinishedUploads(context.config);
  for (const feature of FEATURES) {
    feature.subscribeToEvents?.(context);
  }
  const phoneApp = await buildPhoneApp(context);
  const consoleApp = await buildConsoleApp(context);
  const stopFunctions = FEATURES.flatMap((feature) => feature.startBackgroundWork?.(context) ?? []);

  async function close(): Promise<void> {
    // Ctrl+C also ends the child processes. Background work is cancelled before the first await,
    // so that it does not record their exit as a failed task.
    await Promise.all([
      ...stopFunctions.map((stopBackgroundWork) => stopBackgroundWork()),
      phoneApp.close(),
      consoleApp.close(),
    ]);
    context.database.$client.close();
  }

  return { context, phoneApp, consoleApp, close };
}

/** Returns the URL that `app` listens at. A failure closes `server`, so that the process can exit. */
async function listenOnPort(
  server: OfficeServer,
  { app, host, port, portVariableName }: Listener,
): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    await server.close();
    const message = `Utebook Office can’t start, because another program is using port ${port}. Close that program, or set ${portVariableName} to another port.`;
    throw getErrorCode(error) === "EADDRINUSE" ? new StartupError(message) : error;
  }
}

/** Listens on the configured ports, prints the addresses and returns the function that stops it. */
export async function startServer(server: OfficeServer): Promise<() => Promise<void>> {
  const { config } = server.context;
  const phoneUrl = await listenOnPort(server, {
    app: server.phoneApp,
    host: config.host,
    port: config.phonePort,
    portVariableName: "UTEBOOK_PHONE_PORT",
  });
  // Port 0 asks the OS for a free port. Pairing codes and a reopened server need the assigned one.
  config.phonePort = Number(new URL(phoneUrl).port);
  const consoleUrl = await listenOnPort(server, {
    app: server.consoleApp,
    host: LOOPBACK_ADDRESS,
    port: config.consolePort,
    portVariableName: "UTEBOOK_CONSOLE_PORT",
  });
  config.consolePort = Number(new URL(consoleUrl).port);
  saveConsoleUrl(config);
  const stopFunctions = FEATURES.flatMap(
    (feature) => feature.startAfterListening?.(server.context) ?? [],
  );

  async function stopServer(): Promise<void> {
    await Promise.all([...stopFunctions.map((stopWork) => stopWork()), server.close()]);
  }

  console.log(
    `Utebook Office is running. Open ${consoleUrl} (phones use port ${config.phonePort})`,
  );
  return stopServer;
}
