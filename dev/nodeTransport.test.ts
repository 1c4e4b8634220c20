import { once } from "node:events";
import { createServer } from "node:https";

import { expect, it, onTestFinished, vi } from "vitest";

import { createCertificate } from "../test/certificates";
import { nodeTransport } from "./nodeTransport";

/** Starts a server and sends it one request, which leaves a connection in the pool. */
async function openConnection() {
  const { credentials, certFingerprint } = await createCertificate();
  const handleRequest = vi.fn((_request, response) => response.end());
  const handleConnection = vi.fn();
  const server = createServer(credentials, handleRequest).on("connection", handleConnection);
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const url = `https://127.0.0.1:${server.address().port}/health`;
  const request = { url, method: "GET", headers: {}, certFingerprint, timeoutMs: 10_000 };
  await nodeTransport.sendRequest(request);
  return { request, handleRequest, handleConnection };
}

it("reuses a connection for the same pin", async () => {
  const { request, handleConnection } = await openConnection();

  await nodeTransport.sendRequest(request);

  expect(handleConnection).toHaveBeenCalledTimes(1);
});

it("does not reuse a connection for another pin", async () => {
  const { request } = await openConnection();

  const response = nodeTransport.sendRequest({ ...request, certFingerprint: "0".repeat(64) });

  await expect(response).rejects.toMatchObject({ code: "certificateMismatch" });
});

it("times out on a reused connection", async () => {
  const { request, handleRequest } = await openConnection();
  handleRequest.mockImplementation(() => {});

  const response = nodeTransport.sendRequest({ ...request, timeoutMs: 10 });

  await expect(response).rejects.toMatchObject({ code: "timeout" });
});
