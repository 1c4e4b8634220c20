import { X509Certificate } from "node:crypto";

import { generate } from "selfsigned";

/** Returns a new self-signed certificate as TLS options, with the fingerprint that a phone pins. */
export async function createCertificate() {
  const pems = await generate([{ name: "commonName", value: "Fake office" }], {
    keyType: "ec",
    algorithm: "sha256",
  });
  const { fingerprint256 } = new X509Certificate(pems.cert);
  return {
    credentials: { key: pems.private, cert: pems.cert },
    certFingerprint: fingerprint256.replaceAll(":", "").toLowerCase(),
  };
}
