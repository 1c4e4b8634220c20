import type { IncomingMessage, RequestListener } from "node:http";
import { json } from "node:stream/consumers";

import { SAMPLE_WORKER } from "@utebook/domain/sampleBusiness";

import { type PinnedRequest, type PinnedUpload, TransportError } from "../src/device/transport";
import { requestPairingCode, signInToConsole, TEST_PASSWORD } from "./consoleClient";
import { nodeTransport } from "./nodeTransport";
import { PROXY_PATH_PREFIX, type ProxyOperations, type ProxyResponse } from "./proxyProtocol";

function createOperations(consoleUrl: string): ProxyOperations {
  return {
    sendRequest: (request) => nodeTransport.sendRequest(request),
    uploadFiles: (upload) => nodeTransport.uploadFiles(upload, () => {}),
    getPairingCode: async () =>
      requestPairingCode(await signInToConsole(consoleUrl), SAMPLE_WORKER.displayName),
    getConsoleLogin: async () => ({ url: consoleUrl, password: TEST_PASSWORD }),
  };
}

async function runOperation(
  operations: ProxyOperations,
  request: IncomingMessage,
): Promise<ProxyResponse> {
  try {
    const name = request.url?.slice(PROXY_PATH_PREFIX.length) as keyof ProxyOperations;
    const input = (await json(request)) as PinnedRequest & PinnedUpload;
    return { result: await operations[name](input) };
  } catch (error) {
    const code = error instanceof TransportError ? error.code : "unreachable";
    return { error: { code, message: String(error) } };
  }
}

function isFromPreview({ headers, socket }: IncomingMessage): boolean {
  const previewOrigins = ["127.0.0.1", "localhost"].map(
    (host) => `http://${host}:${socket.localPort}`,
  );
  return (
    socket.remoteAddress === socket.localAddress && previewOrigins.includes(headers.origin ?? "")
  );
}

/** A browser cannot pin a certificate, so the preview's own server makes those requests in Node. */
export function createPreviewProxy(consoleUrl: string, serveApp: RequestListener): RequestListener {
  const operations = createOperations(consoleUrl);
  return async (request, response) => {
    if (!request.url?.startsWith(PROXY_PATH_PREFIX)) {
      serveApp(request, response);
    } else if (isFromPreview(request)) {
      response.setHeader("content-type", "application/json");
      response.end(JSON.stringify(await runOperation(operations, request)));
    } else {
      response.writeHead(403).end();
    }
  };
}
