import { formatCents } from "@utebook/domain/money";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { parseMicros, parseUnitsPerPrice, toPrice } from "./prices";

describe("prices", () => {
  it("reads any formatted amount exactly", () => {
    const property = fc.property(fc.nat(100_000_000), (unitPriceCents) => {
      const micros = parseMicros(formatCents(unitPriceCents), ".");

      expect(toPrice(micros, 1, false)).toEqual({ unitPriceCents, unitsPerPrice: 1 });
    });

    fc.assert(property, { seed: 1 });
  });

  it("does not guess whether M means a metre or a thousand", () => {
    expect(parseUnitsPerPrice("M")).toBeNull();
  });
});
