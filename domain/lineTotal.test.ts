import { expect, it } from "vitest";

import { getLineTotalCents } from "./lineTotal";

it.each([
  ["a whole quantity", { qty: 3, unitPriceCents: 1_845, unitsPerPrice: 1 }, 5_535],
  ["$12.50 per 100, quantity 8", { qty: 8, unitPriceCents: 1_250, unitsPerPrice: 100 }, 100],
  ["quantity 1.005 at $1.00", { qty: 1.005, unitPriceCents: 100, unitsPerPrice: 1 }, 101],
  ["24.25 h at $42.50", { qty: 24.25, unitPriceCents: 4_250, unitsPerPrice: 1 }, 103_063],
  ["0.83 h at $100.00", { qty: 0.83, unitPriceCents: 10_000, unitsPerPrice: 1 }, 8_300],
  ["an unpriced line", { qty: 2, unitPriceCents: null, unitsPerPrice: 1 }, 0],
])("totals %s", (_name, line, expectedCents) => {
  expect(getLineTotalCents(line)).toBe(expectedCents);
});
