import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import type { RequestListener } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";
import { gzipSync } from "node:zlib";

import { parsePairingCode } from "@utebook/domain/pairingCode";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";

import { requireData, signInToConsole, type ConsoleClient } from "../../dev/consoleClient";
import { startTestServer } from "../testServer";
import { generateCertificate, startHttpsServer, type Certificate } from "./httpsServer";
import { compileKotlinClient, type KotlinClient } from "./kotlinClient";
import { startOneWayRelay } from "./oneWayRelay";

const WRONG_FINGERPRINT = "0".repeat(64);
const LARGE_FILE_BYTES = 20 * 1024 * 1024;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "utebook-kotlin-"));
let client: KotlinClient;
let certificate: Certificate;

const echoBody: RequestListener = (request, response) => request.pipe(response);
const ignoreRequest: RequestListener = () => undefined;

function startServer(listener: RequestListener) {
  return startHttpsServer(certificate, listener);
}

function writeUploadFile(content: Buffer | string, fileName = "docket.pdf") {
  const filePath = path.join(outputDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

beforeAll(async () => {
  client = await compileKotlinClient(outputDirectory);
  certificate = generateCertificate(outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe("against Utebook Office", () => {
  let server: Awaited<ReturnType<typeof startTestServer>>;
  let consoleClient: ConsoleClient;

  /** Issues a pairing code and returns the exchanges that a phone would make with it. */
  async function createExchanges() {
    const [worker] = await requireData(consoleClient.GET("/api/workers"));
    const body = { workerId: String(worker?.id) };
    const issuedCode = await requireData(consoleClient.POST("/api/pairing-codes", { body }));
    const result = parsePairingCode(issuedCode.text);
    if ("error" in result) {
      throw new Error(`parsePairingCode returned ${result.error}`);
    }
    const { certFingerprint, pairingSecret, port } = result.code;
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

    const results = await client.runExchanges([pair, pull]);

    expect(results).toMatchObject([
      { status: 204, body: "" },
      { status: 200, body: expect.stringContaining('"addresses":["127.0.0.1"]') },
    ]);
  });

  it("leaves the pairing code unused with a wrong pin", async () => {
    const { pair, pull } = await createExchanges();

    const results = await client.runExchanges([
      { ...pair, certFingerprint: WRONG_FINGERPRINT },
      pull,
    ]);

    expect(results).toMatchObject([{ error: "ERR_CERTIFICATE_MISMATCH" }, { status: 401 }]);
  });

  it("sends a DELETE without a body", async () => {
    const { pair, unpair } = await createExchanges();

    const results = await client.runExchanges([pair, unpair]);

    expect(results).toMatchObject([{ status: 204 }, { status: 204 }]);
  });

  it("resolves with an error status and its body", async () => {
    const { pull } = await createExchanges();

    const result = await client.runExchange(pull);

    expect(result).toMatchObject({ status: 401, body: expect.stringContaining("unauthorized") });
  });

  // The JDK discards the response body of a 401 that answers a streamed request.
  it("resolves with status 401 after sending a request body", async () => {
    const { push } = await createExchanges();

    const result = await client.runExchange(push);

    expect(result.status).toBe(401);
  });

  it("times out when the replies are lost", async () => {
    const { pull } = await createExchanges();
    const url = `https://127.0.0.1:${await startOneWayRelay(server.phonePort)}/sync/pull`;

    const result = await client.runExchange({ ...pull, url, timeoutMs: 1_000 });

    expect(result).toEqual({ error: "ERR_TIMEOUT" });
  });

  it("reports a stopped server as unreachable", async () => {
    const stoppedServer = await startTestServer();
    await stoppedServer.stop();
    const url = `https://127.0.0.1:${stoppedServer.phonePort}/health`;

    const result = await client.runExchange({ url, certFingerprint: WRONG_FINGERPRINT });

    expect(result).toEqual({ error: "ERR_UNREACHABLE" });
  });
});

describe("pinning", () => {
  it("aborts the handshake with a wrong pin", async () => {
    const { target, sockets } = await startServer(echoBody);

    const result = await client.runExchange({ ...target, certFingerprint: WRONG_FINGERPRINT });

    expect(result).toEqual({ error: "ERR_CERTIFICATE_MISMATCH" });
    expect(sockets).toHaveLength(0);
  });

  it("reuses a connection for the same pin", async () => {
    const { target, sockets } = await startServer(echoBody);

    const results = await client.runExchanges([target, { ...target, method: "POST", body: "{}" }]);

    expect(results).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(sockets).toHaveLength(1);
  });

  it("does not reuse a connection for another pin", async () => {
    const listener = vi.fn(echoBody);
    const { target } = await startServer(listener);

    const results = await client.runExchanges([
      target,
      { ...target, certFingerprint: WRONG_FINGERPRINT },
    ]);

    expect(results).toMatchObject([{ status: 200 }, { error: "ERR_CERTIFICATE_MISMATCH" }]);
    expect(listener).toHaveBeenCalledOnce();
  });

  it("refuses plain HTTP", async () => {
    const { target } = await startServer(echoBody);

    const result = await client.runExchange({
      ...target,
      url: target.url.replace("https", "http"),
    });

    expect(result).toEqual({ error: "url scheme must be https, received http" });
  });

  it("returns a redirect without following it", async () => {
    const destination = await startServer(echoBody);
    const { target } = await startServer((_request, response) => {
      response.writeHead(302, { location: destination.target.url }).end();
    });

    const result = await client.runExchange(target);

    expect(result.status).toBe(302);
    expect(destination.sockets).toHaveLength(0);
  });
});

describe("requests", () => {
  it("sends and receives UTF-8", async () => {
    const { target } = await startServer(echoBody);

    const result = await client.runExchange({ ...target, method: "PUT", body: "Café 🔧" });

    expect(result.body).toBe("Café 🔧");
  });

  it("requests and decodes gzip", async () => {
    const { target } = await startServer((request, response) => {
      response.writeHead(200, { "content-encoding": "gzip" });
      response.end(gzipSync(`Accept-Encoding: ${request.headers["accept-encoding"]}`));
    });

    const result = await client.runExchange(target);

    expect(result.body).toBe("Accept-Encoding: gzip");
  });

  it.each(["absent", "bindingRefused"] as const)(
    "uses the default route when wifiState is %s",
    async (wifiState) => {
      const { target } = await startServer(echoBody);

      const result = await client.runExchange({ ...target, wifiState });

      expect(result.status).toBe(200);
    },
  );

  it("times out when the response body stalls", async () => {
    const { target } = await startServer((_request, response) => response.write("partial"));

    const result = await client.runExchange({ ...target, timeoutMs: 1_000 });

    expect(result).toEqual({ error: "ERR_TIMEOUT" });
  });

  it("reports a truncated response as unreachable", async () => {
    const { target } = await startServer((_request, response) => {
      response.writeHead(200, { "content-length": 100, connection: "close" }).end("partial");
    });

    expect(await client.runExchange(target)).toEqual({ error: "ERR_UNREACHABLE" });
  });
});

describe("uploads", () => {
  it("sends fields and then files as multipart/form-data", async () => {
    const { target } = await startServer(async (request, response) => {
      const headers = { "content-type": String(request.headers["content-type"]) };
      const form = await new Response(await text(request), { headers }).formData();
      const parts = [...form].map(async ([name, value]) =>
        typeof value === "string"
          ? [name, value]
          : [name, value.name, value.type, await value.text()],
      );
      response.end(JSON.stringify(await Promise.all(parts)));
    });
    const filePath = writeUploadFile("%PDF-1.7", '2" pipe.pdf');

    const result = await client.runExchange({
      ...target,
      method: "POST",
      fields: { note: "Café" },
      filePath,
    });

    expect(JSON.parse(String(result.body))).toEqual([
      ["note", "Café"],
      ["file", '2" pipe.pdf', "application/pdf", "%PDF-1.7"],
    ]);
  });

  it("streams 20 MB to a slow reader for longer than timeoutMs", async () => {
    const timeoutMs = 4_000;
    const readBytesPerMs = 3_000;
    const chunks: Buffer[] = [];
    const { target } = await startServer(async (request, response) => {
      const startTime = performance.now();
      for await (const chunk of request) {
        chunks.push(chunk);
        await setTimeout(Math.ceil(chunk.length / readBytesPerMs));
      }
      response.end(String(performance.now() - startTime));
    });
    const content = randomBytes(LARGE_FILE_BYTES);
    const filePath = writeUploadFile(content);

    const result = await client.runExchange({ ...target, method: "POST", filePath, timeoutMs });

    expect(result).toMatchObject({ status: 200 });
    expect(Number(result.body)).toBeGreaterThan(timeoutMs);
    expect(Buffer.concat(chunks).includes(content)).toBe(true);
  });

  it("reports progress once per percent", async () => {
    const { target } = await startServer((request, response) => {
      request.resume().on("end", () => response.end());
    });
    const filePath = writeUploadFile(Buffer.alloc(LARGE_FILE_BYTES));

    const result = await client.runExchange({ ...target, method: "POST", filePath });

    expect(result.fractions).toEqual(Array.from({ length: 100 }, (_, index) => (index + 1) / 100));
  });

  it("times out when the server stops reading", async () => {
    const { target, sockets } = await startServer(ignoreRequest);
    const filePath = writeUploadFile(Buffer.alloc(LARGE_FILE_BYTES));

    const result = await client.runExchange({
      ...target,
      method: "POST",
      filePath,
      timeoutMs: 1_000,
    });

    expect(result).toEqual({ error: "ERR_TIMEOUT" });
    expect(sockets).toHaveLength(1);
  });

  it("reports a missing file before connecting", async () => {
    const { target, sockets } = await startServer(echoBody);
    const filePath = path.join(outputDirectory, "missing.pdf");

    const result = await client.runExchange({ ...target, method: "POST", filePath });

    expect(result).toEqual({ error: "ERR_FILE_UNREADABLE" });
    expect(sockets).toHaveLength(0);
  });
});
