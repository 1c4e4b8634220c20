import { describe, expect, it } from "vitest";

import { createInterval, createRunningShift, createShift, toInstant } from "../../test/factories";
import { canTrimShift, findOverlappedShift, trimShift } from "./shiftOverlap";

const DAY_SHIFT = createShift();

describe("findOverlappedShift", () => {
  it("finds the shift that a clock-on falls inside", () => {
    const shift = createRunningShift({ startAt: toInstant("16:10") });

    expect(findOverlappedShift(shift, [DAY_SHIFT, shift])).toBe(DAY_SHIFT);
  });

  it("finds a duplicate with the same start", () => {
    const duplicate = createShift();

    expect(findOverlappedShift(duplicate, [duplicate, DAY_SHIFT])).toBe(DAY_SHIFT);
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
    ["09:00", "16:30", true],
    ["09:00", "10:00", false],
    ["08:00", "16:30", false],
  ])("for a later shift from %s to %s is %s", (startTime, endTime, expected) => {
    const laterShift = createShift(createInterval(startTime, endTime));

    expect(canTrimShift(DAY_SHIFT, laterShift, toInstant("17:00"))).toBe(expected);
  });

  it.each([
    ["16:10", true],
    ["08:05", false],
  ])("just after a clock-on at %s is %s", (startTime, expected) => {
    const startAt = toInstant(startTime);

    expect(canTrimShift(DAY_SHIFT, createRunningShift({ startAt }), startAt)).toBe(expected);
  });

  it("is false for a locked shift", () => {
    const laterShift = createRunningShift({ startAt: toInstant("16:10") });

    expect(canTrimShift(createShift({ locked: true }), laterShift, laterShift.startAt)).toBe(false);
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
