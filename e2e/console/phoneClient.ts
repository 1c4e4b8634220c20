import { parsePairingCode } from "@utebook/domain/pairingCode";

import { requestPairingCode, requireData } from "../../dev/consoleClient";
import { createItem } from "../../server/test/syncItems";
import { pairApiClient } from "../../test/phoneApiClient";
import { expect } from "../fixtures";

/** A Monday that precedes every seeded shift. */
export const WORK_DATE = "2024-03-04";

/** Redeems `codeText` over the phone API and returns a client that sends records as that phone. */
export async function redeemPairingCode(codeText) {
  const apiClient = await pairApiClient(parsePairingCode(codeText).code);

  async function pushRecord(entity, payload) {
    const item = createItem(entity, payload);
    const response = await apiClient.pushItems([item]);
    expect(JSON.parse(response.body).results).toMatchObject([{ status: "accepted" }]);
    // The office records a sync when the phone pulls.
    await apiClient.pullChanges();
    return item.entityId;
  }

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
  const { jobs } = await requireData(
    consoleClient.GET("/api/jobs/search", { params: { query: { text: "J-1042" } } }),
  );
  return phone.pushRecord("shift", {
    jobId: jobs[0].id,
    workDate: WORK_DATE,
    startAt: "2024-03-03T21:00:00.000Z",
    endAt: "2024-03-04T05:30:00.000Z",
    breaks: [{ startAt: "2024-03-04T01:00:00.000Z", endAt: "2024-03-04T01:30:00.000Z" }],
    note: "",
    ...overrides,
  });
}
