import { randomUUID } from "node:crypto";

import { and, desc, eq, ne, or, sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { requireRow } from "../http/errors";
import { publishRevision } from "./entity";
import type { ColumnMapping, ImportReport, PriceList } from "./schemas";
import { setSupplierList } from "./store";
import {
  catalogueRevisions,
  catalogueSuppliers,
  type ImportRow,
  priceFileImports,
  type SupplierRow,
} from "./tables";

export interface SupplierImport extends ImportRow {
  supplier: SupplierRow;
}

const isImportSupplier = eq(priceFileImports.supplierId, catalogueSuppliers.id);

export function getImport(database: Database, importId: string): SupplierImport {
  const row = database
    .select({ priceImport: priceFileImports, supplier: catalogueSuppliers })
    .from(priceFileImports)
    .innerJoin(catalogueSuppliers, isImportSupplier)
    .where(eq(priceFileImports.id, importId))
    .get();
  const { priceImport, supplier } = requireRow(row, "price file");
  return { ...priceImport, supplier };
}

export function findQueuedImportId(database: Database): string | undefined {
  return database
    .select({ id: priceFileImports.id })
    .from(priceFileImports)
    .where(eq(priceFileImports.status, "queued"))
    .orderBy(priceFileImports.updatedAt)
    .get()?.id;
}

/** Returns the mapping of the supplier's last successful import. */
export function findSavedMapping(database: Database, supplierId: number): ColumnMapping | null {
  const row = database
    .select({ mapping: priceFileImports.mapping })
    .from(priceFileImports)
    .where(
      and(eq(priceFileImports.supplierId, supplierId), eq(priceFileImports.status, "imported")),
    )
    .orderBy(desc(priceFileImports.updatedAt), desc(sql`rowid`))
    .get();
  return row?.mapping ?? null;
}

export function listPriceLists(database: Database): PriceList[] {
  const { id, fileName, status, updatedAt } = priceFileImports;
  const { name, itemCount, listId } = catalogueSuppliers;
  return database
    .select({ importId: id, supplierName: name, itemCount, fileName, status, updatedAt })
    .from(priceFileImports)
    .innerJoin(catalogueSuppliers, isImportSupplier)
    .where(or(eq(id, listId), ne(status, "imported")))
    .orderBy(sql`${name} collate nocase`)
    .all();
}

export function insertImport(
  { database, getCurrentTime }: OfficeContext,
  values: Pick<ImportRow, "id" | "supplierId" | "fileName">,
): void {
  database
    .insert(priceFileImports)
    .values({ ...values, status: "uploaded", updatedAt: getCurrentTime() })
    .run();
}

export function updateImport(
  { database, getCurrentTime }: OfficeContext,
  importId: string,
  changes: Partial<ImportRow>,
): void {
  database
    .update(priceFileImports)
    .set({ ...changes, updatedAt: getCurrentTime() })
    .where(eq(priceFileImports.id, importId))
    .run();
}

export function deleteImport(database: Database, importId: string): void {
  database.delete(priceFileImports).where(eq(priceFileImports.id, importId)).run();
}

/** Replaces the supplier's list with the staged one, in one short transaction. */
export function publishImport(
  context: OfficeContext,
  importId: string,
  report: ImportReport,
): void {
  const { database } = context;
  runInTransaction(database, () => {
    const { supplierId } = getImport(database, importId);
    setSupplierList(database, supplierId, { listId: importId, itemCount: report.itemCount });
    updateImport(context, importId, { status: "imported", report });
    publishRevision(database, importId);
  });
}

/** Removes a supplier's list. With the earlier revisions gone, every phone takes a snapshot. */
export function removeSupplierList(database: Database, supplierId: number): void {
  runInTransaction(database, () => {
    setSupplierList(database, supplierId, { listId: null, itemCount: 0 });
    database.delete(catalogueRevisions).run();
    publishRevision(database, randomUUID());
  });
}
