import { describe, expect, it, onTestFinished } from "vitest";

import { WORKER } from "../../test/factories";
import { startPairedPhone } from "../../test/pairedPhone";
import { ACCOUNT_NUMBER, createBankAccount } from "../../test/profileFactories";
import { recordStorage } from "../../test/storageRecorder";
import { startTestPhone } from "../../test/testPhone";
import { bankAccountEntity } from "../entities/profile";

const REFERENCE = { entity: "bankAccount", entityId: WORKER.id };
const OTHER_ACCOUNT = { accountNumber: "99887766", lastDigits: "7766" };

function saveAccount(phone, overrides = {}) {
  const account = createBankAccount({ id: phone.session.workerId, ...overrides });
  return phone.session.records.saveRecord(bankAccountEntity, account);
}

async function countStoredNumbers(recorder) {
  const values = await recorder.listSecureValues();
  return values.filter((value) => value.includes("accountNumber")).length;
}

/** Returns an offline phone with an unsent bank account. */
async function startPhoneWithUnsentAccount() {
  const { phone, server } = await startPairedPhone();
  const recorder = recordStorage(phone.services);
  phone.device.setOffline(true);
  await saveAccount(phone);
  await phone.runSync();

  async function syncOnline() {
    phone.device.setOffline(false);
    await phone.runSync();
  }

  return { phone, server, recorder, syncOnline };
}

/** Fails every write after the first `writeCount`, as a crash does, until the result is called. */
function failWritesAfter({ storage, files, secureStore }, writeCount) {
  let remainingCount = writeCount;
  const writeMethods = [
    [storage, "multiSet"],
    [storage, "multiRemove"],
    [files, "writeText"],
    [files, "deleteFile"],
    [secureStore, "setItem"],
    [secureStore, "deleteItem"],
  ];
  for (const [store, methodName] of writeMethods) {
    const write = store[methodName];
    store[methodName] = (...parameters) => {
      remainingCount -= 1;
      return remainingCount < 0 ? Promise.reject(new Error("Crashed")) : write(...parameters);
    };
  }
  return () => {
    remainingCount = Infinity;
  };
}

describe("a secure field", () => {
  it("is sent after a restart", async () => {
    const { phone, server, syncOnline } = await startPhoneWithUnsentAccount();

    await phone.restartApp();
    await syncOnline();

    expect(server.receivedItems).toMatchObject([{ payload: { accountNumber: ACCOUNT_NUMBER } }]);
  });

  it("is absent from the record that screens read", async () => {
    const { phone } = await startPhoneWithUnsentAccount();

    const [account] = phone.session.records.listRecords(bankAccountEntity);

    expect(account).not.toHaveProperty("accountNumber");
  });

  it("is still sent after a later save omits it", async () => {
    const { phone, server, syncOnline } = await startPhoneWithUnsentAccount();

    await saveAccount(phone, { accountName: "Sam Carter", accountNumber: undefined });
    await syncOnline();

    expect(server.receivedItems).toMatchObject([
      { payload: { accountName: "Sam Carter", accountNumber: ACCOUNT_NUMBER } },
    ]);
  });

  it("is sent again when a conflict is resent", async () => {
    const { phone, server, syncOnline } = await startPhoneWithUnsentAccount();
    server.rejectItems({ reason: "conflict", message: "Conflict." });
    await syncOnline();

    await phone.session.records.resendItem(REFERENCE);
    await phone.runSync();

    expect(server.receivedItems[1].payload.accountNumber).toBe(ACCOUNT_NUMBER);
  });

  it("is sent after unpairing with work kept and pairing again", async () => {
    const { phone, server } = await startPhoneWithUnsentAccount();
    await phone.runtime.unpair({ shouldDeleteData: false });
    phone.device.setOffline(false);

    await phone.pairWithComputer(server.pairingCode);

    expect(server.receivedItems).toMatchObject([{ payload: { accountNumber: ACCOUNT_NUMBER } }]);
  });

  it.each([
    ["accepted", ({ syncOnline }) => syncOnline()],
    ["replaced", ({ phone }) => saveAccount(phone, OTHER_ACCOUNT)],
    ["discarded", ({ phone }) => phone.session.records.discardItem(REFERENCE)],
    ["unpaired with discard", ({ phone }) => phone.runtime.unpair({ shouldDeleteData: true })],
  ])("leaves the secure store once %s", async (_name, runAction) => {
    const scenario = await startPhoneWithUnsentAccount();
    expect(String(await scenario.recorder.listSecureValues())).toContain(ACCOUNT_NUMBER);

    await runAction(scenario);

    expect(String(await scenario.recorder.listSecureValues())).not.toContain(ACCOUNT_NUMBER);
  });

  it("is kept nowhere in sample mode", async () => {
    const phone = await startTestPhone();
    onTestFinished(phone.stopApp);
    await phone.runtime.startSample();
    const recorder = recordStorage(phone.services);

    await saveAccount(phone);
    await phone.runSync();

    expect(recorder.getPlainWrites()).not.toContain(ACCOUNT_NUMBER);
    expect(await recorder.listSecureValues()).toEqual([]);
  });

  it("is deleted on leaving sample mode while still unsent", async () => {
    const phone = await startTestPhone();
    await phone.runtime.startSample();
    const recorder = recordStorage(phone.services);
    phone.session.sync.stop();
    await saveAccount(phone);
    expect(await countStoredNumbers(recorder)).toBe(1);

    await phone.runtime.exitSample();

    expect(await recorder.listSecureValues()).toEqual([]);
  });
});

describe.each([0, 1, 2, 3, 4, 5])("a crash after %i writes", (writeCount) => {
  it("of a save sends the number of the last successful save", async () => {
    const { phone, server, recorder, syncOnline } = await startPhoneWithUnsentAccount();
    const allowWrites = failWritesAfter(phone.services, writeCount);
    const expectedAccount = await saveAccount(phone, OTHER_ACCOUNT).then(
      () => OTHER_ACCOUNT,
      () => ({ accountNumber: ACCOUNT_NUMBER, lastDigits: "3456" }),
    );
    allowWrites();

    await phone.restartApp();
    await syncOnline();

    expect(server.receivedItems).toMatchObject([{ payload: expectedAccount }]);
    expect(await countStoredNumbers(recorder)).toBe(0);
  });

  it("of a sync never sends the item without its number", async () => {
    const { phone, server, recorder, syncOnline } = await startPhoneWithUnsentAccount();
    const allowWrites = failWritesAfter(phone.services, writeCount);
    await syncOnline();
    allowWrites();

    await phone.restartApp();
    await phone.runSync();

    expect(server.receivedItems.at(-1).payload.accountNumber).toBe(ACCOUNT_NUMBER);
    expect(await countStoredNumbers(recorder)).toBe(0);
  });
});
