import { constants as zlibConstants } from "node:zlib";

import compress from "@fastify/compress";
import Fastify from "fastify";

import { requireConfirmedRestore } from "./backups/confirmRestore";
import type { OfficeContext } from "./context";
import { FEATURES } from "./features";
import { configureApp, type OfficeApp } from "./http/configureApp";
import { requirePairedPhone } from "./phones/authentication";
import { registerPublicPhoneRoutes } from "./phones/phoneRoutes";
import { registerSyncRoutes } from "./sync/phoneRoutes";

const IDLE_TIMEOUT_MS = 120_000;

/** Builds the HTTPS API that phones call over the local network. */
export async function buildPhoneApp(context: OfficeContext): Promise<OfficeApp> {
  const { pem } = context.certificate;
  const app = await configureApp(
    Fastify({
      https: { key: pem, cert: pem },
      loggerInstance: context.logger,
      connectionTimeout: IDLE_TIMEOUT_MS,
      forceCloseConnections: true,
    }),
  );
  await app.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
  });

  registerPublicPhoneRoutes(app, context);
  await app.register(async (pairedScope: OfficeApp) => {
    requirePairedPhone(pairedScope, context.database);
    pairedScope.addHook("onRequest", async () => requireConfirmedRestore(context.database));
    const entities = FEATURES.flatMap((feature) => feature.entities ?? []);
    registerSyncRoutes(pairedScope, context, entities);
    for (const feature of FEATURES) {
      feature.registerPhoneRoutes?.(pairedScope, context);
    }
  });
  return app;
}
