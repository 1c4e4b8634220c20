import { randomUUID, X509Certificate } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:https";
import { buffer } from "node:stream/consumers";

import { generate as generateCertificate } from "selfsigned";

import type { ApiSchemas } from "../src/api/types";
import { createSampleCataloguePage } from "../src/sample/sampleMaterials";
import { CAFE_JOB, DENTAL_JOB, WORKER } from "./factories";

type Fault = "slow" | "unreachable" | "wrongCertificate" | "unauthorized" | "lostResponse";

async function createCredentials() {
  const pems = await generateCertificate([{ name: "commonName", value: "Fake office" }], {
    keyType: "ec",
    algorithm: "sha256",
  });
  return { key: pems.private, cert: pems.cert };
}

export function createErrorReply(status, code, message = code) {
  return { status, body: { code, message } satisfies ApiSchemas["ErrorResponse"] };
}

/** Scripted sync routes. They hold no office rules: every item is accepted unless a test says not. */
function createSyncScript() {
  const changes: ApiSchemas["RecordChange"][] = [];
  const receivedItems = [];
  let refusal = null;

  function publishRecord(entity, record, changeIds = []) {
    changes.push({ entity, entityId: record.id, changeIds, isWritable: true, record });
  }

  function applyItem({ entity, entityId, changeIds, payload }): ApiSchemas["SyncResult"] {
    if (refusal) {
      const change = changes.findLast((candidate) => candidate.entityId === entityId) ?? null;
      return {
        status: refusal.reason === "locked" ? "locked" : "rejected",
        rejection: refusal,
        change,
      };
    }
    changes.push({ entity, entityId, changeIds, isWritable: true, record: payload });
    return { status: "accepted", rejection: null, change: changes.at(-1) };
  }

  const routes = {
    "POST /sync": ({ body }) => {
      const { items } = JSON.parse(body);
      receivedItems.push(...items);
      return {
        body: {
          position: "fake",
          results: items.map(applyItem),
        } satisfies ApiSchemas["PushResponse"],
      };
    },
    "GET /sync/pull": ({ query }) => ({
      body: {
        position: "fake",
        changes: changes.slice(Number(query.get("cursor"))),
        cursor: changes.length,
        hasMore: false,
        computerName: "Front office iMac",
        addresses: ["127.0.0.1"],
      } satisfies ApiSchemas["PullResponse"],
    }),
  };

  /** Answers every later item with `rejection`, or accepts again for null. */
  function refuseItems(rejection: ApiSchemas["Rejection"] | null) {
    refusal = rejection;
  }

  publishRecord("worker", WORKER);
  publishRecord("job", CAFE_JOB);
  publishRecord("job", DENTAL_JOB);
  return { routes, receivedItems, publishRecord, refuseItems };
}

/** Starts an HTTPS stand-in for the office on loopback that fails on demand. */
export async function startFakeServer() {
  const [pinnedCredentials, otherCredentials] = [
    await createCredentials(),
    await createCredentials(),
  ];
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

  const server = createServer(pinnedCredentials, async (request, response) => {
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
      response.writeHead(status).end(JSON.stringify(body));
    }
  });
  server.on("connection", (socket) => fault === "unreachable" && socket.destroy());
  await once(server.listen(0, "127.0.0.1"), "listening");

  function setFault(nextFault: Fault | null) {
    fault = nextFault;
    server.setSecureContext(fault === "wrongCertificate" ? otherCredentials : pinnedCredentials);
  }

  function stop() {
    server.close();
    server.closeAllConnections();
  }

  const pairingCode = {
    computerId: randomUUID(),
    computerName: "Front office iMac",
    addresses: ["127.0.0.1"],
    port: server.address().port,
    certFingerprint: new X509Certificate(pinnedCredentials.cert).fingerprint256
      .replaceAll(":", "")
      .toLowerCase(),
    workerId: WORKER.id,
    workerName: WORKER.displayName,
    pairingSecret: "a".repeat(64),
  };
  return { ...syncScript, pairingCode, routes, requestLog, setFault, stop };
}
