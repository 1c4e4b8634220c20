import { describe, expect, it } from "vitest";

import { createRunningShift, createShift, toInstant } from "../../test/factories";
import { detectClockEvent } from "./clockEvents";

const NOW = toInstant("08:00");
const newShift = createRunningShift({ syncState: "pending" });
const earlyShift = createRunningShift({ startAt: toInstant("05:00"), syncState: "synced" });
const endedShift = { ...earlyShift, endAt: NOW, syncState: "pending" };

describe("detectClockEvent", () => {
  it("detects the day's first clock-on", () => {
    expect(detectClockEvent([], [newShift], NOW)).toBe("clockOn");
  });

  it("detects a clock-off", () => {
    expect(detectClockEvent([earlyShift], [endedShift], NOW)).toBe("clockOff");
  });

  const callOut = { ...endedShift, endAt: toInstant("06:00") };
  const nightShift = createShift({ workDate: "2027-01-10", endAt: NOW });

  it.each([
    ["the day's second clock-on", [callOut], [callOut, newShift]],
    ["a job switch after midnight", [nightShift], [nightShift, newShift]],
    ["a pulled clock-on", [], [{ ...newShift, syncState: "synced" }]],
    ["a pulled clock-off", [earlyShift], [{ ...endedShift, syncState: "synced" }]],
    ["a finish time entered afterwards", [earlyShift], [callOut]],
    ["an undone clock-off", [endedShift], [{ ...earlyShift, syncState: "pending" }]],
    ["a deleted running shift", [earlyShift], []],
  ])("ignores %s", (_, previousShifts, shifts) => {
    expect(detectClockEvent(previousShifts, shifts, NOW)).toBeNull();
  });
});
