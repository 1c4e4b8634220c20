import { describe, expect, it } from "vitest";

import { describePreviousReading, parseOdometer } from "./readingDraft";

describe("parseOdometer", () => {
  it.each(["84213", "84,213", " 84 213 ", "084213"])("reads %j", (text) => {
    expect(parseOdometer(text)).toBe(84213);
  });

  it.each(["", "-5", "84213.6", "84213,6", "1e5", "10000000"])("refuses %j", (text) => {
    expect(parseOdometer(text)).toBeNull();
  });
});

describe("describePreviousReading", () => {
  it.each([
    ["844", "Previous reading 84,229 km"],
    ["84400", "171 km since 84,229 km"],
  ])("describes 84,229 km before %s as %j", (kmText, expected) => {
    expect(describePreviousReading(kmText, { km: 84229 })).toBe(expected);
  });
});
