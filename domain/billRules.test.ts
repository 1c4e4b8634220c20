import { expect, it } from "vitest";

import { findAmountsError, getDueDate, getTaxableCents } from "./billRules";

it.each([
  ["2027-01-14", "onReceipt", "2027-01-14"],
  ["2027-01-14", "net30", "2027-02-13"],
  ["2027-01-31", "endOfNextMonth", "2027-02-28"],
  ["2026-12-01", "endOfNextMonth", "2027-01-31"],
])("a bill of %s on %s terms is due on %s", (invoiceDate, terms, expected) => {
  expect(getDueDate(invoiceDate, terms)).toBe(expected);
});

it.each([
  [17175, 1718, 18893, null],
  [10000, 0, 10000, null],
  [17175, 1718, 18993, "Ex GST and GST add up to $188.93, not $189.93."],
  [1718, 17175, 18893, "The GST is more than 10% of the amount before GST."],
])(
  "findAmountsError for %i + %i = %i returns %s",
  (subtotalCents, gstCents, totalCents, expected) => {
    expect(findAmountsError({ subtotalCents, gstCents, totalCents })).toBe(expected);
  },
);

it.each([
  [17175, 1716, 17175],
  [10000, 600, 6000],
  [40, 0, 0],
])("a subtotal of %i with GST of %i has %i taxable cents", (subtotalCents, gstCents, expected) => {
  expect(getTaxableCents(subtotalCents, gstCents)).toBe(expected);
});
