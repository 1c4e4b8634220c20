import { expect, it } from "vitest";

import { applyMarkup, createInvoiceLine, formatLineCalculation, getInvoiceTotals } from "./invoice";

function createLine(overrides) {
  return createInvoiceLine({
    kind: "material",
    sourceId: "line",
    description: "Washer",
    qty: 1,
    unit: "each",
    unitPriceCents: 105,
    unitsPerPrice: 1,
    ...overrides,
  });
}

it("rounds a marked-up price half up", () => {
  expect(applyMarkup(100, 1_250)).toBe(113);
});

it("rounds half a cent of GST up", () => {
  expect(createLine({ unitPriceCents: 105 }).gstCents).toBe(11);
});

it("adds the lines' own GST, so that the printed column adds up", () => {
  const line = createLine({ unitPriceCents: 105 });

  expect(getInvoiceTotals([line, line])).toEqual({
    subtotalCents: 210,
    gstCents: 22,
    totalCents: 232,
  });
});

it("totals a charge and an equal discount as exactly zero", () => {
  const lines = [createLine({ unitPriceCents: 105 }), createLine({ unitPriceCents: -105 })];

  expect(getInvoiceTotals(lines).totalCents).toBe(0);
});

it.each([
  [{ kind: "labour", qty: 7.5, unit: "h", unitPriceCents: 11_000 }, "7.50 h × $110.00"],
  [{ qty: 8, unitPriceCents: 1_500, unitsPerPrice: 100 }, "8 each × $15.00 per 100"],
  [{ kind: "extra", unit: "", unitPriceCents: -5_000 }, "1 × −$50.00"],
])("formats the calculation of %j", (fields, expected) => {
  expect(formatLineCalculation(createLine(fields))).toBe(expected);
});
