import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { listAddresses } from "../office/addresses";
import { advertiseOffice } from "./advertiseOffice";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The publisher is a stand-in, so no test opens a socket. */
async function startAdvertising({ host = "0.0.0.0", ...networkOverrides } = {}) {
  const withdrawService = vi.fn();
  const logger = { warn: vi.fn() };
  const network = {
    listAddresses: vi.fn(() => ["192.0.2.10"]),
    publishService: vi.fn(async () => withdrawService),
    ...networkOverrides,
  };
  const certificate = { fingerprint: "0123456789abcdef".repeat(4) };
  const stop = advertiseOffice(
    { certificate, config: { host, phonePort: 51_234 }, logger },
    network,
  );
  await vi.advanceTimersByTimeAsync(0);
  return { ...network, withdrawService, logger, stop };
}

it("advertises the port under a name that identifies no business or person", async () => {
  const { publishService } = await startAdvertising();

  expect(publishService.mock.calls[0][0]).toEqual({
    name: "utebook-0123456789abcdef",
    host: "utebook-0123456789abcdef.local",
    type: "utebook",
    port: 51_234,
    txt: { txtvers: "1" },
    disableIPv6: true,
    probe: false,
  });
});

it.each(["127.0.0.1", "127.0.0.2"])("never advertises on the loopback host %s", async (host) => {
  const { publishService } = await startAdvertising({ host, listAddresses });

  await vi.advanceTimersByTimeAsync(60_000);

  expect(publishService).not.toHaveBeenCalled();
});

it("advertises once while the addresses stay the same", async () => {
  const { publishService } = await startAdvertising();

  await vi.advanceTimersByTimeAsync(60_000);

  expect(publishService).toHaveBeenCalledTimes(1);
});

it("replaces the advertisement when an address changes", async () => {
  const advertising = await startAdvertising();

  advertising.listAddresses.mockReturnValue(["192.0.2.11"]);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(advertising.withdrawService).toHaveBeenCalledTimes(1);
  expect(advertising.publishService).toHaveBeenCalledTimes(2);
});

it("starts advertising when the network comes up after login", async () => {
  const advertising = await startAdvertising({ listAddresses: vi.fn(() => []) });

  advertising.listAddresses.mockReturnValue(["192.0.2.10"]);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(advertising.publishService).toHaveBeenCalledTimes(1);
});

it("withdraws the advertisement on stop", async () => {
  const { stop, withdrawService } = await startAdvertising();

  await stop();

  expect(withdrawService).toHaveBeenCalledTimes(1);
});

it("logs a failure to advertise once", async () => {
  const publishService = vi.fn().mockRejectedValue(new Error("EADDRINUSE"));
  const { logger } = await startAdvertising({ publishService });

  await vi.advanceTimersByTimeAsync(60_000);

  expect(logger.warn).toHaveBeenCalledTimes(1);
});
