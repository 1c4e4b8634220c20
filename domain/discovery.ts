/** The mDNS service `_utebook._tcp`. app.json lists it too, as iOS requires. */
export const SERVICE_TYPE = "utebook";

const FINGERPRINT_PREFIX_LENGTH = 16;

/** Returns the office's mDNS instance name. It reveals nothing that a TLS handshake does not. */
export function getServiceName(certFingerprint: string): string {
  return `utebook-${certFingerprint.slice(0, FINGERPRINT_PREFIX_LENGTH)}`;
}
