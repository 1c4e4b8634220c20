import { expect, it } from "vitest";

import { getDefaultPeriod, getPeriodCounts } from "./exportPeriod";

const JANUARY = { fromDate: "2027-01-01", toDate: "2027-01-31" };

it("defaults to the dates of every unexported invoice", () => {
  expect(getDefaultPeriod(["2026-11-30", "2027-01-08"], "2027-01-15")).toEqual({
    fromDate: "2026-11-30",
    toDate: "2027-01-08",
  });
});

it("defaults to this month when every invoice is exported", () => {
  expect(getDefaultPeriod([], "2027-01-15")).toEqual({
    fromDate: "2027-01-01",
    toDate: "2027-01-15",
  });
});

it("counts the unexported invoices outside the period", () => {
  expect(getPeriodCounts(JANUARY, 1, ["2026-12-31", "2027-01-01"]).outsidePeriodCount).toBe(1);
});

it("counts the exported invoices inside the period", () => {
  expect(getPeriodCounts(JANUARY, 3, ["2027-01-31"]).exportedCount).toBe(2);
});
