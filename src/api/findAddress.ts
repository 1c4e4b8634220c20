import { getServiceName } from "@utebook/domain/discovery";
import { isIpv4Address } from "@utebook/domain/pairingCode";

import { getEpochMs, waitWithTimeout } from "../device/clock";
import type { DeviceServices } from "../device/services";
import { type HttpsTransport, TransportError } from "../device/transport";
import { OfficeError } from "./officeError";

export type SearchServices = Pick<DeviceServices, "clock" | "discovery" | "transport">;

export interface ComputerLocation {
  /** IPv4 addresses, starting with the last one that worked. */
  addresses: string[];
  port: number;
  certFingerprint: string;
}

export interface SocketAddress {
  address: string;
  port: number;
}

// A known address that works answers within this delay, so most searches send no mDNS query.
const DISCOVERY_DELAY_MS = 1_000;
const DISCOVERY_TIMEOUT_MS = 4_000;
const MAX_DISCOVERED_ADDRESS_COUNT = 16;

/** Returns the first address that presents the pinned certificate. All are tried at once. */
export async function probeAddresses(
  transport: HttpsTransport,
  { addresses, port, certFingerprint }: ComputerLocation,
  timeoutMs: number,
): Promise<SocketAddress> {
  async function probeAddress(address: string): Promise<SocketAddress> {
    const url = `https://${address}:${port}/health`;
    await transport.sendRequest({
      url,
      method: "GET",
      headers: {},
      body: null,
      certFingerprint,
      timeoutMs,
    });
    return { address, port };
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

async function discoverAddress(
  { clock, discovery, transport }: SearchServices,
  certFingerprint: string,
  deadlineMs: number,
): Promise<SocketAddress> {
  const getRemainingMs = (): number => Math.max(deadlineMs - getEpochMs(clock), 1);
  const serviceName = getServiceName(certFingerprint);
  const timeoutMs = Math.min(DISCOVERY_TIMEOUT_MS, getRemainingMs());
  const service = await discovery.findService(serviceName, timeoutMs);
  if (!service) {
    throw new OfficeError("unreachable", `No mDNS answer from ${serviceName} in ${timeoutMs} ms`);
  }
  const addresses = service.addresses.filter(isIpv4Address).slice(0, MAX_DISCOVERED_ADDRESS_COUNT);
  const location = { addresses, port: service.port, certFingerprint };
  return probeAddresses(transport, location, getRemainingMs());
}

/** Tries the known addresses, and mDNS too once they fail or are slow, all within `timeoutMs`. */
export async function findAddress(
  services: SearchServices,
  location: ComputerLocation,
  timeoutMs: number,
): Promise<SocketAddress> {
  const deadlineMs = getEpochMs(services.clock) + timeoutMs;
  const knownResult = probeAddresses(services.transport, location, timeoutMs);
  const earlyAddress = await waitWithTimeout(
    services.clock,
    knownResult.catch(() => null),
    DISCOVERY_DELAY_MS,
  );
  if (earlyAddress) {
    return earlyAddress;
  }
  const discoveryResult = discoverAddress(services, location.certFingerprint, deadlineMs);
  // The known addresses decide the error, so a false advertisement cannot halt sync.
  return Promise.any([knownResult, discoveryResult]).catch(() => knownResult);
}
