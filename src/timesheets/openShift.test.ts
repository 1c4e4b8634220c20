import { describe, expect, it } from "vitest";

import { createRunningShift, createShift, toInstant } from "../../test/factories";
import { isShiftForgotten } from "./openShift";

describe("isShiftForgotten", () => {
  const eveningShift = createRunningShift({ startAt: toInstant("17:30") });
  const nextMorning = toInstant("07:00", "2027-01-12");

  it("measures from the clock-on before a job switch", () => {
    const shifts = [createShift({ endAt: eveningShift.startAt }), eveningShift];

    expect(isShiftForgotten(eveningShift, shifts, nextMorning)).toBe(true);
  });

  it.each([
    ["a job switch", { startAt: toInstant("21:30") }],
    ["a break", { breaks: [{ startAt: toInstant("22:15"), endAt: null }] }],
  ])("is false late in a long day, soon after %s", (_name, overrides) => {
    const shift = { ...eveningShift, ...overrides };
    const shifts = [createShift({ endAt: shift.startAt }), shift];

    expect(isShiftForgotten(shift, shifts, toInstant("22:30"))).toBe(false);
  });

  it("does not count a shift that ended with a clock-off", () => {
    expect(isShiftForgotten(eveningShift, [createShift(), eveningShift], nextMorning)).toBe(false);
  });
});
