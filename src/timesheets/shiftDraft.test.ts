import { getShiftCentihours } from "@utebook/domain/hours";
import { setEndTime, setStartTime } from "@utebook/domain/pickedTimes";
import { describe, expect, it } from "vitest";

import { createInterval, createRunningShift, createShift, toInstant } from "../../test/factories";
import { applyDraft, createDraft } from "./shiftDraft";
import { createDraftSchema } from "./shiftDraftSchema";

const NOW = toInstant("18:00");

function editShift(shift, changes) {
  return applyDraft(shift, { ...createDraft(shift), ...changes }, NOW);
}

function findErrors(shift, changes, context = {}) {
  const fullContext = {
    shift,
    allShifts: [shift],
    getCustomerName: () => "Harbour View Cafe",
    now: NOW,
    ...context,
  };
  const draft = { ...createDraft(shift), ...changes };
  const issues = createDraftSchema(() => fullContext).safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

describe("picking times", () => {
  it("leaves a start in the first 02:30 of 4 April 2027 alone when the finish changes", () => {
    const times = setEndTime(
      { startAt: "2027-04-03T15:30:00.000Z", endAt: null },
      "2027-04-04",
      "06:00",
    );

    expect(times.startAt).toBe("2027-04-03T15:30:00.000Z");
    expect(getShiftCentihours({ ...times, breaks: [] }, NOW)).toBe(450);
  });

  it("keeps the second 02:30 of 4 April 2027 when the same start is picked again", () => {
    const times = { startAt: "2027-04-03T16:30:00.000Z", endAt: null };

    expect(setStartTime(times, "2027-04-04", "02:30")).toEqual(times);
  });

  it("gives 7.00 h for 22:00 to 06:00 from 3 October 2026", () => {
    const times = setEndTime(
      { startAt: toInstant("22:00", "2026-10-03"), endAt: null },
      "2026-10-03",
      "06:00",
    );

    expect(getShiftCentihours({ ...times, breaks: [] }, NOW)).toBe(700);
  });

  it("brings a next-day finish back when the start moves before it", () => {
    const overnight = { startAt: toInstant("17:00"), endAt: toInstant("16:30", "2027-01-12") };

    expect(setStartTime(overnight, "2027-01-11", "07:00")).toEqual(
      createInterval("07:00", "16:30"),
    );
  });
});

describe("applyDraft", () => {
  const twoBreaks = [createInterval("10:00", "10:10"), createInterval("12:00", "12:30")];

  it("keeps the recorded breaks while the break field is untouched", () => {
    expect(editShift(createShift({ breaks: twoBreaks }), { note: "Edited" }).breaks).toEqual(
      twoBreaks,
    );
  });

  it("replaces the breaks with one of the entered length", () => {
    const shift = editShift(createShift({ breaks: twoBreaks }), { breakMinutes: "60" });

    expect(shift.breaks).toEqual([createInterval("11:45", "12:45")]);
  });

  it("completes a running shift that is given a finish", () => {
    expect(editShift(createRunningShift(), { endAt: toInstant("15:00") }).state).toBe("completed");
  });
});

describe("createDraftSchema", () => {
  const morningShift = createShift({ endAt: toInstant("12:32:40"), breaks: [] });
  const findAfternoonError = (startTime) =>
    findErrors(
      createShift({ breaks: [] }),
      { startAt: toInstant(startTime) },
      { allShifts: [morningShift] },
    ).endAt;

  it("accepts a shift that starts in the minute that another ends", () => {
    expect(findAfternoonError("12:32")).toBeUndefined();
  });

  it("refuses an overlap and names the other shift", () => {
    expect(findAfternoonError("12:31")).toBe(
      "This overlaps your Harbour View Cafe shift, Mon 11 Jan 08:00 – 12:32.",
    );
  });

  it.each([
    [{ endAt: toInstant("08:00") }, "The finish must be after the start."],
    [{ endAt: toInstant("08:01", "2027-01-12") }, "A shift can’t be longer than 24 hours."],
    [createInterval("19:00", "20:00"), "The start can’t be in the future."],
    [
      { endAt: toInstant("03:30", "2027-01-12") },
      "The finish, Tue 12 Jan, 03:30, is in the future.",
    ],
  ])("refuses the times %o", (changes, expectedMessage) => {
    expect(findErrors(createShift(), changes).endAt).toBe(expectedMessage);
  });

  it("accepts a finish of 15:30 at 15:10", () => {
    const changes = { endAt: toInstant("15:30") };

    expect(findErrors(createRunningShift(), changes, { now: toInstant("15:10") })).toEqual({});
  });

  it("accepts a note on a shift whose finish was already in the future", () => {
    expect(findErrors(createShift(), { note: "Edited" }, { now: toInstant("09:00") })).toEqual({});
  });

  it("reports a missing job together with wrong times", () => {
    expect(findErrors(createShift(), { jobId: "", endAt: toInstant("08:00") })).toEqual({
      jobId: "Choose a job.",
      endAt: "The finish must be after the start.",
    });
  });

  it("requires a finish once a shift has run for 26 hours", () => {
    const errors = findErrors(createRunningShift(), {}, { now: toInstant("10:00", "2027-01-12") });

    expect(errors.endAt).toBe("Enter the time you finished.");
  });

  it.each([
    ["07:00", {}, "Enter the time you finished."],
    ["07:00", { note: "Burst main" }, undefined],
    ["07:00", { startAt: toInstant("07:30") }, undefined],
    ["07:00", { breakMinutes: "30" }, undefined],
    ["10:00", { note: "Burst main" }, "Enter the time you finished."],
  ])("validates yesterday's running shift at %s with the changes %j", (time, changes, expected) => {
    const now = toInstant(time, "2027-01-12");

    expect(findErrors(createRunningShift(), changes, { now }).endAt).toBe(expected);
  });

  it("reports a recorded break that the new times leave outside the shift", () => {
    expect(findErrors(createShift(), { endAt: toInstant("11:00") }).breakMinutes).toMatch(
      "outside these times",
    );
  });
});
