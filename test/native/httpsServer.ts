import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import type { RequestListener } from "node:http";
import { createServer } from "node:https";
import type { AddressInfo } from "node:net";
import path from "node:path";
import type { TLSSocket } from "node:tls";

import { onTestFinished } from "vitest";

export interface Certificate {
  pfx: Buffer;
  certFingerprint: string;
}

export interface HttpsServer {
  target: { url: string; certFingerprint: string };
  /** Every connection that completed its TLS handshake. */
  sockets: TLSSocket[];
}

const PASSPHRASE = "test-passphrase";

/** Generates a self-signed certificate with the JDK's keytool. */
export function generateCertificate(outputDirectory: string): Certificate {
  const storePath = path.join(outputDirectory, "certificate.p12");
  const runKeytool = (...options: string[]): Buffer =>
    execFileSync("keytool", [...options, "-keystore", storePath, "-storepass", PASSPHRASE], {
      stdio: "pipe",
    });

  runKeytool("-genkeypair", "-keyalg", "EC", "-dname", "CN=Test");
  const certFingerprint = createHash("sha256").update(runKeytool("-exportcert")).digest("hex");
  return { pfx: readFileSync(storePath), certFingerprint };
}

/** Serves `listener` on 127.0.0.1 until the current test finishes. */
export async function startHttpsServer(
  { pfx, certFingerprint }: Certificate,
  listener: RequestListener,
): Promise<HttpsServer> {
  const sockets: TLSSocket[] = [];
  const server = createServer({ pfx, passphrase: PASSPHRASE }, listener);
  server.on("secureConnection", (socket) => sockets.push(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  const { port } = server.address() as AddressInfo;
  return { target: { url: `https://127.0.0.1:${port}/`, certFingerprint }, sockets };
}
