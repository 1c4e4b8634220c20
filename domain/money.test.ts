import { expect, it } from "vitest";

import { scaleInteger } from "./arithmetic";
import { formatCents, getPayCents, parseDollars } from "./money";

it("rounds half a cent up: 24.25 h at $42.50", () => {
  expect(formatCents(getPayCents(2425, 4250))).toBe("$1,030.63");
});

it("multiplies the printed hours: 0.83 h at $100.00", () => {
  expect(formatCents(getPayCents(83, 10_000))).toBe("$83.00");
});

it("rounds a negative half away from zero, so that a credit mirrors its charge", () => {
  expect(scaleInteger(-5, 1, 10)).toBe(-1);
});

it.each([
  ["$1,234.50", 123_450],
  ["42.5", 4250],
  [" .05 ", 5],
  ["0", 0],
])("parses %j as %i cents", (text, expectedCents) => {
  expect(parseDollars(text)).toBe(expectedCents);
});

it.each(["", "$", "12,50", "1.005", "-1", "1e3"])("refuses %j as an amount", (text) => {
  expect(parseDollars(text)).toBeNull();
});
