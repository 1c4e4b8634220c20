import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:https";
import { buffer } from "node:stream/consumers";

import type { ApiSchemas } from "../src/api/types";
import { createSampleCataloguePage } from "../src/sample/sampleMaterials";
import { createCertificate } from "./certificates";
import { WORKER } from "./factories";
import { COMPUTER_NAME, createSyncScript } from "./syncScript";

type Fault = "slow" | "unreachable" | "wrongCertificate" | "unauthorized" | "lostResponse";

// Generating a certificate costs more than most tests, so every fake server shares these two.
const CERTIFICATES = Promise.all([createCertificate(), createCertificate()]);

export function createErrorReply(status, code, message = code) {
  return { status, body: { code, message } satisfies ApiSchemas["ErrorResponse"] };
}

/** Starts an HTTPS stand-in for the office on loopback that fails on demand. */
export async function startFakeServer() {
  const [pinnedCertificate, otherCertificate] = await CERTIFICATES;
  const { routes: syncRoutes, ...syncScript } = createSyncScript();
  const replyNoContent = () => ({ status: 204 });
  /** Handlers by method and path. A key that ends in `/:id` matches any last segment. */
  const routes = {
    "GET /health": replyNoContent,
    "POST /pairing": replyNoContent,
    "DELETE /pairing": replyNoContent,
    "GET /catalogue": () => ({ body: createSampleCataloguePage() }),
    ...syncRoutes,
  };
  const requestLog = [];
  let fault: Fault | null = null;

  const server = createServer(pinnedCertificate.credentials, async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, "https://127.0.0.1");
    const routeKey = `${request.method} ${pathname}`;
    const input = {
      pathname,
      query: searchParams,
      headers: request.headers,
      body: await buffer(request),
    };
    requestLog.push(routeKey);
    if (fault === "slow") {
      return;
    }
    const handleRequest = routes[routeKey] ?? routes[routeKey.replace(/[^/]+$/, ":id")];
    const reply =
      fault === "unauthorized"
        ? createErrorReply(401, "unauthorized")
        : await handleRequest?.(input);
    const { status = 200, body } = reply ?? createErrorReply(404, "notFound");
    if (fault === "lostResponse") {
      response.destroy();
    } else {
      // Each request then needs a new connection, which is where two of the faults apply.
      response.writeHead(status, { connection: "close" }).end(JSON.stringify(body));
    }
  });
  server.on("connection", (socket) => fault === "unreachable" && socket.destroy());
  await once(server.listen(0, "127.0.0.1"), "listening");

  function setFault(nextFault: Fault | null) {
    fault = nextFault;
    const certificate = fault === "wrongCertificate" ? otherCertificate : pinnedCertificate;
    server.setSecureContext(certificate.credentials);
  }

  function stop() {
    server.close();
    server.closeAllConnections();
  }

  const pairingCode = {
    computerId: randomUUID(),
    computerName: COMPUTER_NAME,
    addresses: ["127.0.0.1"],
    port: server.address().port,
    certFingerprint: pinnedCertificate.certFingerprint,
    workerId: WORKER.id,
    workerName: WORKER.displayName,
    pairingSecret: "a".repeat(64),
  };
  return { ...syncScript, pairingCode, routes, requestLog, setFault, stop };
}
