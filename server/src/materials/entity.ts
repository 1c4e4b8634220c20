import { toThousandths } from "@utebook/domain/quantity";

import { resolveJob } from "../jobs/service";
import type { EntityDefinition } from "../sync/entityDefinition";
import {
  type MaterialLine,
  type MaterialLinePayload,
  materialLinePayloadSchema,
  materialLineSchema,
} from "./schemas";
import {
  deleteMaterialLine,
  findMaterialLine,
  MATERIAL_LINE_ENTITY_KEY,
  toMaterialLine,
  upsertMaterialLine,
} from "./store";

export const materialLineEntity: EntityDefinition<MaterialLine, MaterialLinePayload> = {
  ...MATERIAL_LINE_ENTITY_KEY,
  recordSchema: materialLineSchema,
  findRecord({ database }, lineId) {
    const row = findMaterialLine(database, lineId);
    return row && toMaterialLine(database, row);
  },
  writer: {
    payloadSchema: materialLinePayloadSchema,
    getLockMessage: (line) =>
      line.status === "invoiced"
        ? "The office invoiced this line before your change arrived."
        : null,
    saveRecord(context, { entityId, workerId }, payload) {
      const savedLine = findMaterialLine(context.database, entityId);
      // The payload may predate the owner's pricing, so it must not replace the product or price.
      const product = savedLine?.isPricedByOffice
        ? savedLine
        : { ...payload, isPricedByOffice: false };
      upsertMaterialLine(context.database, {
        ...product,
        id: entityId,
        jobId: resolveJob(context, payload.jobId, workerId).id,
        photoId: payload.photoId,
        qtyThousandths: toThousandths(payload.qty),
        addedByWorkerId: workerId,
        invoiceId: null,
      });
    },
    deleteRecord: ({ database }, { entityId }) => deleteMaterialLine(database, entityId),
  },
};
