import { describe, expect, it } from "vitest";

import { getCurrentWorkDate } from "./shiftRules";

describe("getCurrentWorkDate", () => {
  const sundayShift = { workDate: "2027-01-10", startAt: "2027-01-10T22:00+11:00", endAt: null };

  it("stays on the running shift's day after midnight", () => {
    expect(getCurrentWorkDate([sundayShift], "2027-01-11T01:00+11:00")).toBe("2027-01-10");
  });

  it("is today once that shift has run for over 24 hours", () => {
    expect(getCurrentWorkDate([sundayShift], "2027-01-11T23:00+11:00")).toBe("2027-01-11");
  });
});
