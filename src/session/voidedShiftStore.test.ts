import { expect, it } from "vitest";

import { createShift } from "../../test/factories";
import { startPairedPhone } from "../../test/pairedPhone";
import { shiftEntity } from "../entities/shift";

const shift = createShift();
const listVoidedShifts = (phone) => phone.session.voidedShifts.shifts.getValue();

async function startPhoneWithShift() {
  const { phone, server } = await startPairedPhone();
  server.publishRecord("shift", shift);
  await phone.runSync();
  return { phone, server };
}

async function startPhoneWithVoidedShift() {
  const { phone, server } = await startPhoneWithShift();
  server.publishTombstone("shift", shift.id);
  await phone.runSync();
  return phone;
}

it("keeps a voided shift across a restart", async () => {
  const phone = await startPhoneWithVoidedShift();

  await phone.restartApp();

  expect(listVoidedShifts(phone)).toEqual([shift]);
});

it("deletes an acknowledged shift from storage", async () => {
  const phone = await startPhoneWithVoidedShift();

  await phone.session.voidedShifts.removeShift(shift.id);
  await phone.restartApp();

  expect(listVoidedShifts(phone)).toEqual([]);
});

it("removes a voided shift that the office has again", async () => {
  const { phone, server } = await startPhoneWithShift();
  server.publishTombstone("shift", shift.id);
  await phone.runSync();

  server.publishRecord("shift", shift);
  await phone.runSync();

  expect(listVoidedShifts(phone)).toEqual([]);
});

it("ignores a shift that the worker deletes", async () => {
  const { phone } = await startPhoneWithShift();

  await phone.session.records.deleteRecord(shiftEntity, shift.id);
  await phone.runSync();

  expect(listVoidedShifts(phone)).toEqual([]);
});

it("ignores an unsent shift that the worker deletes", async () => {
  const { phone } = await startPairedPhone();
  phone.device.setOffline(true);
  await phone.session.records.saveRecord(shiftEntity, shift);

  await phone.session.records.deleteRecord(shiftEntity, shift.id);

  expect(listVoidedShifts(phone)).toEqual([]);
});

it("ignores a rejected shift that the worker discards", async () => {
  const { phone, server } = await startPairedPhone();
  server.rejectItems({ reason: "conflict", message: "This was also changed at the office." });
  await phone.session.records.saveRecord(shiftEntity, shift);
  await phone.runSync();

  await phone.session.records.discardItem({ entity: "shift", entityId: shift.id });

  expect(listVoidedShifts(phone)).toEqual([]);
});
