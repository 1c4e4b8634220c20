import { type HttpsTransport, TransportError } from "../device/transport";
import { OfficeError } from "./officeError";

export interface ComputerLocation {
  /** IPv4 addresses, starting with the last one that worked. */
  addresses: string[];
  port: number;
  certFingerprint: string;
}

/** Returns the first address that presents the pinned certificate. All are tried at once. */
export async function findAddress(
  transport: HttpsTransport,
  { addresses, port, certFingerprint }: ComputerLocation,
  timeoutMs: number,
): Promise<string> {
  async function probeAddress(address: string): Promise<string> {
    const url = `https://${address}:${port}/health`;
    await transport.sendRequest({
      url,
      method: "GET",
      headers: {},
      body: null,
      certFingerprint,
      timeoutMs,
    });
    return address;
  }

  try {
    return await Promise.any(addresses.map(probeAddress));
  } catch (error) {
    const { errors } = error as AggregateError;
    const hasMismatch = errors.some(
      (cause) => cause instanceof TransportError && cause.code === "certificateMismatch",
    );
    throw new OfficeError(hasMismatch ? "identityChanged" : "unreachable", errors.join("; "));
  }
}
