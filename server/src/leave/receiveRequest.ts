import {
  findCashOutError,
  findLeavePeriodError,
  findTimeOffHoursError,
} from "@utebook/domain/leaveRules";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { WORKER_SOURCE } from "../history/service";
import { RejectionError, type WriteTarget } from "../sync/entityDefinition";
import { findBalance } from "./balances";
import { findLeaveRequest, saveLeaveRequest } from "./requestStore";
import type { LeaveRequestPayload } from "./schemas";
import type { LeaveRequestRow } from "./tables";

function findDatesError({ kind, fromDate, toDate, centihours }: LeaveRequestRow): string | null {
  if (kind === "cashOut") {
    return fromDate === null && toDate === null ? null : "A cash-out has no dates.";
  }
  if (fromDate === null || toDate === null) {
    return "Choose the first and last days of your leave.";
  }
  return (
    findLeavePeriodError(fromDate, toDate) ?? findTimeOffHoursError(fromDate, toDate, centihours)
  );
}

function validateRequest(database: Database, request: LeaveRequestRow): void {
  const datesError = findDatesError(request);
  if (datesError !== null) {
    throw new RejectionError("invalid", datesError);
  }
  if (request.kind === "cashOut" && request.status === "sent") {
    const balanceCentihours = findBalance(database, request)?.centihours ?? 0;
    const cashOutError = findCashOutError(request.centihours, balanceCentihours);
    if (cashOutError !== null) {
      throw new RejectionError("aboveBalance", cashOutError);
    }
  }
}

/**
 * Stores a phone's request. Once stored it can only be withdrawn, so a decision always applies to
 * the dates and hours that the owner saw.
 */
export function receiveLeaveRequest(
  context: OfficeContext,
  { entityId, workerId }: WriteTarget,
  payload: LeaveRequestPayload,
): void {
  const newRequest = { ...payload, id: entityId, workerId, reply: "", decidedAt: null };
  const request: LeaveRequestRow = {
    ...(findLeaveRequest(context.database, entityId) ?? newRequest),
    status: payload.status === "withdrawn" ? "withdrawn" : "sent",
  };
  validateRequest(context.database, request);
  saveLeaveRequest(context, request, WORKER_SOURCE);
}
