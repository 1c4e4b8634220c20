import { findShiftViolation, SHIFT_VIOLATION_MESSAGES } from "@utebook/domain/shiftRules";

import { WORKER_SOURCE } from "../history/service";
import { resolveJob } from "../jobs/service";
import { type EntityDefinition, RejectionError } from "../sync/entityDefinition";
import { type Shift, type ShiftPayload, shiftPayloadSchema, shiftSchema } from "./schemas";
import { findShiftRecord } from "./shiftRecord";
import { deleteShift, findShift, saveShift, SHIFT_ENTITY_KEY } from "./shiftStore";
import type { ShiftRow } from "./tables";

export const shiftEntity: EntityDefinition<Shift, ShiftPayload> = {
  ...SHIFT_ENTITY_KEY,
  recordSchema: shiftSchema,
  findRecord: ({ database }, shiftId) => findShiftRecord(database, shiftId),
  writer: {
    payloadSchema: shiftPayloadSchema,
    getLockMessage: (shift) =>
      shift.locked ? "The office locked this shift before your change arrived." : null,
    saveRecord(context, { entityId, workerId }, payload) {
      const violation = findShiftViolation(payload);
      if (violation) {
        throw new RejectionError(violation, SHIFT_VIOLATION_MESSAGES[violation]);
      }
      const shift: ShiftRow = {
        id: entityId,
        workerId,
        receivedAt: context.getCurrentTime(),
        approvedAt: null,
        approvedPayRateCents: null,
        invoiceId: null,
        ...payload,
        jobId: resolveJob(context, payload.jobId, workerId).id,
      };
      saveShift(context, shift, WORKER_SOURCE);
    },
    deleteRecord(context, { entityId }) {
      const shift = findShift(context.database, entityId);
      if (shift) {
        deleteShift(context, shift, WORKER_SOURCE);
      }
    },
  },
};
