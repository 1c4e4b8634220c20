import { describe, expect, it } from "vitest";

import {
  changePeriodDate,
  createCashOutSchema,
  createTimeOffValues,
  timeOffSchema,
} from "./leaveForms";

const MONDAY_VALUES = createTimeOffValues("2027-01-15");

describe("the time off form", () => {
  it("starts on the next weekday with one day's hours", () => {
    expect(MONDAY_VALUES).toMatchObject({
      fromDate: "2027-01-18",
      toDate: "2027-01-18",
      hours: "7.6",
    });
  });

  it("proposes hours from the weekdays chosen", () => {
    expect(changePeriodDate(MONDAY_VALUES, "toDate", "2027-01-25").hours).toBe("45.6");
  });

  it("keeps hours that the worker edited", () => {
    expect(changePeriodDate({ ...MONDAY_VALUES, hours: "4" }, "toDate", "2027-01-19").hours).toBe(
      "4",
    );
  });

  it("moves the last day with a later first day", () => {
    expect(changePeriodDate(MONDAY_VALUES, "fromDate", "2027-03-22").toDate).toBe("2027-03-22");
  });

  it.each([
    ["toDate", { toDate: "2027-01-17" }],
    ["hours", { hours: "0" }],
    ["hours", { hours: "25" }],
  ])("reports an error on %s for %j", (fieldName, changes) => {
    const result = timeOffSchema.safeParse({ ...MONDAY_VALUES, ...changes });

    expect(result.error.issues).toMatchObject([{ path: [fieldName] }]);
  });
});

it.each([
  ["186.4", true],
  ["186.41", false],
])("validates a cash-out of %s hours from 186.4 as %s", (hours, expected) => {
  const schema = createCashOutSchema(() => 18_640);

  expect(schema.safeParse({ type: "annual", hours }).success).toBe(expected);
});
