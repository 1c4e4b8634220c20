import { describe, expect, it } from "vitest";

import { addWorker, createTestOffice } from "../../test/testOffice";
import {
  createPairedOffice,
  createPhoneClient,
  redeemCode,
  requestPairingCode,
} from "../../test/testPhone";
import { createToken } from "../http/tokens";

async function createOfficeWithCode() {
  const office = await createTestOffice();
  const code = await requestPairingCode(office, (await addWorker(office)).id);
  return { office, code };
}

describe("POST /pairing", () => {
  it("invalidates the secret in the code", async () => {
    const { office, code } = await createOfficeWithCode();
    await redeemCode(office, code);

    const response = await createPhoneClient(office, code.pairingSecret).request(
      "GET",
      "/sync/pull",
    );

    expect(response.statusCode).toBe(401);
  });

  it("succeeds again for the same phone after a lost response", async () => {
    const { office, code } = await createOfficeWithCode();
    const secret = createToken();
    await redeemCode(office, code, secret);

    const response = await redeemCode(office, code, secret);

    expect(response.statusCode).toBe(204);
  });

  it("refuses a code that another phone used", async () => {
    const { office, code } = await createOfficeWithCode();
    await redeemCode(office, code);

    const response = await redeemCode(office, code);

    expect(response.json().code).toBe("usedCode");
  });

  it("refuses a code after 10 minutes", async () => {
    const { office, code } = await createOfficeWithCode();
    office.setCurrentTime("2027-01-15T06:10:00.000Z");

    const response = await redeemCode(office, code);

    expect(response.json().code).toBe("expiredCode");
  });

  it("stores neither secret in the database", async () => {
    const { office, code } = await createOfficeWithCode();
    const secret = createToken();

    await redeemCode(office, code, secret);

    const databaseBytes = office.context.database.$client.serialize();
    expect([secret, code.pairingSecret].filter((value) => databaseBytes.includes(value))).toEqual(
      [],
    );
  });
});

describe("a paired phone", () => {
  it("is listed with the time of its last pull", async () => {
    const { office, phone } = await createPairedOffice();
    office.setCurrentTime("2027-01-15T07:00:00.000Z");

    await phone.pullChanges();

    expect((await office.requestConsole("GET", "/api/phones")).json()).toMatchObject([
      { workerName: "Sam Carter", deviceName: "iPhone", lastSyncAt: "2027-01-15T07:00:00.000Z" },
    ]);
  });

  it("gets 401 once revoked", async () => {
    const { office, phone } = await createPairedOffice();
    const [{ id }] = (await office.requestConsole("GET", "/api/phones")).json();

    await office.requestConsole("DELETE", `/api/phones/${id}`);

    expect((await phone.request("GET", "/sync/pull")).statusCode).toBe(401);
  });

  it("gets 401 once its worker is archived", async () => {
    const { office, phone, worker } = await createPairedOffice();

    await office.requestConsole("PATCH", `/api/workers/${worker.id}`, { isArchived: true });

    expect((await phone.request("GET", "/sync/pull")).statusCode).toBe(401);
  });

  it("is removed from the list when it unpairs itself", async () => {
    const { office, phone } = await createPairedOffice();

    await phone.request("DELETE", "/pairing");

    expect((await office.requestConsole("GET", "/api/phones")).json()).toEqual([]);
  });
});
