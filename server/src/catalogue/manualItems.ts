import { randomUUID } from "node:crypto";

import { formatBarcode, normalizeBarcode } from "@utebook/domain/barcodes";
import {
  decodeItem,
  diffShards,
  encodeItem,
  getBarcodeShardIndex,
  joinLines,
  type PriceListItem,
  splitLines,
} from "@utebook/domain/catalogueShards";
import { eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { createFieldError } from "../http/errors";
import { publishRevision } from "./entity";
import { collapseWhitespace } from "./priceFiles/cells";
import { findOrCreateSupplier, readShard, saveChanges, saveShard, setSupplierList } from "./store";
import { catalogueShards } from "./tables";

/** The supplier that holds the owner's own items. No price file can be imported under this name. */
export const MANUAL_SUPPLIER_NAME = "Priced by the office";
const MANUAL_LIST_ID = "manual";

interface ManualItem extends Omit<PriceListItem, "sku" | "barcode"> {
  barcode: string;
}

function replaceManualItem(database: Database, barcode: string, item: PriceListItem | null): void {
  runInTransaction(database, () => {
    const supplier = findOrCreateSupplier(database, MANUAL_SUPPLIER_NAME);
    const shardIndex = getBarcodeShardIndex(barcode);
    const oldShard = readShard(database, MANUAL_LIST_ID, shardIndex);
    const oldLines = splitLines(oldShard);
    const newLines = oldLines
      .filter((line) => decodeItem(line).barcode !== barcode)
      .concat(item ? encodeItem(supplier.id, item) : []);
    const newShard = joinLines(newLines);
    const itemCount = supplier.itemCount + newLines.length - oldLines.length;
    const revisionId = randomUUID();

    saveShard(database, { listId: MANUAL_LIST_ID, shardIndex, lines: newShard });
    saveChanges(database, { revisionId, shardIndex, lines: diffShards(oldShard, newShard) });
    setSupplierList(database, supplier.id, { listId: MANUAL_LIST_ID, itemCount });
    publishRevision(database, revisionId);
  });
}

/** Adds an item that no import removes. It replaces an earlier one with the same barcode. */
export function addManualCatalogueItem(
  { database }: Pick<OfficeContext, "database">,
  item: ManualItem,
): void {
  const barcode = normalizeBarcode(item.barcode);
  if (barcode === null) {
    throw createFieldError("barcode", "Only an item with a barcode can be added to the catalogue.");
  }
  replaceManualItem(database, barcode, {
    ...item,
    barcode,
    sku: formatBarcode(barcode),
    description: collapseWhitespace(item.description),
    unit: collapseWhitespace(item.unit),
  });
}

export function removeManualItem(database: Database, barcode: string): void {
  replaceManualItem(database, barcode, null);
}

export function listManualItems(database: Database): PriceListItem[] {
  return database
    .select()
    .from(catalogueShards)
    .where(eq(catalogueShards.listId, MANUAL_LIST_ID))
    .all()
    .flatMap((shard) => splitLines(shard.lines).map(decodeItem))
    .sort((left, right) => left.description.localeCompare(right.description));
}
