import { expect, it } from "vitest";

import { formatRelativeTime, formatWeek } from "./formats";

const NOW = new Date("2027-01-15T09:00:00+11:00");

it.each([
  ["2027-01-14T19:52:00.000Z", "today 06:52"],
  ["2027-01-14T12:59:00.000Z", "yesterday 23:59"],
  ["2027-01-13T00:15:00.000Z", "Wed 13 Jan 11:15"],
  ["2026-12-24T00:15:00.000Z", "Thu 24 Dec 2026 11:15"],
])("formats the instant %s as %s", (instant, expected) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expected);
});

it.each([
  ["2027-01-11", "11–17 January"],
  ["2026-12-28", "28 Dec – 3 Jan"],
  ["2026-12-14", "14–20 December 2026"],
])("formats the week from %s as %s", (weekStartDate, expected) => {
  expect(formatWeek(weekStartDate, NOW)).toBe(expected);
});
