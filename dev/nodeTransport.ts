import { once } from "node:events";
import {
  Agent,
  type ClientRequestArgs,
  type IncomingMessage,
  request as requestHttp,
} from "node:http";
import { buffer } from "node:stream/consumers";
import { connect, createSecureContext, type TLSSocket } from "node:tls";
import { callbackify } from "node:util";
import { gunzipSync } from "node:zlib";

import {
  type HttpsTransport,
  type PinnedResponse,
  type PinnedTarget,
  type PinnedUpload,
  TransportError,
} from "../src/device/transport";

const LOOPBACK_PATTERN = /^127(\.\d+){3}$/;
// Node would otherwise build one for every connection.
const secureContext = createSecureContext();

/** Connects and verifies the pin without sending any request byte. */
async function openPinnedSocket(
  { host, port, timeout = 0 }: ClientRequestArgs,
  certFingerprint: string,
): Promise<TLSSocket> {
  // The fingerprint check below replaces chain validation.
  const socket = connect({
    host: String(host),
    port: Number(port),
    secureContext,
    rejectUnauthorized: false,
  });
  socket.setNoDelay();
  socket.setTimeout(timeout, () =>
    socket.destroy(new TransportError("timeout", `No activity for ${socket.timeout} ms`)),
  );
  await once(socket, "secureConnect");
  const fingerprint = socket.getPeerCertificate().fingerprint256.replaceAll(":", "").toLowerCase();
  if (fingerprint !== certFingerprint) {
    socket.destroy();
    throw new TransportError("certificateMismatch", `${host}:${port} presented ${fingerprint}`);
  }
  return socket;
}

function createPinnedAgent(certFingerprint: string): Agent {
  return Object.assign(new Agent({ keepAlive: true }), {
    createConnection: callbackify((options: ClientRequestArgs) =>
      openPinnedSocket(options, certFingerprint),
    ),
  });
}

async function sendPinnedRequest(
  agent: Agent,
  target: PinnedTarget,
  body: Buffer,
): Promise<PinnedResponse> {
  const { hostname, port, pathname, search } = new URL(target.url);
  if (!LOOPBACK_PATTERN.test(hostname)) {
    throw new TransportError("unreachable", `url must be on loopback, received ${target.url}`);
  }
  const options = {
    agent,
    hostname,
    port,
    method: target.method,
    path: pathname + search,
    headers: { ...target.headers, "accept-encoding": "gzip", "content-length": body.length },
    timeout: target.timeoutMs,
  };
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      requestHttp(options, resolve).on("error", reject).end(body);
    });
    const bytes = await buffer(response);
    const isCompressed = response.headers["content-encoding"] === "gzip";
    return {
      status: response.statusCode ?? 0,
      body: String(isCompressed ? gunzipSync(bytes) : bytes),
    };
  } catch (error) {
    throw error instanceof TransportError
      ? error
      : new TransportError("unreachable", String(error));
  }
}

/** Stand-in files are base64 data URLs. */
function decodeDataUrl(uri: string): Uint8Array<ArrayBuffer> {
  if (!uri.startsWith("data:")) {
    throw new TransportError("fileUnreadable", `uri must be a data URL, received ${uri}`);
  }
  return Buffer.from(uri.slice(uri.indexOf(",") + 1), "base64");
}

function encodeMultipart({ fields, files }: PinnedUpload): Response {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    formData.append(name, value);
  }
  for (const { fieldName, fileName, mimeType, uri } of files) {
    formData.append(fieldName, new Blob([decodeDataUrl(uri)], { type: mimeType }), fileName);
  }
  return new Response(formData);
}

function createNodeTransport(): HttpsTransport {
  // The phone's native clients also reuse connections, in one pool for each pin.
  const agentsByFingerprint = new Map<string, Agent>();

  function getAgent({ certFingerprint }: PinnedTarget): Agent {
    const agent = agentsByFingerprint.get(certFingerprint) ?? createPinnedAgent(certFingerprint);
    agentsByFingerprint.set(certFingerprint, agent);
    return agent;
  }

  return {
    sendRequest: (request) =>
      sendPinnedRequest(getAgent(request), request, Buffer.from(request.body ?? "")),

    async uploadFiles(upload, onProgress) {
      const multipart = encodeMultipart(upload);
      const headers = {
        ...upload.headers,
        "content-type": multipart.headers.get("content-type") ?? "",
      };
      const response = await sendPinnedRequest(
        getAgent(upload),
        { ...upload, headers },
        Buffer.from(await multipart.arrayBuffer()),
      );
      onProgress(1);
      return response;
    },
  };
}

/** The pinned transport in Node, for tests and the preview's proxy. It reaches loopback only. */
export const nodeTransport = createNodeTransport();
