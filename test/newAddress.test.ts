import { getServiceName } from "@utebook/domain/discovery";
import { describe, expect, it } from "vitest";

import { shiftEntity } from "../src/entities/shift";
import { createShift } from "./factories";
import { moveComputer } from "./moveComputer";
import { startPairedPhone } from "./pairedPhone";

async function startPhoneWithMovedComputer() {
  const { phone, server } = await startPairedPhone();
  const { certFingerprint, port } = server.pairingCode;
  moveComputer(phone, "127.0.0.2");
  phone.device.advertisedServices.set(getServiceName(certFingerprint), {
    addresses: ["127.0.0.2"],
    port,
  });
  return { phone, server };
}

async function syncNewShift(phone) {
  await phone.session.records.saveRecord(shiftEntity, createShift());
  await phone.runSync();
}

describe("a computer with a new IP address and the same certificate", () => {
  it("resumes sync without pairing again", async () => {
    const { phone, server } = await startPhoneWithMovedComputer();

    await syncNewShift(phone);

    expect(server.receivedItems).toHaveLength(1);
  });

  it("is remembered after a restart, without mDNS", async () => {
    const { phone, server } = await startPhoneWithMovedComputer();
    await phone.runSync();
    phone.device.advertisedServices.clear();
    await phone.restartApp();

    await syncNewShift(phone);

    expect(server.receivedItems).toHaveLength(1);
  });

  it("is found while pairing with a code that holds the old address and port", async () => {
    const { phone, server } = await startPhoneWithMovedComputer();

    await phone.pairWithComputer({ ...server.pairingCode, port: 8743 });

    expect(phone.runtime.pairingStore.pairing.getValue()).toMatchObject({
      addresses: ["127.0.0.2", "127.0.0.1"],
      port: server.pairingCode.port,
    });
  });

  it("is unreachable when mDNS does not find it", async () => {
    const { phone } = await startPhoneWithMovedComputer();
    phone.device.advertisedServices.clear();

    await phone.runSync();

    expect(phone.session.sync.recordLoop.status.getValue().failure).toEqual({
      kind: "unreachable",
    });
  });
});
