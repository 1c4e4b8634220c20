import { randomBytes, randomUUID } from "node:crypto";

import { parsePairingCode } from "@utebook/domain/pairingCode";

import { requestPairingCode, requireData } from "../../dev/consoleClient";
import { nodeTransport } from "../../dev/nodeTransport";
import { expect } from "../fixtures";

/** A Monday that precedes every seeded shift. */
export const WORK_DATE = "2024-03-04";

/** Redeems `codeText` over the phone API and returns a client that sends records as that phone. */
export async function redeemPairingCode(codeText) {
  const { code } = parsePairingCode(codeText);
  const secret = randomBytes(32).toString("hex");

  function sendRequest(method, path, token, body?) {
    return nodeTransport.sendRequest({
      url: `https://127.0.0.1:${code.port}${path}`,
      method,
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
      certFingerprint: code.certFingerprint,
      timeoutMs: 10_000,
      body: body ? JSON.stringify(body) : null,
    });
  }

  async function pushRecord(entity, payload) {
    const item = {
      entity,
      entityId: randomUUID(),
      op: "upsert",
      changeIds: [randomUUID()],
      payload,
    };
    const response = await sendRequest("POST", "/sync", secret, { items: [item] });
    expect(JSON.parse(response.body).results).toMatchObject([{ status: "accepted" }]);
    // The office records a sync when the phone pulls.
    await sendRequest("GET", "/sync/pull?cursor=0", secret);
    return item.entityId;
  }

  await sendRequest("POST", "/pairing", code.pairingSecret, { secret, deviceName: "iPhone" });
  return { pushRecord };
}

export async function createPhoneClient(consoleClient) {
  return redeemPairingCode(await requestPairingCode(consoleClient, "Sam Carter"));
}

/** Adds the provisional job "Mrs Patel" as Sam Carter, and returns its id. */
export async function pushProvisionalJob(consoleClient) {
  const phone = await createPhoneClient(consoleClient);
  return phone.pushRecord("job", { customerName: "Mrs Patel", siteSuburb: "Altona" });
}

/** Adds a shift for Sam Carter on J-1042, by default 08:00 to 16:30 with a 30 minute break. */
export async function pushShift(consoleClient, overrides = {}) {
  const phone = await createPhoneClient(consoleClient);
  const jobs = await requireData(consoleClient.GET("/api/jobs"));
  return phone.pushRecord("shift", {
    jobId: jobs.find((job) => job.number === "J-1042").id,
    workDate: WORK_DATE,
    startAt: "2024-03-03T21:00:00.000Z",
    endAt: "2024-03-04T05:30:00.000Z",
    breaks: [{ startAt: "2024-03-04T01:00:00.000Z", endAt: "2024-03-04T01:30:00.000Z" }],
    note: "",
    ...overrides,
  });
}
