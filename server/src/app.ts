import { LOOPBACK_ADDRESS } from "./config";
import { buildConsoleApp } from "./consoleApp";
import type { OfficeContext } from "./context";
import { FEATURES } from "./features";
import { deleteUnfinishedUploads } from "./files/receiveUpload";
import type { OfficeApp } from "./http/configureApp";
import { buildPhoneApp } from "./phoneApp";
import { openEpoch } from "./sync/position";

interface OfficeServer {
  context: OfficeContext;
  phoneApp: OfficeApp;
  consoleApp: OfficeApp;
  close: () => Promise<void>;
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

/** Listens on the configured ports, prints the addresses and returns the function that stops it. */
export async function startServer(server: OfficeServer): Promise<() => Promise<void>> {
  const { config } = server.context;
  const phoneUrl = await server.phoneApp.listen({ host: config.host, port: config.phonePort });
  // Port 0 asks the OS for a free port. Pairing codes and a reopened server need the assigned one.
  config.phonePort = Number(new URL(phoneUrl).port);
  const consoleUrl = await server.consoleApp.listen({
    host: LOOPBACK_ADDRESS,
    port: config.consolePort,
  });
  config.consolePort = Number(new URL(consoleUrl).port);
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
