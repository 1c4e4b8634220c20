import { describe, expect, it } from "vitest";

import { createInterval, createRunningShift, createShift, toInstant } from "../../test/factories";
import { proposeForgottenEnd, proposeShiftTimes } from "./proposedTimes";

describe("proposeShiftTimes", () => {
  it.each([
    ["18:00", "07:00", "15:30"],
    ["09:00", "07:00", "09:00"],
    ["06:30", "05:30", "06:30"],
    ["00:20", "00:00", "00:20"],
  ])("at %s on an empty day proposes %s to %s", (time, startTime, endTime) => {
    expect(proposeShiftTimes([], "2027-01-11", toInstant(time))).toEqual(
      createInterval(startTime, endTime),
    );
  });

  it.each([
    ["18:00", "16:30", "17:30"],
    ["16:50", "16:30", "16:50"],
    ["16:30:20", "07:00", "08:00"],
  ])("at %s after a shift from 08:00 to 16:30 proposes %s to %s", (time, startTime, endTime) => {
    expect(proposeShiftTimes([createShift()], "2027-01-11", toInstant(time))).toEqual(
      createInterval(startTime, endTime),
    );
  });
});

describe("proposeForgottenEnd", () => {
  it.each([
    ["13:00", "16:30"],
    ["17:30", "18:30"],
  ])("after a clock-on at 08:00 and a job switch at %s proposes %s", (switchTime, expectedTime) => {
    const openShift = createRunningShift({ startAt: toInstant(switchTime) });
    const shifts = [createShift({ endAt: openShift.startAt }), openShift];

    expect(proposeForgottenEnd(openShift, shifts, toInstant("07:00", "2027-01-12"))).toBe(
      toInstant(expectedTime),
    );
  });
});
