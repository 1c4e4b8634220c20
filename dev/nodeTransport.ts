import { once } from "node:events";
import { type IncomingMessage, request as requestHttp } from "node:http";
import { buffer } from "node:stream/consumers";
import { connect, createSecureContext } from "node:tls";
import { gunzipSync } from "node:zlib";

import {
  type HttpsTransport,
  type PinnedRequest,
  type PinnedResponse,
  type PinnedUpload,
  TransportError,
} from "../src/device/transport";

type RequestTarget = Omit<PinnedRequest, "body">;

const LOOPBACK_PATTERN = /^127(\.\d+){3}$/;
// Node would otherwise build one for every connection.
const secureContext = createSecureContext();

async function sendPinnedRequest(target: RequestTarget, body: Buffer): Promise<PinnedResponse> {
  const { hostname, host, port, pathname, search } = new URL(target.url);
  if (!LOOPBACK_PATTERN.test(hostname)) {
    throw new TransportError("unreachable", `url must be on loopback, received ${target.url}`);
  }
  // The fingerprint check below replaces chain validation.
  const socket = connect({
    host: hostname,
    port: Number(port),
    secureContext,
    rejectUnauthorized: false,
  });
  socket.setNoDelay();
  socket.setTimeout(target.timeoutMs, () =>
    socket.destroy(new TransportError("timeout", `No activity for ${target.timeoutMs} ms`)),
  );
  try {
    await once(socket, "secureConnect");
    const fingerprint = socket
      .getPeerCertificate()
      .fingerprint256.replaceAll(":", "")
      .toLowerCase();
    if (fingerprint !== target.certFingerprint) {
      throw new TransportError("certificateMismatch", `${host} presented ${fingerprint}`);
    }
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const headers = {
        ...target.headers,
        host,
        "accept-encoding": "gzip",
        "content-length": body.length,
      };
      const options = { method: target.method, path: pathname + search, headers };
      requestHttp({ ...options, createConnection: () => socket }, resolve)
        .on("error", reject)
        .end(body);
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
  } finally {
    socket.destroy();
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

/** The pinned transport in Node, for tests and the preview's proxy. It reaches loopback only. */
export const nodeTransport: HttpsTransport = {
  sendRequest: (request) => sendPinnedRequest(request, Buffer.from(request.body ?? "")),

  async uploadFiles(upload, onProgress) {
    const multipart = encodeMultipart(upload);
    const headers = {
      ...upload.headers,
      "content-type": multipart.headers.get("content-type") ?? "",
    };
    const response = await sendPinnedRequest(
      { ...upload, headers },
      Buffer.from(await multipart.arrayBuffer()),
    );
    onProgress(1);
    return response;
  },
};
