import type { OfficeContext } from "../context";
import { runInTransaction } from "../database/database";
import { RequestError, requireRow } from "../http/errors";
import { getWorker } from "../workers/service";
import { findShift, saveShiftState } from "./shiftStore";

/** A shift as the owner reviewed it. `receivedAt` detects an edit that arrived since. */
export interface ReviewedShift {
  id: string;
  receivedAt: string;
}

/** Approves and locks every given shift, or none of them. */
export function approveShifts(context: OfficeContext, reviewedShifts: ReviewedShift[]): void {
  const { database } = context;
  runInTransaction(database, () => {
    for (const { id, receivedAt } of reviewedShifts) {
      const shift = findShift(database, id);
      if (shift?.receivedAt !== receivedAt) {
        const message = "A shift has just changed on the phone. Check the week and approve again.";
        throw new RequestError(409, { code: "shiftChanged", message });
      }
      if (shift.endAt === null) {
        const message = "A shift that is still running can’t be approved.";
        throw new RequestError(409, { code: "shiftRunning", message });
      }
      if (shift.approvedAt === null) {
        const approvedPayRateCents = getWorker(database, shift.workerId).payRateCents;
        const approvedAt = context.getCurrentTime();
        saveShiftState(context, { ...shift, approvedAt, approvedPayRateCents }, "approved");
      }
    }
  });
}

/** Withdraws approval. A shift that is on an invoice stays locked by that invoice. */
export function unlockShifts(context: OfficeContext, shiftIds: string[]): void {
  runInTransaction(context.database, () => {
    for (const shiftId of shiftIds) {
      const shift = requireRow(findShift(context.database, shiftId), "shift");
      if (shift.approvedAt !== null) {
        const unlockedShift = { ...shift, approvedAt: null, approvedPayRateCents: null };
        saveShiftState(context, unlockedShift, "unlocked");
      }
    }
  });
}
