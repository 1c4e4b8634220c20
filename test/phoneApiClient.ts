import { randomBytes } from "node:crypto";

import { nodeTransport } from "../dev/nodeTransport";

/** Redeems the parsed pairing `code` and returns a client of the phone API, without the app. */
export async function pairApiClient({ port, certFingerprint, pairingSecret }) {
  const secret = randomBytes(32).toString("hex");

  function createTarget(method, path, headers = {}) {
    return {
      url: `https://127.0.0.1:${port}${path}`,
      method,
      headers: { authorization: `Bearer ${secret}`, ...headers },
      certFingerprint,
      timeoutMs: 60_000,
    };
  }

  function postJson(path, body, headers = {}) {
    const target = createTarget("POST", path, { ...headers, "content-type": "application/json" });
    return nodeTransport.sendRequest({ ...target, body: JSON.stringify(body) });
  }

  const codeHeaders = { authorization: `Bearer ${pairingSecret}` };
  await postJson("/pairing", { secret, deviceName: "iPhone" }, codeHeaders);
  return {
    pushItems: (items) => postJson("/sync", { items }),
    pullChanges: () =>
      nodeTransport.sendRequest({ ...createTarget("GET", "/sync/pull?cursor=0"), body: null }),
    uploadCapture: (fields, files) =>
      nodeTransport.uploadFiles({ ...createTarget("POST", "/captures"), fields, files }, () => {}),
  };
}
