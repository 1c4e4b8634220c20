import { type LeaveDay, splitLeaveByDay } from "@utebook/domain/leaveDays";
import { getLocalDate } from "@utebook/domain/localDate";
import { eq } from "drizzle-orm";

import type { Database } from "../database/database";
import { type LeaveRequestRow, leaveRequests } from "../leave/tables";
import { workers } from "../workers/tables";
import { listLinesWhere } from "./exportStore";
import { listLineDifferences } from "./lineDifferences";
import { type PayrollLine, payrollLines } from "./tables";

/** A cash-out has no period, so it is dated the day of the request. */
function listLeaveDays({ fromDate, toDate, centihours, requestedAt }: LeaveRequestRow): LeaveDay[] {
  return fromDate === null || toDate === null
    ? [{ date: getLocalDate(new Date(requestedAt)), centihours }]
    : splitLeaveByDay(fromDate, toDate, centihours);
}

function listPayableLines(request: LeaveRequestRow, workerName: string): PayrollLine[] {
  return listLeaveDays(request).map((day) => ({
    ...day,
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

/** Returns the approved leave, of any date, that payroll has not received. Cancelled leave is taken back. */
export function listUnexportedLeaveLines(database: Database): PayrollLine[] {
  const payableLines = database
    .select({ request: leaveRequests, workerName: workers.displayName })
    .from(leaveRequests)
    .innerJoin(workers, eq(workers.id, leaveRequests.workerId))
    .where(eq(leaveRequests.status, "approved"))
    .all()
    .flatMap(({ request, workerName }) => listPayableLines(request, workerName));
  const exportedLines = listLinesWhere(database, eq(payrollLines.sourceType, "leaveRequest"));
  return listLineDifferences(payableLines, exportedLines);
}
