import { fileURLToPath } from "node:url";

import cookie from "@fastify/cookie";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import fastifyStatic from "@fastify/static";
import Fastify from "fastify";

import { registerRestoreRoutes } from "./backups/restoreRoutes";
import type { OfficeContext } from "./context";
import { FEATURES } from "./features";
import { configureApp, type OfficeApp } from "./http/configureApp";
import { RequestError } from "./http/errors";
import { registerSessionRoutes } from "./sessions/consoleRoutes";
import { requireLocalOrigin } from "./sessions/requireLocalOrigin";
import { requireSession } from "./sessions/service";

const API_PREFIX = "/api";
const CONSOLE_BUILD_DIRECTORY = fileURLToPath(new URL("../console/dist", import.meta.url));

async function registerApiRoutes(api: OfficeApp, context: OfficeContext): Promise<void> {
  api.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
  registerRestoreRoutes(api, context);
  registerSessionRoutes(api, context);
  await api.register(async (signedInScope: OfficeApp) => {
    signedInScope.addHook("onRequest", async (request) => requireSession(context, request));
    for (const feature of FEATURES) {
      feature.registerConsoleRoutes?.(signedInScope, context);
    }
  });
}

/** Builds the owner's console: its static files and its API. It serves plain HTTP on loopback. */
export async function buildConsoleApp(context: OfficeContext): Promise<OfficeApp> {
  const app = await configureApp(
    Fastify({ loggerInstance: context.logger, forceCloseConnections: true }),
  );
  app.addHook("onRequest", async (request) => requireLocalOrigin(request));
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    strictTransportSecurity: false,
  });
  await app.register(cookie);
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () =>
      new RequestError(429, { code: "rateLimited", message: "Too many tries. Wait a minute." }),
  });
  await app.register((api: OfficeApp) => registerApiRoutes(api, context), { prefix: API_PREFIX });

  await app.register(fastifyStatic, { root: CONSOLE_BUILD_DIRECTORY, suppressWarning: true });
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== "GET" || request.url.startsWith(`${API_PREFIX}/`)) {
      throw new RequestError(404, { code: "notFound", message: "That address doesn’t exist." });
    }
    return reply.sendFile("index.html");
  });
  return app;
}
