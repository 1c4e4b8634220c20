import { z } from "zod";

import type { ApiSchemas } from "../api/types";
import type { EntityDefinition, LocalRecord } from "../sync/entityDefinition";

export type CatalogueRecord = ApiSchemas["CatalogueRecord"];
export type MaterialLine = ApiSchemas["MaterialLine"];
export type LocalMaterialLine = LocalRecord<MaterialLine>;

/** The catalogue's current revision and its suppliers. The items are in `CatalogueStore`. */
export const catalogueEntity: EntityDefinition<CatalogueRecord> = {
  name: "catalogue",
  schema: z.object({
    id: z.string(),
    revision: z.string().nullable(),
    suppliers: z.array(z.object({ id: z.number(), name: z.string(), itemCount: z.number() })),
  }),
};

export const materialLineEntity: EntityDefinition<MaterialLine> = {
  name: "materialLine",
  schema: z.object({
    id: z.string(),
    jobId: z.string(),
    barcode: z.string().nullable(),
    photoId: z.string().nullable(),
    description: z.string(),
    qty: z.number(),
    unit: z.string(),
    unitPriceCents: z.number().nullable(),
    unitsPerPrice: z.number(),
    supplierName: z.string(),
    sku: z.string(),
    addedAt: z.string(),
    isPricedByOffice: z.boolean(),
    addedByWorkerId: z.string().nullable(),
    addedByName: z.string(),
    status: z.enum(["draft", "invoiced"]),
  }),
};

export const MATERIAL_ENTITIES: EntityDefinition[] = [catalogueEntity, materialLineEntity];
