import { expect, it } from "vitest";

import { getDefaultPeriod, listPeriodWarnings } from "./exportPeriod";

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

it("warns about an unexported invoice outside the period", () => {
  expect(listPeriodWarnings(JANUARY, 1, ["2026-12-31", "2027-01-01"])).toEqual([
    "These dates leave out 1 invoice that you haven’t exported.",
  ]);
});

it("warns about exported invoices inside the period", () => {
  expect(listPeriodWarnings(JANUARY, 3, ["2027-01-31"])).toEqual([
    "These dates include 2 invoices that you’ve already exported.",
  ]);
});
