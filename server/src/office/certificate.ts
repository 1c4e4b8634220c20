import { KeyObject, webcrypto, X509Certificate } from "node:crypto";
import path from "node:path";

import { readOrCreatePrivateFile } from "../files/privateFiles";

export interface Certificate {
  /** The private key followed by the certificate. */
  pem: string;
  /** SHA-256 of the DER certificate, as lower-case hexadecimal. */
  fingerprint: string;
}

export const CERTIFICATE_FILE_NAME = "certificate.pem";

const KEY_ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };

async function generatePem(): Promise<string> {
  // Only the first run needs @peculiar/x509, which reads decorator metadata when it loads.
  await import("reflect-metadata");
  const { ExtendedKeyUsage, ExtendedKeyUsageExtension, X509CertificateGenerator } =
    await import("@peculiar/x509");
  const keys = await webcrypto.subtle.generateKey(KEY_ALGORITHM, true, ["sign", "verify"]);
  // Phones pin this certificate, so it must outlast the installation.
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: "CN=Utebook Office",
    notBefore: new Date("2025-01-01"),
    notAfter: new Date("2125-01-01"),
    signingAlgorithm: KEY_ALGORITHM,
    keys,
    extensions: [new ExtendedKeyUsageExtension([ExtendedKeyUsage.serverAuth])],
  });
  const keyPem = KeyObject.from(keys.privateKey).export({ type: "pkcs8", format: "pem" });
  return `${keyPem.toString()}${certificate.toString("pem")}\n`;
}

/** Reads the phone API's self-signed certificate, generating it on first run. */
export async function loadCertificate(dataDirectory: string): Promise<Certificate> {
  const filePath = path.join(dataDirectory, CERTIFICATE_FILE_NAME);
  const pem = String(await readOrCreatePrivateFile(filePath, generatePem));
  const fingerprint = new X509Certificate(pem).fingerprint256.replaceAll(":", "").toLowerCase();
  return { pem, fingerprint };
}
