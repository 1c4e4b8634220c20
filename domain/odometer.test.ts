import { describe, expect, it } from "vitest";

import { formatKm, isImplausibleJump } from "./odometer";

describe("isImplausibleJump", () => {
  const previous = { km: 198900, at: "2027-01-11T00:00:00.000Z" };

  it.each([
    ["an extra digit", 1999105, "2027-01-12", true],
    ["a day's driving", 199105, "2027-01-12", false],
    ["3,000 km in a day", 201900, "2027-01-12", true],
    ["3,000 km in a month", 201900, "2027-02-11", false],
  ])("classifies %s", (_description, km, date, expected) => {
    expect(isImplausibleJump({ km, at: `${date}T00:00:00.000Z` }, previous)).toBe(expected);
  });
});

describe("formatKm", () => {
  it.each([
    [84213, "84,213 km"],
    [1204.125, "1,204.125 km"],
    [0.5, "0.5 km"],
  ])("formats %d", (km, expected) => {
    expect(formatKm(km)).toBe(expected);
  });
});
