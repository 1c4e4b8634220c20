import { SAMPLE_SUPPLIERS } from "@utebook/domain/sampleCatalogue";
import { describe, expect, it } from "vitest";

import { openDatabase } from "../database/database";
import { stageList } from "./stageList";
import { findOrCreateSupplier, setSupplierList } from "./store";

function stageIntoFullCatalogue(supplierName) {
  const database = openDatabase(":memory:");
  const { id } = findOrCreateSupplier(database, "Bayside");
  setSupplierList(database, id, { listId: "current", itemCount: 500_000 });
  const supplier = findOrCreateSupplier(database, supplierName);
  const items = SAMPLE_SUPPLIERS[0].items.slice(0, 1);
  return stageList(database, { id: "next", supplier, items }, () => {});
}

describe("stageList", () => {
  it("refuses a list that takes the catalogue past its limit", () => {
    expect(() => stageIntoFullCatalogue("Westgate")).toThrow("the catalogues hold 500,000 in all");
  });

  it("does not count the list that it replaces", () => {
    expect(stageIntoFullCatalogue("BAYSIDE").addedCount).toBe(1);
  });
});
