import { sumBy } from "@utebook/domain/arithmetic";
import { type LeaveDay, splitLeaveByDay } from "@utebook/domain/leaveDays";
import { and, eq, gte, lte } from "drizzle-orm";

import type { Database } from "../database/database";
import { type LeaveRequestRow, leaveRequests } from "./tables";

// Workers' ordinary hours are not recorded, so two part days may add up to a long working day.
const MAX_SHARED_DAY_CENTIHOURS = 1_000;

interface LeaveOverlap {
  /** The worker's approved time off that has hours on a day of the request. */
  overlappingRequests: LeaveRequestRow[];
  /** The first shared day whose combined hours exceed a working day, with those hours. */
  overLimitDay: LeaveDay | null;
}

function listDaysOff({ fromDate, toDate, centihours }: LeaveRequestRow): LeaveDay[] {
  return fromDate === null || toDate === null ? [] : splitLeaveByDay(fromDate, toDate, centihours);
}

function listApprovedInPeriod(
  database: Database,
  { workerId, fromDate, toDate }: LeaveRequestRow,
): LeaveRequestRow[] {
  if (fromDate === null || toDate === null) {
    return [];
  }
  return database
    .select()
    .from(leaveRequests)
    .where(
      and(
        eq(leaveRequests.workerId, workerId),
        eq(leaveRequests.status, "approved"),
        gte(leaveRequests.toDate, fromDate),
        lte(leaveRequests.fromDate, toDate),
      ),
    )
    .orderBy(leaveRequests.fromDate)
    .all();
}

/** Compares an undecided request with the leave that is already approved for its worker. */
export function getLeaveOverlap(database: Database, request: LeaveRequestRow): LeaveOverlap {
  const requestedDays = listDaysOff(request);
  const requestedDates = new Set(requestedDays.map((day) => day.date));
  const listSharedDays = (other: LeaveRequestRow): LeaveDay[] =>
    listDaysOff(other).filter((day) => requestedDates.has(day.date));

  const overlappingRequests = listApprovedInPeriod(database, request).filter(
    (other) => listSharedDays(other).length > 0,
  );
  const approvedDays = overlappingRequests.flatMap(listSharedDays);
  const allDays = [...requestedDays, ...approvedDays];
  const combinedDays = approvedDays.map(({ date }) => ({
    date,
    centihours: sumBy(allDays, (day) => (day.date === date ? day.centihours : 0)),
  }));
  return {
    overlappingRequests,
    overLimitDay: combinedDays.find((day) => day.centihours > MAX_SHARED_DAY_CENTIHOURS) ?? null,
  };
}
