export interface PairingCode {
  computerId: string;
  computerName: string;
  /** IPv4 addresses. They are hints: `certFingerprint` identifies the computer. */
  addresses: string[];
  port: number;
  /** SHA-256 of the DER certificate, as lower-case hexadecimal. */
  certFingerprint: string;
  workerId: string;
  workerName: string;
  pairingSecret: string;
}

export type PairingCodeError = "foreignCode" | "unsupportedVersion" | "malformedCode";

type PairingCodeResult = { code: PairingCode } | { error: PairingCodeError };

const CODE_PREFIX = "utebook://pair?";
const CODE_VERSION = "1";
/** Keeps a stored pairing under the secure store's 2,048 bytes. */
export const MAX_ADDRESS_COUNT = 16;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const HEX_256_BIT_PATTERN = /^[0-9a-f]{64}$/;
const OCTET_PATTERN = /^(25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/;

export function isIpv4Address(text: string): boolean {
  const octets = text.split(".");
  return octets.length === 4 && octets.every((octet) => OCTET_PATTERN.test(octet));
}

export function formatPairingCode(code: PairingCode): string {
  const parameters = new URLSearchParams({
    v: CODE_VERSION,
    c: code.computerId,
    cn: code.computerName,
    a: code.addresses.slice(0, MAX_ADDRESS_COUNT).join("_"),
    p: String(code.port),
    f: code.certFingerprint,
    w: code.workerId,
    wn: code.workerName,
    s: code.pairingSecret,
  });
  return CODE_PREFIX + parameters.toString();
}

function isCodeComplete(code: PairingCode): boolean {
  return (
    UUID_PATTERN.test(code.computerId) &&
    UUID_PATTERN.test(code.workerId) &&
    HEX_256_BIT_PATTERN.test(code.certFingerprint) &&
    HEX_256_BIT_PATTERN.test(code.pairingSecret) &&
    code.addresses.length <= MAX_ADDRESS_COUNT &&
    code.addresses.every(isIpv4Address) &&
    Number.isInteger(code.port) &&
    code.port >= 1 &&
    code.port <= 65_535
  );
}

/** Parses scanned or pasted text. Whitespace is ignored, as messaging apps wrap long lines. */
export function parsePairingCode(text: string): PairingCodeResult {
  const compactText = text.replace(/\s/g, "");
  if (!compactText.toLowerCase().startsWith(CODE_PREFIX)) {
    return { error: "foreignCode" };
  }
  const parameters = new URLSearchParams(compactText.slice(CODE_PREFIX.length));
  const getParameter = (name: string): string => parameters.get(name) ?? "";
  if (Number(getParameter("v")) > Number(CODE_VERSION)) {
    return { error: "unsupportedVersion" };
  }
  const code: PairingCode = {
    computerId: getParameter("c"),
    computerName: getParameter("cn"),
    addresses: getParameter("a").split("_"),
    port: Number(getParameter("p")),
    certFingerprint: getParameter("f"),
    workerId: getParameter("w"),
    workerName: getParameter("wn"),
    pairingSecret: getParameter("s"),
  };
  return isCodeComplete(code) ? { code } : { error: "malformedCode" };
}
