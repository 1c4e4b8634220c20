import { describe, expect, it, vi } from "vitest";

import { echoBody, startHttpsServer } from "./httpsServer";
import { runExchange, runExchanges, WRONG_FINGERPRINT } from "./kotlinClient";

describe("pinning", () => {
  it("aborts the handshake with a wrong pin", async () => {
    const { target, sockets } = await startHttpsServer(echoBody);

    const result = await runExchange({ ...target, certFingerprint: WRONG_FINGERPRINT });

    expect(result).toEqual({ error: "ERR_CERTIFICATE_MISMATCH" });
    expect(sockets).toHaveLength(0);
  });

  it("reuses a connection for the same pin", async () => {
    const { target, sockets } = await startHttpsServer(echoBody);

    const results = await runExchanges([target, { ...target, method: "POST", body: "{}" }]);

    expect(results).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(sockets).toHaveLength(1);
  });

  it("does not reuse a connection for another pin", async () => {
    const listener = vi.fn(echoBody);
    const { target } = await startHttpsServer(listener);

    const results = await runExchanges([target, { ...target, certFingerprint: WRONG_FINGERPRINT }]);

    expect(results).toMatchObject([{ status: 200 }, { error: "ERR_CERTIFICATE_MISMATCH" }]);
    expect(listener).toHaveBeenCalledOnce();
  });

  it("refuses plain HTTP", async () => {
    const { target } = await startHttpsServer(echoBody);

    const result = await runExchange({
      ...target,
      url: target.url.replace("https", "http"),
    });

    expect(result).toEqual({ error: "url scheme must be https, received http" });
  });

  it("returns a redirect without following it", async () => {
    const destination = await startHttpsServer(echoBody);
    const { target } = await startHttpsServer((_request, response) => {
      response.writeHead(302, { location: destination.target.url }).end();
    });

    const result = await runExchange(target);

    expect(result.status).toBe(302);
    expect(destination.sockets).toHaveLength(0);
  });
});
