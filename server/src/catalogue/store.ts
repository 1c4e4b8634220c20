import { and, eq, isNotNull, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineStatement, defineUpsert } from "../database/statements";
import {
  catalogueChanges,
  catalogueRevisions,
  catalogueShards,
  catalogueSuppliers,
  type SupplierRow,
} from "./tables";

const getShardStatement = defineStatement((database) =>
  database
    .select({ lines: catalogueShards.lines })
    .from(catalogueShards)
    .where(
      and(
        eq(catalogueShards.listId, sql.placeholder("listId")),
        eq(catalogueShards.shardIndex, sql.placeholder("shardIndex")),
      ),
    )
    .prepare(),
);

const getChangesStatement = defineStatement((database) =>
  database
    .select({ lines: catalogueChanges.lines })
    .from(catalogueChanges)
    .where(
      and(
        eq(catalogueChanges.revisionId, sql.placeholder("revisionId")),
        eq(catalogueChanges.shardIndex, sql.placeholder("shardIndex")),
      ),
    )
    .prepare(),
);

export function readShard(database: Database, listId: string | null, shardIndex: number): string {
  return getShardStatement(database).get({ listId, shardIndex })?.lines ?? "";
}

export function readChanges(database: Database, revisionId: string, shardIndex: number): string {
  return getChangesStatement(database).get({ revisionId, shardIndex })?.lines ?? "";
}

export const saveShard = defineUpsert(catalogueShards, [
  catalogueShards.listId,
  catalogueShards.shardIndex,
]);

export const saveChanges = defineUpsert(catalogueChanges, [
  catalogueChanges.revisionId,
  catalogueChanges.shardIndex,
]);

/** Returns the ids of the retained revisions, oldest first. */
export function listRevisionIds(database: Database): string[] {
  const revisions = database.select().from(catalogueRevisions).orderBy(catalogueRevisions.sequence);
  return revisions.all().map((revision) => revision.id);
}

/** Returns the suppliers that have a list. */
export function listSuppliers(database: Database): SupplierRow[] {
  return database
    .select()
    .from(catalogueSuppliers)
    .where(isNotNull(catalogueSuppliers.listId))
    .orderBy(catalogueSuppliers.id)
    .all();
}

/** Finds the supplier named `name` in any letter case, or adds one that has no list. */
export function findOrCreateSupplier(database: Database, name: string): SupplierRow {
  const supplier = database
    .select()
    .from(catalogueSuppliers)
    .where(sql`${catalogueSuppliers.name} = ${name} collate nocase`)
    .get();
  return (
    supplier ?? database.insert(catalogueSuppliers).values({ name, itemCount: 0 }).returning().get()
  );
}

export function setSupplierList(
  database: Database,
  supplierId: number,
  list: Pick<SupplierRow, "listId" | "itemCount">,
): void {
  database.update(catalogueSuppliers).set(list).where(eq(catalogueSuppliers.id, supplierId)).run();
}
