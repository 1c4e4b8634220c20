import { randomBytes } from "node:crypto";

import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { type ConsoleClient, signInToConsole } from "../../../dev/consoleClient";
import { issuePairingCode } from "../../seededOffice";
import { startTestServer } from "../../testServer";
import { runExchange, runExchanges, WRONG_FINGERPRINT } from "./kotlinClient";
import { startOneWayRelay } from "./oneWayRelay";

describe("against Utebook Office", () => {
  let server: Awaited<ReturnType<typeof startTestServer>>;
  let consoleClient: ConsoleClient;

  /** Issues a pairing code and returns the exchanges that a phone would make with it. */
  async function createExchanges() {
    const { certFingerprint, pairingSecret, port } = await issuePairingCode(consoleClient);
    const origin = `https://127.0.0.1:${port}`;
    const secret = randomBytes(32).toString("hex");
    const headers = { authorization: `Bearer ${secret}` };
    return {
      pair: {
        url: `${origin}/pairing`,
        method: "POST",
        certFingerprint,
        headers: { authorization: `Bearer ${pairingSecret}`, "content-type": "application/json" },
        body: JSON.stringify({ secret, deviceName: "JVM" }),
      },
      pull: { url: `${origin}/sync/pull`, certFingerprint, headers },
      push: { url: `${origin}/sync`, method: "POST", certFingerprint, headers, body: "{}" },
      unpair: { url: `${origin}/pairing`, method: "DELETE", certFingerprint, headers },
    };
  }

  beforeAll(async () => {
    server = await startTestServer({ isSeeded: true });
    consoleClient = await signInToConsole(server.consoleUrl);
  });

  afterAll(() => server.stop());

  it("pairs and pulls with the right pin", async () => {
    const { pair, pull } = await createExchanges();

    const results = await runExchanges([pair, pull]);

    expect(results).toMatchObject([
      { status: 204, body: "" },
      { status: 200, body: expect.stringContaining('"addresses":["127.0.0.1"]') },
    ]);
  });

  it("leaves the pairing code unused with a wrong pin", async () => {
    const { pair, pull } = await createExchanges();

    const results = await runExchanges([{ ...pair, certFingerprint: WRONG_FINGERPRINT }, pull]);

    expect(results).toMatchObject([{ error: "ERR_CERTIFICATE_MISMATCH" }, { status: 401 }]);
  });

  it("sends a DELETE without a body", async () => {
    const { pair, unpair } = await createExchanges();

    const results = await runExchanges([pair, unpair]);

    expect(results).toMatchObject([{ status: 204 }, { status: 204 }]);
  });

  it("resolves with an error status and its body", async () => {
    const { pull } = await createExchanges();

    const result = await runExchange(pull);

    expect(result).toMatchObject({ status: 401, body: expect.stringContaining("unauthorized") });
  });

  // The JDK discards the response body of a 401 that answers a streamed request.
  it("resolves with status 401 after sending a request body", async () => {
    const { push } = await createExchanges();

    const result = await runExchange(push);

    expect(result.status).toBe(401);
  });

  it("times out when the replies are lost", async () => {
    const { pull } = await createExchanges();
    const url = `https://127.0.0.1:${await startOneWayRelay(server.phonePort)}/sync/pull`;

    const result = await runExchange({ ...pull, url, timeoutMs: 1_000 });

    expect(result).toEqual({ error: "ERR_TIMEOUT" });
  });

  it("reports a stopped server as unreachable", async () => {
    const stoppedServer = await startTestServer();
    await stoppedServer.stop();
    const url = `https://127.0.0.1:${stoppedServer.phonePort}/health`;

    const result = await runExchange({ url, certFingerprint: WRONG_FINGERPRINT });

    expect(result).toEqual({ error: "ERR_UNREACHABLE" });
  });
});
