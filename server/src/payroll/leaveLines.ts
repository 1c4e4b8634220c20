import { type LeaveDay, splitLeaveByDay } from "@utebook/domain/leaveDays";
import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { and, eq, gt, isNull, or, type SQL, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { LEAVE_REQUEST_ENTITY_KEY, listUndecidedRequests } from "../leave/requestStore";
import { type LeaveRequestRow, leaveRequests } from "../leave/tables";
import { getWorker } from "../workers/service";
import { listSourceLines, selectChangedIds } from "./exportStore";
import { listLineDifferences } from "./lineDifferences";
import type { PayrollExportRow, PayrollLine } from "./tables";

/** A cash-out has no period, so it is dated the day of the request. */
function listLeaveDays({ fromDate, toDate, centihours, requestedAt }: LeaveRequestRow): LeaveDay[] {
  return fromDate === null || toDate === null
    ? [{ date: getLocalDate(new Date(requestedAt)), centihours }]
    : splitLeaveByDay(fromDate, toDate, centihours);
}

/** Counts the undecided requests that would add hours to an export up to `toDate` if approved. */
export function countUndecidedLeave(database: Database, toDate: LocalDate): number {
  return listUndecidedRequests(database).filter((request) =>
    listLeaveDays(request).some(({ date }) => date <= toDate),
  ).length;
}

function listPayableLines(database: Database, request: LeaveRequestRow): PayrollLine[] {
  const workerName = getWorker(database, request.workerId).displayName;
  return listLeaveDays(request).map(({ date, centihours }) => ({
    date,
    centihours,
    sourceType: "leaveRequest",
    sourceId: request.id,
    workerId: request.workerId,
    workerName,
    category: request.kind === "cashOut" ? `${request.type}CashOut` : `${request.type}Leave`,
    isCorrection: false,
    payRateCents: null,
    jobNumber: "",
    customerName: "",
  }));
}

/** The last export covered every request that ended by its `toDate` and has not changed since. */
function matchCandidates(lastExport: PayrollExportRow): SQL | undefined {
  return or(
    isNull(leaveRequests.toDate),
    gt(leaveRequests.toDate, lastExport.toDate),
    sql`${leaveRequests.id} in (${selectChangedIds(LEAVE_REQUEST_ENTITY_KEY, lastExport)})`,
  );
}

/** Returns the approved leave, of any date, that payroll has not received. Cancelled leave is reversed. */
export function listUnexportedLeaveLines(
  database: Database,
  lastExport?: PayrollExportRow,
): PayrollLine[] {
  const isCandidate = lastExport && matchCandidates(lastExport);
  const payableLines = database
    .select()
    .from(leaveRequests)
    .where(and(isCandidate, eq(leaveRequests.status, "approved")))
    .all()
    .flatMap((request) => listPayableLines(database, request));
  const candidateIds = database
    .select({ id: leaveRequests.id })
    .from(leaveRequests)
    .where(isCandidate);
  return listLineDifferences(payableLines, listSourceLines(database, "leaveRequest", candidateIds));
}
