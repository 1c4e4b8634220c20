import { describe, expect, it } from "vitest";

import { formatMinutes, getBreakMinutes, getShiftCentihours } from "./hours";

const NOW = "2027-06-01T00:00:00Z";

const SHIFT_WITH_SECONDS = {
  startAt: "2027-01-11T08:00:40+11:00",
  endAt: "2027-01-11T16:30:05+11:00",
  breaks: [{ startAt: "2027-01-11T12:00:10+11:00", endAt: "2027-01-11T12:30:50+11:00" }],
};

describe("getShiftCentihours", () => {
  it("gives 7.00 h for 22:00 to 06:00 on the night that daylight saving starts", () => {
    const shift = {
      startAt: "2026-10-03T22:00+10:00",
      endAt: "2026-10-04T06:00+11:00",
      breaks: [],
    };

    expect(getShiftCentihours(shift, NOW)).toBe(700);
  });

  it("ignores seconds", () => {
    expect(getShiftCentihours(SHIFT_WITH_SECONDS, NOW)).toBe(800);
  });

  it("rounds 50 minutes to 0.83 h", () => {
    const shift = { startAt: "2027-01-11T08:00Z", endAt: "2027-01-11T08:50Z", breaks: [] };

    expect(getShiftCentihours(shift, NOW)).toBe(83);
  });

  it("stops counting during an open break", () => {
    const breaks = [{ startAt: "2027-01-11T10:00Z", endAt: null }];

    expect(
      getShiftCentihours(
        { startAt: "2027-01-11T08:00Z", endAt: null, breaks },
        "2027-01-11T11:00Z",
      ),
    ).toBe(200);
  });
});

it("shows a break from 12:00:10 to 12:30:50 as 0:30", () => {
  expect(formatMinutes(getBreakMinutes(SHIFT_WITH_SECONDS, NOW))).toBe("0:30");
});
