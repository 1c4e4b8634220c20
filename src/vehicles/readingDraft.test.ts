import { describe, expect, it } from "vitest";

import { parseOdometer } from "./readingDraft";

describe("parseOdometer", () => {
  it.each(["84213", "84,213", " 84 213 ", "084213"])("reads %j", (text) => {
    expect(parseOdometer(text)).toBe(84213);
  });

  it.each(["", "-5", "84213.6", "84213,6", "1e5", "10000000"])("refuses %j", (text) => {
    expect(parseOdometer(text)).toBeNull();
  });
});
