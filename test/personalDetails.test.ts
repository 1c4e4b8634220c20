import { readFile } from "node:fs/promises";
import path from "node:path";

import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { requireData, signInToConsole } from "../dev/consoleClient";
import { bankAccountEntity, taxDetailsEntity } from "../src/entities/profile";
import { ACCOUNT_NUMBER, createBankAccount, createTaxDetails, TFN } from "./profileFactories";
import { issuePairingCode } from "./seededOffice";
import { recordStorage } from "./storageRecorder";
import { startTestPhone } from "./testPhone";
import { startTestServer } from "./testServer";

const SEEDED_TFN = "123456782";
const REFUSED_TFN = "876543211";
const ACCOUNT_NAME = "Carter Household";
const SECRET_PATTERN = new RegExp([TFN, REFUSED_TFN, SEEDED_TFN, ACCOUNT_NUMBER].join("|"));

describe("personal details saved on a phone that is paired with the real server", () => {
  let server, consoleClient, phone, recorder;

  async function saveAndSync(entity, record) {
    await phone.session.records.saveRecord(entity, { ...record, id: phone.session.workerId });
    await phone.runSync();
  }

  async function revealTfn() {
    const options = { params: { path: { id: phone.session.workerId } }, body: { field: "tfn" } };
    return (await requireData(consoleClient.POST("/api/workers/{id}/details/reveal", options)))
      .value;
  }

  beforeAll(async () => {
    server = await startTestServer({ isSeeded: true });
    consoleClient = await signInToConsole(server.consoleUrl);
    phone = await startTestPhone();
    recorder = recordStorage(phone.services);
    await phone.pairWithComputer(await issuePairingCode(consoleClient));
    await phone.runSync();
    await server.saveSnapshot();

    await saveAndSync(taxDetailsEntity, createTaxDetails({ tfn: REFUSED_TFN }));
    await saveAndSync(taxDetailsEntity, createTaxDetails());
    await saveAndSync(bankAccountEntity, createBankAccount({ accountName: ACCOUNT_NAME }));
  });

  afterAll(async () => {
    phone.stopApp();
    await server.stop();
  });

  it("can be revealed at the office", async () => {
    expect(await revealTfn()).toBe(TFN);
  });

  it("never put a whole number in AsyncStorage or the outbox's files", () => {
    const writes = recorder.getPlainWrites();

    expect(writes).toContain(ACCOUNT_NAME);
    expect(SECRET_PATTERN.exec(writes)?.[0]).toBeUndefined();
  });

  it("never put a whole number in the database file or its write-ahead log", async () => {
    const filePath = path.join(server.dataDirectory, "utebook.sqlite");

    const contents =
      (await readFile(filePath, "latin1")) + (await readFile(`${filePath}-wal`, "latin1"));

    expect(contents).toContain(ACCOUNT_NAME);
    expect(SECRET_PATTERN.exec(contents)?.[0]).toBeUndefined();
  });

  it("never put a whole number in the server's or the phone's log", () => {
    expect([server.readLog(), ...phone.loggedErrors].join()).not.toMatch(SECRET_PATTERN);
  });

  describe("after the office restores an earlier backup", () => {
    beforeAll(async () => {
      await server.restoreSnapshot();
      await phone.runSync();
    });

    it("do not overwrite the office's TFN with a masked one", async () => {
      expect(await revealTfn()).toBe(SEEDED_TFN);
    });

    it("are refused until the worker enters the lost numbers again", () => {
      expect(phone.session.records.outboxItems.getValue()).toMatchObject([
        { entity: "bankAccount", rejection: { reason: "numberRequired" } },
        { entity: "taxDetails", rejection: { reason: "numberRequired" } },
      ]);
    });
  });
});
