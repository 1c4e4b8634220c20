import { describe, expect, it } from "vitest";

import { getProposedCentihours, splitLeaveByDay } from "./leaveDays";

describe("getProposedCentihours", () => {
  it.each([
    ["Monday to Friday", "2027-03-22", "2027-03-26", 3800],
    ["Friday to Monday", "2027-01-15", "2027-01-18", 1520],
    ["a weekend", "2027-01-16", "2027-01-17", 0],
    ["a period across the end of daylight saving", "2027-04-02", "2027-04-06", 2280],
    ["a reversed period", "2027-01-18", "2027-01-15", 0],
  ])("counts 7.6 hours for each weekday of %s", (_name, fromDate, toDate, expected) => {
    expect(getProposedCentihours(fromDate, toDate)).toBe(expected);
  });
});

describe("splitLeaveByDay", () => {
  it("skips the weekend", () => {
    const dates = splitLeaveByDay("2027-01-15", "2027-01-18", 1520).map(({ date }) => date);

    expect(dates).toEqual(["2027-01-15", "2027-01-18"]);
  });

  it("gives the remainder to the earliest day", () => {
    expect(splitLeaveByDay("2027-01-15", "2027-01-19", 1000)).toEqual([
      { date: "2027-01-15", centihours: 334 },
      { date: "2027-01-18", centihours: 333 },
      { date: "2027-01-19", centihours: 333 },
    ]);
  });

  it("uses the weekend when the period has no weekday", () => {
    expect(splitLeaveByDay("2027-01-16", "2027-01-16", 500)).toEqual([
      { date: "2027-01-16", centihours: 500 },
    ]);
  });
});
