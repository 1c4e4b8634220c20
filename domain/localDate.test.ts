import { expect, it } from "vitest";

import { addDays, getLocalDate, getWeekStartDate } from "./localDate";

it("dates Monday 07:00 in Sydney as Monday, although it is Sunday in UTC", () => {
  expect(getLocalDate(new Date("2027-01-10T20:00:00Z"))).toBe("2027-01-11");
});

it.each([
  [1, "2027-01-04"],
  [0, "2027-01-10"],
  [4, "2027-01-07"],
])(
  "puts Sunday 10 January, with weekStartsOn %i, in the week of %s",
  (weekStartsOn, expectedDate) => {
    expect(getWeekStartDate("2027-01-10", weekStartsOn)).toBe(expectedDate);
  },
);

it("adds whole days across the end of daylight saving", () => {
  expect(addDays("2027-04-03", 2)).toBe("2027-04-05");
});
