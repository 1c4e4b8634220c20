import { fromThousandths } from "@utebook/domain/quantity";
import { eq, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineFind, defineStatement, defineUpsert } from "../database/statements";
import type { EntityKey } from "../sync/entityDefinition";
import { publishState, type RecordReference } from "../sync/recordVersions";
import { getWorker } from "../workers/service";
import type { MaterialLine } from "./schemas";
import { type MaterialLineRow, materialLines } from "./tables";

export const MATERIAL_LINE_ENTITY_KEY: EntityKey = { name: "materialLine", isShared: true };

/** Adds or replaces a line. The caller publishes the change. */
export const upsertMaterialLine = defineUpsert(materialLines, [materialLines.id]);

export const findMaterialLine = defineFind(materialLines, [materialLines.id]);

const getJobLinesStatement = defineStatement((database) =>
  database
    .select()
    .from(materialLines)
    .where(eq(materialLines.jobId, sql.placeholder("jobId")))
    .orderBy(materialLines.addedAt, materialLines.id)
    .prepare(),
);

export function toMaterialLine(database: Database, row: MaterialLineRow): MaterialLine {
  return {
    ...row,
    qty: fromThousandths(row.qtyThousandths),
    addedByName:
      row.addedByWorkerId === null
        ? "Office"
        : getWorker(database, row.addedByWorkerId).displayName,
    status: row.invoiceId === null ? "draft" : "invoiced",
  };
}

export function getMaterialLineReference(line: MaterialLineRow): RecordReference {
  return {
    entity: MATERIAL_LINE_ENTITY_KEY,
    entityId: line.id,
    ownerWorkerId: line.addedByWorkerId,
  };
}

/** Returns a job's lines in the order in which they were added. */
export function listJobMaterialLines(database: Database, jobId: string): MaterialLineRow[] {
  return getJobLinesStatement(database).all({ jobId });
}

/** Deletes a line. The caller publishes the change. */
export function deleteMaterialLine(database: Database, lineId: string): void {
  database.delete(materialLines).where(eq(materialLines.id, lineId)).run();
}

/** Saves and publishes an office change that cannot conflict with a worker's quantity edit. */
export function saveMaterialLineState(database: Database, line: MaterialLineRow): void {
  upsertMaterialLine(database, line);
  publishState(database, getMaterialLineReference(line));
}
