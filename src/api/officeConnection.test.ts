import { setImmediate as flushPromises } from "node:timers/promises";

import { describe, expect, it, vi } from "vitest";

import { toInstant } from "../../test/factories";
import { createManualClock } from "../../test/manualClock";
import { startPairedPhone } from "../../test/pairedPhone";
import { TransportError } from "../device/transport";
import { OfficeConnection } from "./officeConnection";

/** Each argument maps addresses to a transport error code, to "pending", or to null for success. */
function createConnection(outcomes, discoveredOutcomes = {}) {
  async function sendRequest({ url }) {
    const errorCode = { ...outcomes, ...discoveredOutcomes }[new URL(url).hostname];
    if (errorCode === "pending") {
      await new Promise(() => {});
    }
    if (errorCode) {
      throw new TransportError(errorCode, url);
    }
    return { status: 200, body: url };
  }

  const target = {
    bearerToken: "secret",
    getLocation: () => ({
      addresses: Object.keys(outcomes),
      port: 8743,
      certFingerprint: "f".repeat(64),
    }),
    saveWorkingAddress: vi.fn(),
  };
  const services = {
    clock: createManualClock(toInstant("08:00")),
    transport: { sendRequest: vi.fn(sendRequest) },
    discovery: {
      findService: vi.fn(async () => ({ addresses: Object.keys(discoveredOutcomes), port: 9000 })),
    },
  };
  return { connection: new OfficeConnection(services, target), target, ...services };
}

describe("OfficeConnection", () => {
  it.each(["unreachable", "certificateMismatch"])(
    "uses another address when the first gives %s",
    async (errorCode) => {
      const { connection } = createConnection({ "127.0.0.2": errorCode, "127.0.0.1": null });

      expect((await connection.sendRequest("GET", "/sync/pull")).body).toBe(
        "https://127.0.0.1:8743/sync/pull",
      );
    },
  );

  it("saves the address that worked", async () => {
    const { connection, target } = createConnection({
      "127.0.0.2": "unreachable",
      "127.0.0.1": null,
    });

    await connection.sendRequest("GET", "/sync/pull");

    expect(target.saveWorkingAddress).toHaveBeenCalledWith({ address: "127.0.0.1", port: 8743 });
  });

  it("reports a changed identity when the only answer has another certificate", async () => {
    const { connection } = createConnection({
      "127.0.0.2": "timeout",
      "127.0.0.1": "certificateMismatch",
    });

    await expect(connection.sendRequest("GET", "/sync/pull")).rejects.toMatchObject({
      code: "identityChanged",
    });
  });

  it("sends no mDNS query when a known address answers", async () => {
    const { connection, discovery } = createConnection({ "127.0.0.1": null });

    await connection.sendRequest("GET", "/sync/pull");

    expect(discovery.findService).not.toHaveBeenCalled();
  });

  it("starts discovery after 1 s without waiting for a known address to time out", async () => {
    const { connection, clock } = createConnection(
      { "127.0.0.2": "pending" },
      { "127.0.0.3": null },
    );
    const response = connection.sendRequest("GET", "/sync/pull");

    clock.advanceTime(1_000);

    expect((await response).body).toBe("https://127.0.0.3:9000/sync/pull");
  });

  it("gives a discovered address only the rest of the 10 s", async () => {
    const { connection, clock, transport } = createConnection(
      { "127.0.0.2": "pending" },
      { "127.0.0.3": "pending" },
    );
    void connection.sendRequest("GET", "/sync/pull");

    clock.advanceTime(1_000);
    await flushPromises();

    expect(transport.sendRequest.mock.calls.map(([{ timeoutMs }]) => timeoutMs)).toEqual([
      10_000, 9_000,
    ]);
  });

  it("searches at once when the last response is old", async () => {
    const outcomes = { "127.0.0.2": null, "127.0.0.3": "unreachable" };
    const { connection, clock } = createConnection(outcomes);
    await connection.sendRequest("GET", "/sync/pull");
    Object.assign(outcomes, { "127.0.0.2": "pending", "127.0.0.3": null });
    clock.setCurrentTime(toInstant("16:00"));

    const response = await connection.sendRequest("GET", "/sync/pull");

    expect(response.body).toBe("https://127.0.0.3:8743/sync/pull");
  });

  it("does not report a changed identity for a discovered address", async () => {
    const { connection } = createConnection(
      { "127.0.0.2": "unreachable" },
      { "127.0.0.3": "certificateMismatch" },
    );

    await expect(connection.sendRequest("GET", "/sync/pull")).rejects.toMatchObject({
      code: "unreachable",
    });
  });

  it("ignores a discovered value that is not an IPv4 address", async () => {
    const { connection } = createConnection({ "127.0.0.2": "unreachable" }, { localhost: null });

    await expect(connection.sendRequest("GET", "/sync/pull")).rejects.toMatchObject({
      code: "unreachable",
    });
  });

  it("reports unreachable when discovery itself fails", async () => {
    const { connection, discovery } = createConnection({ "127.0.0.2": "unreachable" });
    discovery.findService.mockRejectedValue(new Error("Local Network access denied"));

    await expect(connection.sendRequest("GET", "/sync/pull")).rejects.toMatchObject({
      code: "unreachable",
    });
  });

  it("reports a server that never answers as unreachable", async () => {
    const { phone, server } = await startPairedPhone();
    const { sendRequest } = phone.services.transport;
    // Divides `timeoutMs` by 100, so that the 10 s timeout takes 100 ms.
    phone.services.transport.sendRequest = (request) =>
      sendRequest({ ...request, timeoutMs: request.timeoutMs / 100 });
    server.setFault("slow");

    await phone.runSync();

    expect(phone.session.sync.recordLoop.status.getValue().failure).toEqual({
      kind: "unreachable",
    });
  });
});
