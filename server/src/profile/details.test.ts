import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { createEditItem, createItem } from "../../test/syncItems";
import { addWorker } from "../../test/testOffice";
import { createPairedOffice, pairPhone } from "../../test/testPhone";

async function createDetailsOffice() {
  const { office, worker, phone } = await createPairedOffice();
  const createOwnItem = (entity, payload) => ({
    ...createItem(entity, { numberId: randomUUID(), ...payload }),
    entityId: worker.id,
  });
  const requestWorker = (method, path, body?) =>
    office.requestConsole(method, `/api/workers/${worker.id}/${path}`, body);
  return {
    office,
    phone,
    createOwnItem,
    requestWorker,
    bankItem: createOwnItem("bankAccount", {
      accountName: "S Carter",
      bsb: "063-000",
      accountNumber: "00123456",
    }),
    taxItem: createOwnItem("taxDetails", { tfn: "123 456 782" }),
    revealField: async (field) =>
      (await requestWorker("POST", "details/reveal", { field })).json().value,
    listBankChanges: async () =>
      (await office.requestConsole("GET", "/api/bank-account-changes")).json(),
    acknowledgeChange: ({ id }) =>
      office.requestConsole("POST", `/api/bank-account-changes/${id}/acknowledge`),
  };
}

describe("details sent by a phone", () => {
  it("come back with only the last digits of the TFN", async () => {
    const { phone, taxItem } = await createDetailsOffice();

    const [result] = await phone.pushItems(taxItem);

    expect(result.change.record).toEqual({
      id: taxItem.entityId,
      numberId: taxItem.payload.numberId,
      lastDigits: "782",
      updatedAt: "2027-01-15T06:00:00.000Z",
    });
  });

  it("are refused with an invalid TFN, which the message does not repeat", async () => {
    const { phone, createOwnItem } = await createDetailsOffice();

    const [result] = await phone.pushItems(createOwnItem("taxDetails", { tfn: "123456789" }));

    expect(result.rejection.message).toBe(
      "The office couldn’t accept this. That isn’t a valid TFN. Check the 9 digits.",
    );
  });

  it("are refused under another worker's id", async () => {
    const { office, phone, bankItem } = await createDetailsOffice();
    const otherWorker = await addWorker(office, { displayName: "Jo Tran" });

    const [result] = await phone.pushItems({ ...bankItem, entityId: otherWorker.id });

    expect(result).toMatchObject({ rejection: { reason: "forbidden" }, change: null });
  });

  it("never reach another worker's phone", async () => {
    const { office, phone, bankItem } = await createDetailsOffice();
    const otherPhone = await pairPhone(office, (await addWorker(office)).id);

    await phone.pushItems(bankItem);

    expect(await otherPhone.pullRecords("bankAccount")).toEqual([]);
  });
});

describe("a masked record", () => {
  it("changes the account name and keeps the number", async () => {
    const { phone, bankItem, revealField } = await createDetailsOffice();
    await phone.pushItems(bankItem);

    await phone.pushItems(
      createEditItem(bankItem, { accountName: "Sam Carter", accountNumber: undefined }),
    );

    expect(await phone.pullRecords("bankAccount")).toMatchObject([{ accountName: "Sam Carter" }]);
    expect(await revealField("accountNumber")).toBe("00123456");
  });

  it.each([
    ["another number with the same last digits", { numberId: randomUUID(), lastDigits: "3456" }],
    ["another BSB", { bsb: "083004" }],
  ])("is refused when it refers to %s", async (_name, changes) => {
    const { phone, bankItem } = await createDetailsOffice();
    await phone.pushItems(bankItem);

    const [result] = await phone.pushItems(
      createEditItem(bankItem, { ...changes, accountNumber: undefined }),
    );

    expect(result.rejection.reason).toBe("numberRequired");
  });

  it("never overwrites a stored TFN", async () => {
    const { phone, taxItem, revealField } = await createDetailsOffice();
    await phone.pushItems(taxItem);

    await phone.pushItems(createEditItem(taxItem, { tfn: undefined, numberId: randomUUID() }));

    expect(await revealField("tfn")).toBe("123456782");
  });
});

describe("details entered at the office", () => {
  it.each(["81854402", "111111111"])("accept the TFN %s", async (tfn) => {
    const { requestWorker, revealField } = await createDetailsOffice();

    await requestWorker("PUT", "tax-details", { tfn });

    expect(await revealField("tfn")).toBe(tfn);
  });

  it("reach the worker's phone", async () => {
    const { phone, requestWorker } = await createDetailsOffice();

    await requestWorker("PUT", "super-fund", { superUsi: "sta0100au", superMemberNo: "0077" });

    expect(await phone.pullRecords("superFund")).toMatchObject([
      { superUsi: "STA0100AU", superMemberNo: "0077" },
    ]);
  });

  it("conflict with a phone's concurrent edit", async () => {
    const { phone, taxItem, requestWorker } = await createDetailsOffice();
    await requestWorker("PUT", "tax-details", { tfn: "111111111" });

    const [result] = await phone.pushItems(taxItem);

    expect(result.rejection.reason).toBe("conflict");
  });

  it("need the account number when the BSB changes", async () => {
    const { phone, bankItem, requestWorker } = await createDetailsOffice();
    await phone.pushItems(bankItem);

    const response = await requestWorker("PUT", "bank-account", {
      accountName: "S Carter",
      bsb: "083004",
    });

    expect(response.json().fieldErrors).toEqual({
      accountNumber: "Enter the account number for this BSB.",
    });
  });
});

describe("a bank account changed on a phone", () => {
  it("stays flagged after an office edit", async () => {
    const { phone, bankItem, requestWorker, listBankChanges } = await createDetailsOffice();
    await phone.pushItems(bankItem);

    await requestWorker("PUT", "bank-account", { accountName: "Sam Carter", bsb: "063000" });

    expect(await listBankChanges()).toMatchObject([{ workerId: bankItem.entityId }]);
  });

  it("is no longer flagged once acknowledged", async () => {
    const { phone, bankItem, listBankChanges, acknowledgeChange } = await createDetailsOffice();
    await phone.pushItems(bankItem);

    await acknowledgeChange((await listBankChanges())[0]);

    expect(await listBankChanges()).toEqual([]);
  });

  it("stays flagged when the owner acknowledges an earlier change", async () => {
    const { phone, bankItem, listBankChanges, acknowledgeChange } = await createDetailsOffice();
    await phone.pushItems(bankItem);
    const [earlierChange] = await listBankChanges();
    await phone.pushItems(createEditItem(bankItem, { accountNumber: "99887766" }));

    await acknowledgeChange(earlierChange);

    expect(await listBankChanges()).toHaveLength(1);
  });
});

it("lists masked changes and reveals in the history, newest first", async () => {
  const { phone, bankItem, taxItem, requestWorker, revealField } = await createDetailsOffice();
  await phone.pushItems(bankItem, taxItem);
  await revealField("tfn");

  const response = await requestWorker("GET", "history");

  expect(response.json().entries).toMatchObject([
    { actor: "office", action: "revealed", value: "••• ••• 782" },
    { actor: "worker", action: "saved", value: "••• ••• 782" },
    { actor: "worker", action: "saved", value: "S Carter · 063-000 · •••• 3456" },
  ]);
});
