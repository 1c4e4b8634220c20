import { randomUUID } from "node:crypto";

import { SAMPLE_SUPPLIERS } from "@utebook/domain/sampleCatalogue";

import { insertImport, publishImport } from "../src/catalogue/imports";
import { summarizeTable } from "../src/catalogue/priceFiles/parseTable";
import { stageList } from "../src/catalogue/stageList";
import { findOrCreateSupplier } from "../src/catalogue/store";
import type { OfficeContext } from "../src/context";
import { runInTransaction } from "../src/database/database";

export function seedCatalogue(context: OfficeContext): void {
  const { database } = context;
  runInTransaction(database, () => {
    for (const { name, items } of SAMPLE_SUPPLIERS) {
      const id = randomUUID();
      const supplier = findOrCreateSupplier(database, name);
      insertImport(context, { id, supplierId: supplier.id, fileName: "account-prices.csv" });
      publishImport(context, id, {
        ...summarizeTable({ items, warnings: [], skippedCount: 0 }),
        ...stageList(database, { id, supplier, items }, () => undefined),
      });
    }
  });
}
