import { gzipSync } from "node:zlib";

import { describe, expect, it } from "vitest";

import { echoBody, startHttpsServer } from "./httpsServer";
import { runExchange } from "./kotlinClient";

describe("requests", () => {
  it("sends and receives UTF-8", async () => {
    const { target } = await startHttpsServer(echoBody);

    const result = await runExchange({ ...target, method: "PUT", body: "Café 🔧" });

    expect(result.body).toBe("Café 🔧");
  });

  it("requests and decodes gzip", async () => {
    const { target } = await startHttpsServer((request, response) => {
      response.writeHead(200, { "content-encoding": "gzip" });
      response.end(gzipSync(`Accept-Encoding: ${request.headers["accept-encoding"]}`));
    });

    const result = await runExchange(target);

    expect(result.body).toBe("Accept-Encoding: gzip");
  });

  it.each(["absent", "bindingRefused"] as const)(
    "uses the default route when wifiState is %s",
    async (wifiState) => {
      const { target } = await startHttpsServer(echoBody);

      const result = await runExchange({ ...target, wifiState });

      expect(result.status).toBe(200);
    },
  );

  it("times out when the response body stalls", async () => {
    const { target } = await startHttpsServer((_request, response) => response.write("partial"));

    const result = await runExchange({ ...target, timeoutMs: 1_000 });

    expect(result).toEqual({ error: "ERR_TIMEOUT" });
  });

  it("reports a truncated response as unreachable", async () => {
    const { target } = await startHttpsServer((_request, response) => {
      response.writeHead(200, { "content-length": 100, connection: "close" }).end("partial");
    });

    expect(await runExchange(target)).toEqual({ error: "ERR_UNREACHABLE" });
  });
});
