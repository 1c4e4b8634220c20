import { addDays, DAYS_PER_WEEK, getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { and, countDistinct, eq, isNull, lte, sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { countRows } from "../database/pagination";
import { jobs } from "../jobs/tables";
import { workers } from "../workers/tables";
import type { RunningShift, UnapprovedWeek } from "./schemas";
import { isLongShift } from "./shiftFlags";
import { toShift } from "./shiftStore";
import { shifts } from "./tables";

// Matches the partial index `shifts_unapproved`.
const IS_UNAPPROVED = isNull(shifts.approvedAt);

/** Returns the weeks that have ended with unapproved shifts, oldest first. */
export function listUnapprovedWeeks({ database, getCurrentTime }: OfficeContext): UnapprovedWeek[] {
  const today = getLocalDate(new Date(getCurrentTime()));
  const weekStartDate = sql<LocalDate>`date(${shifts.workDate}, '-6 days', 'weekday ' || ${workers.weekStartsOn})`;
  return database
    .select({ weekStartDate, workerCount: countDistinct(shifts.workerId) })
    .from(shifts)
    .innerJoin(workers, eq(workers.id, shifts.workerId))
    .where(and(IS_UNAPPROVED, lte(weekStartDate, addDays(today, -DAYS_PER_WEEK))))
    .groupBy(weekStartDate)
    .orderBy(weekStartDate)
    .all();
}

export function countUnapprovedShifts(database: Database, toDate: LocalDate): number {
  return countRows(database, shifts, and(IS_UNAPPROVED, lte(shifts.workDate, toDate)));
}

export function listRunningShifts({ database, getCurrentTime }: OfficeContext): RunningShift[] {
  return database
    .select({
      shift: shifts,
      workerName: workers.displayName,
      jobNumber: jobs.number,
      customerName: jobs.customerName,
    })
    .from(shifts)
    .innerJoin(workers, eq(workers.id, shifts.workerId))
    .innerJoin(jobs, eq(jobs.id, shifts.jobId))
    .where(and(IS_UNAPPROVED, isNull(shifts.endAt)))
    .orderBy(shifts.startAt)
    .all()
    .map(({ shift, ...names }) => ({
      ...toShift(shift),
      ...names,
      isLong: isLongShift(shift, getCurrentTime()),
    }));
}
