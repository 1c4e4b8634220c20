import { describe, expect, it } from "vitest";

import { createSampleShifts } from "./sampleShifts";
import { findShiftViolation } from "./shiftRules";

describe.each(["2027-01-11T00:05", "2027-01-11T06:00", "2027-01-17T23:00"])(
  "sample shifts at %s",
  (localTime) => {
    const now = new Date(localTime);

    it("include the current week", () => {
      expect(createSampleShifts(now).map((shift) => shift.workDate)).toContain("2027-01-11");
    });

    it("have all ended", () => {
      expect(createSampleShifts(now).filter((shift) => new Date(shift.endAt) > now)).toEqual([]);
    });

    it("violate no shift rule", () => {
      expect(createSampleShifts(now).filter(findShiftViolation)).toEqual([]);
    });
  },
);
