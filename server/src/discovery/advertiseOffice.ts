import { getServiceName, SERVICE_TYPE } from "@utebook/domain/discovery";
import { Mutex } from "async-mutex";
import type { ServiceConfig } from "bonjour-service";

import type { OfficeContext } from "../context";
import type { StopBackgroundWork } from "../feature";

export type WithdrawService = () => Promise<void>;

interface AdvertisingNetwork {
  listAddresses: (host: string) => string[];
  /** Answers mDNS queries with the addresses that the computer has at the time of the call. */
  publishService: (
    service: ServiceConfig,
    onError: (error: unknown) => void,
  ) => Promise<WithdrawService>;
}

const ADDRESS_POLL_INTERVAL_MS = 10_000;

function describeService({ certificate, config }: OfficeContext): ServiceConfig {
  const name = getServiceName(certificate.fingerprint);
  return {
    name,
    type: SERVICE_TYPE,
    port: config.phonePort,
    // The default is the computer's host name, which often names its owner.
    host: `${name}.local`,
    // An empty TXT record is invalid.
    txt: { txtvers: "1" },
    disableIPv6: true,
    // The name is unique, so a probe could conflict only with a cached copy of this same service.
    probe: false,
  };
}

/** Advertises the phone API while it has a LAN address, and again whenever its addresses change. */
export function advertiseOffice(
  context: OfficeContext,
  network: AdvertisingNetwork,
): StopBackgroundWork {
  const mutex = new Mutex();
  let advertisedAddresses = "";
  let withdrawService: WithdrawService | null = null;

  // Phones still have their known addresses, so a failure must not stop the server.
  function logFailure(error: unknown): void {
    context.logger.warn(error, "Advertising over mDNS failed");
  }

  async function withdrawAdvertisement(): Promise<void> {
    await withdrawService?.();
    withdrawService = null;
  }

  async function updateAdvertisement(): Promise<void> {
    const addresses = network
      .listAddresses(context.config.host)
      .filter((address) => !address.startsWith("127."));
    if (addresses.join() === advertisedAddresses) {
      return;
    }
    advertisedAddresses = addresses.join();
    await withdrawAdvertisement();
    if (addresses.length > 0) {
      withdrawService = await network.publishService(describeService(context), logFailure);
    }
  }

  function queueUpdate(): void {
    mutex.runExclusive(updateAdvertisement).catch(logFailure);
  }

  queueUpdate();
  const timer = setInterval(queueUpdate, ADDRESS_POLL_INTERVAL_MS).unref();
  return () => {
    clearInterval(timer);
    return mutex.runExclusive(withdrawAdvertisement);
  };
}
