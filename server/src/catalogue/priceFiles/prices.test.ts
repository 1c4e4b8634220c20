import { formatCents } from "@utebook/domain/money";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { parseMicros, toPrice } from "./prices";

describe("prices", () => {
  it("reads any formatted amount exactly", () => {
    const property = fc.property(fc.nat(100_000_000), (unitPriceCents) => {
      const micros = parseMicros(formatCents(unitPriceCents), ".");

      expect(toPrice(micros, 1, false)).toEqual({ unitPriceCents, unitsPerPrice: 1 });
    });

    fc.assert(property, { seed: 1 });
  });

  it.each([
    ["0.0425", 425, 100],
    ["1.235", 1235, 10],
    ["1.2345", 12_345, 100],
    ["0.01234", 1234, 1_000],
  ])("keeps %s exactly, as %i cents per %i", (text, unitPriceCents, unitsPerPrice) => {
    expect(toPrice(parseMicros(text, "."), 1, false)).toEqual({ unitPriceCents, unitsPerPrice });
  });

  it.each([
    ["9.090909090909092", 909, 1],
    ["1234.545454545", 123_455, 1],
    ["0.090909091", 909, 100],
  ])("rounds %s to %i cents per %i", (text, unitPriceCents, unitsPerPrice) => {
    expect(toPrice(parseMicros(text, "."), 1, false)).toEqual({ unitPriceCents, unitsPerPrice });
  });
});
