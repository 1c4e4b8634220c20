import { findBill, getSignedCents } from "../bills/store";
import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { requireLowerCaseId } from "../files/requireLowerCaseId";
import { resolveJob } from "../jobs/service";
import type { EntityDefinition } from "../sync/entityDefinition";
import { type Capture, type CapturePayload, capturePayloadSchema, captureSchema } from "./schemas";
import {
  CAPTURE_ENTITY_KEY,
  deleteCapture,
  enqueueCapture,
  findCapture,
  updateCapture,
} from "./store";
import { type CaptureRow, captures } from "./tables";

export function toCapture(database: Database, row: CaptureRow): Capture {
  const bill = findBill(database, row.id);
  if (!bill) {
    return { ...row, bill: null };
  }
  const applySign = (cents: number | null): number | null => cents && getSignedCents(bill, cents);
  return {
    ...row,
    bill: { ...bill, gstCents: applySign(bill.gstCents), totalCents: applySign(bill.totalCents) },
  };
}

/** Applies only what the worker changed, because the rest of `payload` can predate office state. */
function applyEdit(context: OfficeContext, capture: CaptureRow, payload: CapturePayload): void {
  const { isPaidByWorker, jobChangeCount, retryCount } = payload;
  const jobId = jobChangeCount > capture.jobChangeCount ? payload.jobId : capture.jobId;
  updateCapture(context.database, capture.id, {
    jobId,
    isPaidByWorker,
    jobChangeCount,
    retryCount,
  });
  if (capture.status === "failed" && retryCount > capture.retryCount) {
    enqueueCapture(context, capture.id);
  }
}

export const captureEntity: EntityDefinition<Capture, CapturePayload> = {
  ...CAPTURE_ENTITY_KEY,
  recordSchema: captureSchema,
  findRecord({ database }, captureId) {
    const row = findCapture(database, captureId);
    return row && toCapture(database, row);
  },
  writer: {
    payloadSchema: capturePayloadSchema,
    getLockMessage: ({ bill }) =>
      bill && bill.status !== "draft" ? `The office has already ${bill.status} this docket.` : null,
    saveRecord(context, { entityId, workerId }, payload) {
      requireLowerCaseId(entityId);
      const jobId = payload.jobId && resolveJob(context, payload.jobId, workerId).id;
      const capture = findCapture(context.database, entityId);
      if (capture) {
        applyEdit(context, capture, { ...payload, jobId });
      } else {
        context.database
          .insert(captures)
          .values({ ...payload, id: entityId, workerId, jobId, status: "queued", pageCount: 0 })
          .run();
      }
    },
    deleteRecord(context, { entityId }) {
      const capture = findCapture(context.database, entityId);
      if (capture) {
        deleteCapture(context, capture);
      }
    },
  },
};
