import { describe, expect, it } from "vitest";

import { CAFE_JOB, DENTAL_JOB, toInstant } from "../../test/factories";
import { startPairedPhone } from "../../test/pairedPhone";
import { shiftEntity } from "../entities/shift";
import { sortShifts } from "./openShift";
import { TimeClock } from "./timeClock";

async function clockOnAtEight() {
  const { phone } = await startPairedPhone();
  const timeClock = new TimeClock(phone.session, phone.services);
  await timeClock.clockOn(CAFE_JOB.id);
  return { phone, timeClock };
}

describe("TimeClock", () => {
  it("refuses a second open shift", async () => {
    const { timeClock } = await clockOnAtEight();

    await expect(timeClock.clockOn(DENTAL_JOB.id)).rejects.toThrow("cannot be open while");
  });

  it("refuses to clock off after 26 hours", async () => {
    const { phone, timeClock } = await clockOnAtEight();
    phone.clock.setCurrentTime(toInstant("10:00", "2027-01-12"));

    await expect(timeClock.clockOff()).rejects.toThrow("over 24 hours ago");
  });

  it("corrects the job, with no empty shift, when switching in the first minute", async () => {
    const { phone, timeClock } = await clockOnAtEight();
    phone.clock.advanceTime(20_000);

    await timeClock.switchJob(DENTAL_JOB.id);

    expect(phone.session.records.listRecords(shiftEntity)).toMatchObject([
      { jobId: DENTAL_JOB.id },
    ]);
  });

  it("switches job at the last break's end after the phone's clock has moved back", async () => {
    const { phone, timeClock } = await clockOnAtEight();
    phone.clock.setCurrentTime(toInstant("12:00"));
    await timeClock.startBreak();
    phone.clock.setCurrentTime(toInstant("12:30"));
    await timeClock.endBreak();
    phone.clock.setCurrentTime(toInstant("07:00"));

    await timeClock.switchJob(DENTAL_JOB.id);

    const switchAt = "2027-01-11T01:30:00.001Z";
    expect(sortShifts(phone.session.records.listRecords(shiftEntity))).toMatchObject([
      { jobId: CAFE_JOB.id, endAt: switchAt },
      { jobId: DENTAL_JOB.id, startAt: switchAt },
    ]);
  });
});
