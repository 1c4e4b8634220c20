import { randomUUID } from "node:crypto";

import { describe, expect, it, vi } from "vitest";

import { createShift } from "../../test/factories";
import { startPairedPhone } from "../../test/pairedPhone";
import { startTestPhone } from "../../test/testPhone";
import { shiftEntity } from "../entities/shift";

async function unpairWithUnsentShift() {
  const { phone, server } = await startPairedPhone();
  phone.device.setOffline(true);
  await phone.session.records.saveRecord(shiftEntity, createShift());
  await phone.runtime.unpair({ shouldDeleteData: false });
  phone.device.setOffline(false);
  return { phone, server };
}

describe("the app runtime", () => {
  it("sends kept work after pairing again as the same worker", async () => {
    const { phone, server } = await unpairWithUnsentShift();

    await phone.pairWithComputer(server.pairingCode);

    expect(server.receivedItems).toHaveLength(1);
  });

  it("hides kept work from another worker", async () => {
    const { phone, server } = await unpairWithUnsentShift();

    await phone.pairWithComputer({ ...server.pairingCode, workerId: randomUUID() });

    expect(phone.session.records.listRecords(shiftEntity)).toEqual([]);
  });

  it("ignores a pairing that the keychain kept from an earlier install", async () => {
    const { phone } = await startPairedPhone();
    await phone.services.files.deleteFile("format-version");

    await phone.restartApp();

    expect(phone.runtime.state.getValue()).toEqual({ status: "unpaired" });
  });

  it("refuses data from a newer format without writing", async () => {
    const { phone } = await startPairedPhone();
    await phone.services.files.writeText("format-version", "2");
    const multiSet = vi.spyOn(phone.services.storage, "multiSet");

    await phone.restartApp();

    expect(phone.runtime.state.getValue()).toEqual({ status: "newerFormat" });
    expect(multiSet).not.toHaveBeenCalled();
  });

  it("makes no request in sample mode", async () => {
    const phone = await startTestPhone();
    const sendRequest = vi.spyOn(phone.services.transport, "sendRequest");

    await phone.runtime.startSample();
    await phone.session.records.saveRecord(shiftEntity, createShift());
    await phone.runSync();

    expect(sendRequest).not.toHaveBeenCalled();
  });
});
