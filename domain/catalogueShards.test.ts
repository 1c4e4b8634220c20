import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  applyShardChanges,
  decodeItem,
  diffShards,
  encodeItem,
  joinLines,
  splitLines,
} from "./catalogueShards";

const VALVE = {
  sku: "BV15",
  description: "Ball valve",
  barcode: null,
  unit: "each",
  unitPriceCents: 1450,
  unitsPerPrice: 1,
};

function createShard(...overrides) {
  return joinLines(overrides.map((values) => encodeItem(1, { ...VALVE, ...values })));
}

const shardArbitrary = fc
  .uniqueArray(
    fc.record({
      sku: fc.constantFrom("", "A", "B", "C"),
      description: fc.constantFrom("Valve", "Elbow"),
      unitPriceCents: fc.nat(2),
    }),
    { selector: (item) => item.sku },
  )
  .map((items) => createShard(...items));

describe("catalogue shards", () => {
  it("decodes an encoded item", () => {
    expect(decodeItem(encodeItem(7, VALVE))).toEqual({ supplierId: 7, ...VALVE });
  });

  it("omits unchanged items from a diff", () => {
    const oldShard = createShard({}, { sku: "BV20" });
    const newShard = createShard({}, { sku: "BV20", unitPriceCents: 1900 });

    expect(diffShards(oldShard, newShard)).toBe("1\tBV20\tBall valve\t\teach\t1900\t1\n");
  });

  it("produces the last version when the diffs are applied to any intermediate version", () => {
    const property = fc.property(shardArbitrary, shardArbitrary, shardArbitrary, (...versions) => {
      const changes = diffShards(versions[0], versions[1]) + diffShards(versions[1], versions[2]);

      for (const shard of versions) {
        const lines = splitLines(applyShardChanges(shard, changes));
        expect(lines.sort()).toEqual(splitLines(versions[2]).sort());
      }
    });

    fc.assert(property, { seed: 1 });
  });
});
