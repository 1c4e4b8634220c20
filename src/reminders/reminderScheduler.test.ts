import { describe, expect, it } from "vitest";

import { CAFE_JOB, createShift, DENTAL_JOB, toInstant } from "../../test/factories";
import { startPairedPhone } from "../../test/pairedPhone";
import { startTestPhone } from "../../test/testPhone";
import { shiftEntity } from "../entities/shift";
import { TimeClock } from "../timesheets/timeClock";

/** Returns when the reminder of `kind` is due, or undefined when none is scheduled. */
async function getDueTime(phone, kind) {
  await phone.runtime.reminders.waitUntilIdle();
  return phone.device.scheduledNotifications.get(kind)?.dueAt;
}

function createTimeClock(phone) {
  return new TimeClock(phone.session, phone.services);
}

async function startClockedOnPhone() {
  const { phone, server } = await startPairedPhone();
  phone.clock.setCurrentTime(toInstant("08:00"));
  await createTimeClock(phone).clockOn(CAFE_JOB.id);
  await phone.runSync();
  return { phone, server };
}

async function startPhoneWithUnsentShift() {
  const { phone, server } = await startPairedPhone();
  phone.device.setOffline(true);
  await phone.session.records.saveRecord(shiftEntity, createShift());
  await phone.runtime.reminders.waitUntilIdle();
  return { phone, server };
}

describe("the long shift reminder", () => {
  it("is due 10 hours after clocking on", async () => {
    const { phone } = await startClockedOnPhone();

    expect(await getDueTime(phone, "longShift")).toBe(toInstant("18:00"));
  });

  it("is not postponed by switching job", async () => {
    const { phone } = await startClockedOnPhone();

    phone.clock.setCurrentTime(toInstant("15:00"));
    await createTimeClock(phone).switchJob(DENTAL_JOB.id);

    expect(await getDueTime(phone, "longShift")).toBe(toInstant("18:00"));
  });

  it("is cancelled by clocking off", async () => {
    const { phone } = await startClockedOnPhone();

    phone.clock.setCurrentTime(toInstant("16:00"));
    await createTimeClock(phone).clockOff();

    expect(await getDueTime(phone, "longShift")).toBeUndefined();
  });

  it("is cancelled when the office ends the shift", async () => {
    const { phone, server } = await startClockedOnPhone();

    server.publishRecord("shift", createShift({ id: server.receivedItems[0].entityId }));
    await phone.runSync();

    expect(await getDueTime(phone, "longShift")).toBeUndefined();
  });

  it("is not scheduled again after it has been shown", async () => {
    const { phone } = await startClockedOnPhone();
    phone.clock.setCurrentTime(toInstant("18:30"));
    phone.device.scheduledNotifications.clear();

    await phone.restartApp();

    expect(await getDueTime(phone, "longShift")).toBeUndefined();
  });
});

describe("the long break reminder", () => {
  it("is due an hour into the break", async () => {
    const { phone } = await startClockedOnPhone();

    phone.clock.setCurrentTime(toInstant("12:15"));
    await createTimeClock(phone).startBreak();

    expect(await getDueTime(phone, "longBreak")).toBe(toInstant("13:15"));
  });

  it("is cancelled by resuming", async () => {
    const { phone } = await startClockedOnPhone();
    phone.clock.setCurrentTime(toInstant("12:15"));
    await createTimeClock(phone).startBreak();

    phone.clock.setCurrentTime(toInstant("12:45"));
    await createTimeClock(phone).endBreak();

    expect(await getDueTime(phone, "longBreak")).toBeUndefined();
  });
});

describe("the unsent work reminder", () => {
  it("is due 3 days after the oldest change, whatever follows it", async () => {
    const { phone } = await startPhoneWithUnsentShift();
    phone.clock.setCurrentTime(toInstant("09:00", "2027-01-12"));

    await phone.restartApp();
    await phone.session.records.saveRecord(shiftEntity, createShift());

    expect(await getDueTime(phone, "unsentWork")).toBe(toInstant("08:00", "2027-01-14"));
  });

  it.each([
    ["accepts", null],
    ["refuses", { reason: "conflict", message: "Refused." }],
  ])("is cancelled when the office %s the work", async (_outcome, rejection) => {
    const { phone, server } = await startPhoneWithUnsentShift();
    server.rejectItems(rejection);

    phone.device.setOffline(false);
    await phone.runSync();

    expect(await getDueTime(phone, "unsentWork")).toBeUndefined();
  });
});

describe("a reminder", () => {
  it("stays turned off after a restart", async () => {
    const { phone } = await startClockedOnPhone();
    await phone.runtime.reminders.setEnabled("longShift", false);

    await phone.restartApp();

    expect(await getDueTime(phone, "longShift")).toBeUndefined();
  });

  it("is scheduled once Settings grants the permission", async () => {
    const { phone } = await startPairedPhone();
    phone.device.setNotificationPermission("blocked");
    phone.clock.setCurrentTime(toInstant("08:00"));
    await createTimeClock(phone).clockOn(CAFE_JOB.id);
    expect(await getDueTime(phone, "longShift")).toBeUndefined();

    phone.device.setNotificationPermission("granted");

    expect(await getDueTime(phone, "longShift")).toBe(toInstant("18:00"));
  });

  it("is cancelled by unpairing", async () => {
    const { phone } = await startClockedOnPhone();

    await phone.runtime.unpair({ shouldDeleteData: false });

    expect(await getDueTime(phone, "longShift")).toBeUndefined();
  });

  it("is never scheduled in sample mode", async () => {
    const phone = await startTestPhone();
    await phone.runtime.startSample();

    phone.clock.setCurrentTime(toInstant("08:00"));
    await createTimeClock(phone).clockOn(CAFE_JOB.id);

    expect(await getDueTime(phone, "longShift")).toBeUndefined();
  });
});
