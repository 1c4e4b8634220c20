import { formatLeaveHours, type LeaveStatus } from "@utebook/domain/leave";
import dayjs from "dayjs";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { OFFICE_SOURCE } from "../history/service";
import { RequestError, requireRow } from "../http/errors";
import { publishState } from "../sync/recordVersions";
import { adjustBalance, findBalance } from "./balances";
import { getLeaveOverlap } from "./overlaps";
import { findLeaveRequest, LEAVE_REQUEST_ENTITY_KEY, saveLeaveRequest } from "./requestStore";
import type { LeaveDecision } from "./schemas";
import type { LeaveRequestRow } from "./tables";

const STATUS_CONFLICT_MESSAGES: Record<LeaveStatus, string> = {
  sent: "This request hasn’t been approved, so there is nothing to cancel.",
  approved: "This request has already been approved.",
  declined: "This request has already been declined.",
  withdrawn: "The worker has withdrawn this request.",
  cancelled: "This leave has already been cancelled.",
};

function requireStatus(request: LeaveRequestRow, expectedStatus: LeaveStatus): void {
  if (request.status !== expectedStatus) {
    const message = STATUS_CONFLICT_MESSAGES[request.status];
    throw new RequestError(409, { code: "leaveStatusChanged", message });
  }
}

function requireCashOutBalance(database: Database, request: LeaveRequestRow): void {
  const balanceCentihours = findBalance(database, request)?.centihours ?? 0;
  if (request.kind === "cashOut" && request.centihours > balanceCentihours) {
    const message = `This cash-out is more than the balance, which is now ${formatLeaveHours(balanceCentihours)}.`;
    throw new RequestError(409, { code: "aboveBalance", message });
  }
}

function requireSharedDaysWithinLimit(database: Database, request: LeaveRequestRow): void {
  const { overLimitDay } = getLeaveOverlap(database, request);
  if (overLimitDay) {
    const dateText = dayjs(overLimitDay.date).format("ddd D MMM");
    const message = `With leave that you’ve already approved, this would pay ${formatLeaveHours(overLimitDay.centihours)} for ${dateText}.`;
    throw new RequestError(409, { code: "leaveOverlapping", message });
  }
}

/**
 * Approval reduces the balance and cancellation restores it. Repeating a decision has no effect.
 * A decision locks the request, so a withdrawal that arrives after it is answered with `locked`.
 */
export function decideLeaveRequest(
  context: OfficeContext,
  requestId: string,
  decision: LeaveDecision,
): LeaveRequestRow {
  const { database } = context;
  return runInTransaction(database, () => {
    const request = requireRow(findLeaveRequest(database, requestId), "leave request");
    if (request.status === decision.status) {
      return request;
    }
    requireStatus(request, decision.status === "cancelled" ? "approved" : "sent");
    if (decision.status === "approved") {
      requireCashOutBalance(database, request);
      requireSharedDaysWithinLimit(database, request);
      adjustBalance(context, request, -request.centihours);
    } else if (decision.status === "cancelled") {
      adjustBalance(context, request, request.centihours);
    }

    const decidedRequest = { ...request, ...decision, decidedAt: context.getCurrentTime() };
    saveLeaveRequest(context, decidedRequest, OFFICE_SOURCE);
    publishState(database, {
      entity: LEAVE_REQUEST_ENTITY_KEY,
      entityId: request.id,
      ownerWorkerId: request.workerId,
    });
    return decidedRequest;
  });
}
