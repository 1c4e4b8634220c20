import { randomUUID } from "node:crypto";

import { resolvePickedTimes } from "@utebook/domain/pickedTimes";
import {
  areIntervalsOverlapping,
  findShiftViolation,
  SHIFT_VIOLATION_MESSAGES,
} from "@utebook/domain/shiftRules";
import dayjs from "dayjs";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { createFieldError, RequestError, requireRow } from "../http/errors";
import { getJob } from "../jobs/store";
import { publishEdit } from "../sync/recordVersions";
import { getWorker } from "../workers/service";
import type { ReviewedShift } from "./approval";
import type { ShiftCorrection } from "./schemas";
import {
  deleteShift,
  findShift,
  getShiftReference,
  listOverlappingShifts,
  saveShift,
} from "./shiftStore";
import type { ShiftRow } from "./tables";

function getEditableShift(database: Database, { id, receivedAt }: ReviewedShift): ShiftRow {
  const shift = requireRow(findShift(database, id), "shift");
  if (shift.invoiceId !== null) {
    const message = "This shift is on an invoice. Void the invoice to change it.";
    throw new RequestError(409, { code: "shiftInvoiced", message });
  }
  if (shift.receivedAt !== receivedAt) {
    const message =
      "This shift has changed since you opened it. Close this form and check it again.";
    throw new RequestError(409, { code: "shiftChanged", message });
  }
  return shift;
}

function validateTimes(shift: ShiftRow, now: string): void {
  if (shift.startAt > now) {
    throw createFieldError("startTime", "The start can’t be in the future.");
  }
  const violation = findShiftViolation(shift);
  if (violation) {
    const fieldName = violation === "breakOutsideShift" ? "breakMinutes" : "endTime";
    throw createFieldError(fieldName, SHIFT_VIOLATION_MESSAGES[violation]);
  }
}

/** An overlap that `previousShift` already had is allowed, so that it can be corrected in steps. */
function requireNoNewOverlap(database: Database, shift: ShiftRow, previousShift?: ShiftRow): void {
  const overlappingShift = listOverlappingShifts(database, shift).find(
    (other) => !previousShift || !areIntervalsOverlapping(previousShift, other),
  );
  if (overlappingShift) {
    const { customerName } = getJob(database, overlappingShift.jobId);
    const startText = dayjs(overlappingShift.startAt).format("ddd D MMM HH:mm");
    const message = `This overlaps their ${customerName} shift, which started ${startText}.`;
    throw new RequestError(409, { code: "shiftOverlapping", message });
  }
}

function saveOfficeShift(context: OfficeContext, shift: ShiftRow, reason: string): void {
  const { database } = context;
  if (getJob(database, shift.jobId).mergedIntoJobId !== null) {
    throw createFieldError("jobId", "That job was merged into another. Choose that one.");
  }
  validateTimes(shift, context.getCurrentTime());
  requireNoNewOverlap(database, shift, findShift(database, shift.id));
  runInTransaction(database, () => {
    saveShift(context, shift, { actor: "office", reason, isReasonShared: true });
    publishEdit(database, getShiftReference(shift));
  });
}

/** Returns the id of the new shift. */
export function addShift(
  context: OfficeContext,
  workerId: string,
  correction: ShiftCorrection,
): string {
  const { jobId, workDate, note, reason } = correction;
  const shift: ShiftRow = {
    ...resolvePickedTimes(correction),
    id: randomUUID(),
    workerId: getWorker(context.database, workerId).id,
    jobId,
    workDate,
    note,
    receivedAt: context.getCurrentTime(),
    approvedAt: null,
    approvedPayRateCents: null,
    invoiceId: null,
  };
  saveOfficeShift(context, shift, reason);
  return shift.id;
}

/** Also finishes a running shift. An approved shift stays approved, at the rate of its approval. */
export function correctShift(
  context: OfficeContext,
  reviewedShift: ReviewedShift,
  correction: ShiftCorrection,
): void {
  const { jobId, workDate, note, reason } = correction;
  const shift = getEditableShift(context.database, reviewedShift);
  const times = resolvePickedTimes(correction, shift);
  const receivedAt = context.getCurrentTime();
  saveOfficeShift(context, { ...shift, ...times, jobId, workDate, note, receivedAt }, reason);
}

export function voidShift(
  context: OfficeContext,
  reviewedShift: ReviewedShift,
  reason: string,
): void {
  const shift = getEditableShift(context.database, reviewedShift);
  runInTransaction(context.database, () => {
    deleteShift(context, shift, { actor: "office", reason });
    publishEdit(context.database, getShiftReference(shift));
  });
}
