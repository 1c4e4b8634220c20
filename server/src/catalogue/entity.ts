import { CATALOGUE_RECORD_ID } from "@utebook/domain/catalogueShards";
import { lte } from "drizzle-orm";

import type { Database } from "../database/database";
import type { EntityDefinition } from "../sync/entityDefinition";
import { publishState } from "../sync/recordVersions";
import { type CatalogueRecord, catalogueRecordSchema } from "./schemas";
import { listRevisionIds, listSuppliers } from "./store";
import { catalogueRevisions } from "./tables";

// A phone that is further behind than this downloads a snapshot.
const RETAINED_REVISION_COUNT = 30;

/** One small record that tells phones when to pull the catalogue, so that they never poll for it. */
export const catalogueEntity: EntityDefinition<CatalogueRecord> = {
  name: "catalogue",
  isShared: true,
  recordSchema: catalogueRecordSchema,
  findRecord: ({ database }) => ({
    id: CATALOGUE_RECORD_ID,
    revision: listRevisionIds(database).at(-1) ?? null,
    suppliers: listSuppliers(database),
  }),
};

/** Makes `revisionId` current. Call it in the transaction that changes a supplier's list. */
export function publishRevision(database: Database, revisionId: string): void {
  const revision = database.insert(catalogueRevisions).values({ id: revisionId }).returning().get();
  database
    .delete(catalogueRevisions)
    .where(lte(catalogueRevisions.sequence, revision.sequence - RETAINED_REVISION_COUNT))
    .run();
  publishState(database, {
    entity: catalogueEntity,
    entityId: CATALOGUE_RECORD_ID,
    ownerWorkerId: null,
  });
}
