import { createShards } from "@utebook/domain/catalogueShards";
import { describe, expect, it } from "vitest";

import { searchCatalogue, toSearchableShard } from "./catalogueSearch";

function createItem(sku, description, barcode = null) {
  return { sku, description, barcode, unit: "each", unitPriceCents: 777, unitsPerPrice: 1 };
}

const ITEMS = [
  createItem("BV15-L", "Ball valve 15 mm", "09312345000012"),
  createItem("BV20-L", "Ball valve 20mm"),
  createItem("CT1", 'İzmir copper tube (1/2")'),
];

function searchSkus(query, items = ITEMS) {
  return searchCatalogue(createShards(1, items).map(toSearchableShard), query).map(
    (item) => item.sku,
  );
}

describe("searchCatalogue", () => {
  it.each([
    ["words in any order and case", "VALVE ball", ["BV15-L", "BV20-L"]],
    ["a size typed without its space", "valve 15mm", ["BV15-L"]],
    ["a size typed with a space", "valve 20 mm", ["BV20-L"]],
    ["part of a SKU", "bv20", ["BV20-L"]],
    ["punctuation as plain text", '(1/2")', ["CT1"]],
    ["an inch mark typed as a curly quote", "1/2”", ["CT1"]],
    ["a typed barcode", "9312345000012", ["BV15-L"]],
    ["nothing by its price", "777", []],
    ["nothing for blank text", " ", []],
  ])("finds %s", (_name, query, expected) => {
    expect(searchSkus(query)).toEqual(expected);
  });

  describe("with 500 matches", () => {
    const items = Array.from({ length: 500 }, (_, index) => createItem(`${index}`, "Pipe 250"));

    it("returns 100", () => {
      expect(searchSkus("250", items)).toHaveLength(100);
    });

    it("returns an exact SKU first", () => {
      expect(searchSkus("250", items)[0]).toBe("250");
    });
  });
});
