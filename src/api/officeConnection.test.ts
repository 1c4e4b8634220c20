import { describe, expect, it, vi } from "vitest";

import { toInstant } from "../../test/factories";
import { createManualClock } from "../../test/manualClock";
import { startPairedPhone } from "../../test/pairedPhone";
import { TransportError } from "../device/transport";
import { OfficeConnection } from "./officeConnection";

/** `outcomes` maps each known address to a transport error code, or to null for success. */
function createConnection(outcomes) {
  async function sendRequest({ url }) {
    const errorCode = outcomes[new URL(url).hostname];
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
  const services = { clock: createManualClock(toInstant("08:00")), transport: { sendRequest } };
  return { connection: new OfficeConnection(services, target), target };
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

    expect(target.saveWorkingAddress).toHaveBeenCalledWith("127.0.0.1");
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

  it("reports a server that never answers as unreachable", async () => {
    const { phone, server } = await startPairedPhone();
    const { sendRequest } = phone.services.transport;
    // Real time runs a hundred times as fast as the phone's.
    phone.services.transport.sendRequest = (request) =>
      sendRequest({ ...request, timeoutMs: request.timeoutMs / 100 });
    server.setFault("slow");

    await phone.runSync();

    expect(phone.session.sync.recordLoop.status.getValue().failure).toEqual({
      kind: "unreachable",
    });
  });
});
