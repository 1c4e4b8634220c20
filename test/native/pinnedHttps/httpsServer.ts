import { once } from "node:events";
import type { RequestListener } from "node:http";
import { createServer } from "node:https";
import type { AddressInfo } from "node:net";
import type { TLSSocket } from "node:tls";

import { onTestFinished } from "vitest";

import { createCertificate } from "../../certificates";

interface HttpsServer {
  target: { url: string; certFingerprint: string };
  /** Every connection that completed its TLS handshake. */
  sockets: TLSSocket[];
}

export const echoBody: RequestListener = (request, response) => request.pipe(response);

/** Serves `listener` on 127.0.0.1 until the current test finishes. */
export async function startHttpsServer(listener: RequestListener): Promise<HttpsServer> {
  const { credentials, certFingerprint } = await createCertificate();
  const sockets: TLSSocket[] = [];
  const server = createServer(credentials, listener);
  server.on("secureConnection", (socket) => sockets.push(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  const { port } = server.address() as AddressInfo;
  return { target: { url: `https://127.0.0.1:${port}/`, certFingerprint }, sockets };
}
