import { sumBy } from "@utebook/domain/arithmetic";
import { compareStrings } from "@utebook/domain/collections";

import type { LeaveBalance, LocalLeaveRequest } from "../entities/leave";
import type { LeavePeriod } from "./leaveForms";

function isUndecided(request: LocalLeaveRequest): boolean {
  return request.status === "sent" && request.syncState !== "rejected";
}

/** True while the request waits for the office, for a sync or for the worker. */
export function isOpenRequest(request: LocalLeaveRequest): boolean {
  return request.status === "sent" || request.syncState !== "synced" || request.rejection !== null;
}

/** Orders open requests first, then the newest. */
export function sortRequests(requests: readonly LocalLeaveRequest[]): LocalLeaveRequest[] {
  return [...requests].sort(
    (left, right) =>
      Number(isOpenRequest(right)) - Number(isOpenRequest(left)) ||
      compareStrings(right.requestedAt, left.requestedAt),
  );
}

export interface BalanceProjection {
  balanceCentihours: number;
  /** Requested earlier and not yet deducted from the balance. */
  undecidedCentihours: number;
  remainingCentihours: number;
}

/** Returns what is left of `balance` if the undecided `requests` and `centihours` more are approved. */
export function projectBalance(
  balance: LeaveBalance,
  requests: readonly LocalLeaveRequest[],
  centihours: number,
): BalanceProjection {
  const undecidedCentihours = sumBy(
    requests.filter((request) => request.type === balance.type && isUndecided(request)),
    (request) => request.centihours,
  );
  return {
    balanceCentihours: balance.centihours,
    undecidedCentihours,
    remainingCentihours: balance.centihours - undecidedCentihours - centihours,
  };
}

export function findOverlappingRequest(
  requests: readonly LocalLeaveRequest[],
  period: LeavePeriod,
): LocalLeaveRequest | undefined {
  return requests
    .filter((request) => isUndecided(request) || request.status === "approved")
    .find(
      ({ fromDate, toDate }) =>
        fromDate && toDate && fromDate <= period.toDate && toDate >= period.fromDate,
    );
}
