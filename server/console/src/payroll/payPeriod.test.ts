import { expect, it } from "vitest";

import { getPeriodEndDates } from "./payPeriod";

const SUNDAY = "2027-01-17";

it.each([
  ["the previous week on its Monday", "2027-01-11", "2027-01-10"],
  ["the previous week on its Friday", "2027-01-15", "2027-01-10"],
  ["that week on its last day", "2027-01-17", "2027-01-17"],
  ["that week long after it has ended", "2027-02-03", "2027-01-17"],
])("defaults a selected week to %s", (_description, today, expectedDate) => {
  expect(getPeriodEndDates(SUNDAY, today).defaultEndDate).toBe(expectedDate);
});

it("follows a week that ends on Wednesday", () => {
  expect(getPeriodEndDates("2027-01-06", "2027-01-15")).toMatchObject({
    lastWeekEndDate: "2027-01-13",
    thisWeekEndDate: "2027-01-20",
  });
});
