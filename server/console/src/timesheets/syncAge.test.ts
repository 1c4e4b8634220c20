import { describe, expect, it } from "vitest";

import { isSyncStale } from "./syncAge";

describe("isSyncStale", () => {
  const now = new Date("2027-01-15T16:00:00+11:00");

  it.each([
    ["a sync two days ago in the current week", "2027-01-11", "2027-01-13T00:15:00.000Z", true],
    ["a sync this morning", "2027-01-11", "2027-01-14T20:00:00.000Z", false],
    ["a sync after the week ended", "2027-01-04", "2027-01-13T00:15:00.000Z", false],
    ["a future week", "2027-01-18", "2027-01-13T00:15:00.000Z", false],
  ])("classifies %s", (_description, weekStartDate, lastSyncAt, expected) => {
    expect(isSyncStale({ weekStartDate, lastSyncAt }, now)).toBe(expected);
  });
});
