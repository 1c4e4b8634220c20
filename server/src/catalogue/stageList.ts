import { sumBy } from "@utebook/domain/arithmetic";
import {
  createShards,
  decodeItem,
  diffShards,
  getItemIdentity,
  getLineKey,
  type PriceListItem,
  SHARD_COUNT,
  splitLines,
} from "@utebook/domain/catalogueShards";
import { MAX_CATALOGUE_ITEM_COUNT } from "@utebook/domain/limits";
import { formatInteger } from "@utebook/domain/textFormats";
import { notInArray, type SQL, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { PriceFileError } from "./priceFiles/priceFileError";
import type { ImportReport } from "./schemas";
import { listSuppliers, readShard, saveChanges, saveShard } from "./store";
import {
  catalogueChanges,
  catalogueRevisions,
  catalogueShards,
  catalogueSuppliers,
  type SupplierRow,
} from "./tables";

export interface NewList {
  id: string;
  supplier: SupplierRow;
  items: PriceListItem[];
}

type ChangeCounts = Pick<ImportReport, "addedCount" | "changedCount" | "removedCount">;

function requireCapacity(database: Database, { supplier, items }: NewList): void {
  const currentCount = sumBy(listSuppliers(database), ({ itemCount }) => itemCount);
  const newCount = currentCount - supplier.itemCount + items.length;
  if (newCount > MAX_CATALOGUE_ITEM_COUNT) {
    throw new PriceFileError(
      `That would make ${formatInteger(newCount)} items, and the catalogues hold ${formatInteger(MAX_CATALOGUE_ITEM_COUNT)} in all.`,
    );
  }
}

/**
 * Stores a list and its differences from the supplier's current one, both still invisible to phones.
 * Each shard is its own write, so the database is never locked for long.
 */
export function stageList(
  database: Database,
  list: NewList,
  reportProgress: (fraction: number) => void,
): ChangeCounts {
  requireCapacity(database, list);
  const { id, supplier, items } = list;
  const getLineIdentity = (line: string): string => getItemIdentity(decodeItem(line));
  const oldIdentities = new Set<string>();
  const savedIdentities: string[] = [];

  for (const [shardIndex, newShard] of createShards(supplier.id, items).entries()) {
    const oldShard = readShard(database, supplier.listId, shardIndex);
    const changes = diffShards(oldShard, newShard);
    saveShard(database, { listId: id, shardIndex, lines: newShard });
    saveChanges(database, { revisionId: id, shardIndex, lines: changes });

    splitLines(oldShard).forEach((line) => oldIdentities.add(getLineIdentity(line)));
    const savedLines = splitLines(changes).filter((line) => line !== getLineKey(line));
    savedIdentities.push(...savedLines.map(getLineIdentity));
    reportProgress((shardIndex + 1) / SHARD_COUNT);
  }

  const changedCount = savedIdentities.filter((identity) => oldIdentities.has(identity)).length;
  const addedCount = savedIdentities.length - changedCount;
  return { addedCount, changedCount, removedCount: oldIdentities.size + addedCount - items.length };
}

function deleteOneByOne(
  database: Database,
  table: typeof catalogueShards | typeof catalogueChanges,
  condition: SQL,
): void {
  const statement = database.delete(table).where(condition).limit(1).prepare();
  let deletedCount;
  do {
    deletedCount = statement.run().changes;
  } while (deletedCount > 0);
}

/**
 * Deletes replaced lists, expired changes and what an interrupted import left. Call it before
 * `stageList`, whose unpublished shards it would delete.
 */
export function deleteUnusedShards(database: Database): void {
  const listIds = database
    .select({ id: sql`coalesce(${catalogueSuppliers.listId}, '')` })
    .from(catalogueSuppliers);
  const revisionIds = database.select({ id: catalogueRevisions.id }).from(catalogueRevisions);
  deleteOneByOne(database, catalogueShards, notInArray(catalogueShards.listId, listIds));
  deleteOneByOne(database, catalogueChanges, notInArray(catalogueChanges.revisionId, revisionIds));
}
