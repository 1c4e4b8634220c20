import { randomBytes } from "node:crypto";
import { writeFileSync } from "node:fs";
import type { RequestListener } from "node:http";
import path from "node:path";
import { text } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";

import { describe, expect, inject, it } from "vitest";

import { echoBody, startHttpsServer } from "./httpsServer";
import { runExchange } from "./kotlinClient";

const LARGE_FILE_BYTES = 20 * 1024 * 1024;

const outputDirectory = inject("outputDirectory");
const ignoreRequest: RequestListener = () => undefined;

function writeUploadFile(content: Buffer | string, fileName = "docket.pdf") {
  const filePath = path.join(outputDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

describe("uploads", () => {
  it("sends fields and then files as multipart/form-data", async () => {
    const { target } = await startHttpsServer(async (request, response) => {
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

    const result = await runExchange({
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
    const { target } = await startHttpsServer(async (request, response) => {
      const startTime = performance.now();
      for await (const chunk of request) {
        chunks.push(chunk);
        await setTimeout(Math.ceil(chunk.length / readBytesPerMs));
      }
      response.end(String(performance.now() - startTime));
    });
    const content = randomBytes(LARGE_FILE_BYTES);
    const filePath = writeUploadFile(content);

    const result = await runExchange({ ...target, method: "POST", filePath, timeoutMs });

    expect(result).toMatchObject({ status: 200 });
    expect(Number(result.body)).toBeGreaterThan(timeoutMs);
    expect(Buffer.concat(chunks).includes(content)).toBe(true);
  });

  it("reports progress once per percent", async () => {
    const { target } = await startHttpsServer((request, response) => {
      request.resume().on("end", () => response.end());
    });
    const filePath = writeUploadFile(Buffer.alloc(LARGE_FILE_BYTES));

    const result = await runExchange({ ...target, method: "POST", filePath });

    expect(result.fractions).toEqual(Array.from({ length: 100 }, (_, index) => (index + 1) / 100));
  });

  it("times out when the server stops reading", async () => {
    const { target, sockets } = await startHttpsServer(ignoreRequest);
    const filePath = writeUploadFile(Buffer.alloc(LARGE_FILE_BYTES));

    const result = await runExchange({
      ...target,
      method: "POST",
      filePath,
      timeoutMs: 1_000,
    });

    expect(result).toEqual({ error: "ERR_TIMEOUT" });
    expect(sockets).toHaveLength(1);
  });

  it("reports a missing file before connecting", async () => {
    const { target, sockets } = await startHttpsServer(echoBody);
    const filePath = path.join(outputDirectory, "missing.pdf");

    const result = await runExchange({ ...target, method: "POST", filePath });

    expect(result).toEqual({ error: "ERR_FILE_UNREADABLE" });
    expect(sockets).toHaveLength(0);
  });
});
