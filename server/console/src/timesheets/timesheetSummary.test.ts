import { expect, it } from "vitest";

import { isOverOrdinaryHours, listDayTotals, listJobTotals } from "./timesheetSummary";

it("does not count exactly 38 hours as over", () => {
  expect(isOverOrdinaryHours({ centihours: 3800 })).toBe(false);
});

it("orders jobs by their total hours", () => {
  const totals = listJobTotals([
    { jobId: "a", centihours: 500 },
    { jobId: "b", centihours: 400 },
    { jobId: "b", centihours: 250 },
  ]);

  expect(totals).toEqual([
    { jobId: "b", centihours: 650 },
    { jobId: "a", centihours: 500 },
  ]);
});

it("sums each day across workers whose weeks start on different days", () => {
  const totals = listDayTotals([
    { weekStartDate: "2027-01-11", shifts: [{ workDate: "2027-01-11", centihours: 800 }] },
    { weekStartDate: "2027-01-10", shifts: [{ workDate: "2027-01-11", centihours: 450 }] },
  ]);

  expect(totals.map((total) => total.centihours)).toEqual([0, 1250, 0, 0, 0, 0, 0, 0]);
});
