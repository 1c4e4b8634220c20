import { describe, expect, it } from "vitest";

import { getBreakMinutes, getShiftCentihours } from "./hours";
import { getInstant, resolvePickedTimes } from "./pickedTimes";

const WORK_DATE = "2027-01-11";
const PICKED_TIMES = {
  workDate: WORK_DATE,
  startTime: "08:00",
  endTime: "16:30",
  breakMinutes: 30,
};

function createRecordedShift(breakEndTime) {
  const toInstant = (time) => time && getInstant(WORK_DATE, time);
  const breaks = [{ startAt: toInstant("10:00"), endAt: toInstant(breakEndTime) }];
  return { workDate: WORK_DATE, startAt: toInstant("08:00"), endAt: null, breaks };
}

describe("resolvePickedTimes", () => {
  it("gives 7.00 h for 22:00 to 06:00 from 3 October 2026", () => {
    const shift = resolvePickedTimes({
      workDate: "2026-10-03",
      startTime: "22:00",
      endTime: "06:00",
      breakMinutes: 0,
    });

    expect(getShiftCentihours(shift, shift.endAt)).toBe(700);
  });

  it("keeps a start in the second 02:30 of 4 April 2027", () => {
    const workDate = "2027-04-04";
    const startAt = "2027-04-03T16:30:00.000Z";

    const shift = resolvePickedTimes(
      { workDate, startTime: "02:30", endTime: "06:00", breakMinutes: 0 },
      { workDate, startAt, endAt: null, breaks: [] },
    );

    expect(shift.startAt).toBe(startAt);
  });

  it("keeps recorded breaks of the picked length", () => {
    const recordedShift = createRecordedShift("10:30");

    expect(resolvePickedTimes(PICKED_TIMES, recordedShift).breaks).toEqual(recordedShift.breaks);
  });

  it("replaces a break that was never ended", () => {
    const shift = resolvePickedTimes(PICKED_TIMES, createRecordedShift(null));

    expect(getBreakMinutes(shift, shift.endAt)).toBe(30);
  });

  it("moves the start and the break to another date", () => {
    const shift = resolvePickedTimes(
      { ...PICKED_TIMES, workDate: "2027-01-12" },
      createRecordedShift("10:30"),
    );

    expect(shift).toMatchObject({
      startAt: "2027-01-11T21:00:00.000Z",
      breaks: [{ startAt: "2027-01-12T01:00:00.000Z" }],
    });
  });
});
