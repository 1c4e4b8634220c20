import { describe, expect, it } from "vitest";

import { createInterval, createRunningShift, createShift, toInstant } from "../../test/factories";
import { canTrimShift, findOverlappedShift, trimShift } from "./shiftOverlap";

const DAY_SHIFT = createShift();

describe("findOverlappedShift", () => {
  it("finds the shift that a clock-on falls inside", () => {
    const shift = createRunningShift({ startAt: toInstant("16:10") });

    expect(findOverlappedShift(shift, [DAY_SHIFT, shift])).toBe(DAY_SHIFT);
  });

  it("ignores a shift that ends in the minute of the clock-on", () => {
    const shift = createRunningShift({ startAt: toInstant("16:30") });

    expect(
      findOverlappedShift(shift, [createShift({ endAt: toInstant("16:30:40") })]),
    ).toBeUndefined();
  });
});

describe("canTrimShift", () => {
  it.each([
    [null, true],
    ["16:30", true],
    ["10:00", false],
  ])("for a later shift from 09:00 to %s is %s", (endTime, expected) => {
    expect(canTrimShift(DAY_SHIFT, createShift(createInterval("09:00", endTime)))).toBe(expected);
  });

  it("is false for a locked shift", () => {
    const laterShift = createRunningShift({ startAt: toInstant("16:10") });

    expect(canTrimShift(createShift({ locked: true }), laterShift)).toBe(false);
  });
});

describe("trimShift", () => {
  it.each([
    ["11:00", []],
    ["12:10", [createInterval("12:00", "12:10")]],
    ["16:10", [createInterval("12:00", "12:30")]],
  ])("keeps only the break time before %s", (endTime, expectedBreaks) => {
    expect(trimShift(DAY_SHIFT, toInstant(endTime)).breaks).toEqual(expectedBreaks);
  });
});
