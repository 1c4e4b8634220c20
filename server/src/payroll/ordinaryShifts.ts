// Nearly every exported line is a new ordinary shift: one that is approved, is dated after the last
// export, has no overtime and has no earlier line. Years of them can accumulate, so SQLite totals
// and copies them without loading them. `shiftLines.ts` handles all other shifts.
import type { LocalDate } from "@utebook/domain/localDate";
import { and, eq, gt, isNotNull, lte, type SQL, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { jobs } from "../jobs/tables";
import { shiftOvertime, shifts } from "../timesheets/tables";
import { workers } from "../workers/tables";
import { payrollLines } from "./tables";
import type { Subtotal } from "./workerTotals";

export interface ExportPeriod {
  /** Exclusive. It is the last export's `toDate`, or empty before the first export. */
  afterDate: LocalDate;
  toDate: LocalDate;
}

export const HAS_OVERTIME = sql`exists (
  select 1 from ${shiftOvertime} where ${shiftOvertime.shiftId} = ${shifts.id})`;
const IS_EXPORTED = sql`exists (
  select 1 from ${payrollLines}
  where ${payrollLines.sourceType} = 'shift' and ${payrollLines.sourceId} = ${shifts.id})`;

/** The hours of a completed shift. `registerSqlFunctions` defines the function. */
const CENTIHOURS = sql`shift_centihours(${shifts.startAt}, ${shifts.endAt}, ${shifts.breaks})`;

/** The redundant condition on `workerId` lets SQLite use the index `shifts_worker_date`. */
export function matchShiftsAfter(date: LocalDate): SQL {
  return sql`(${shifts.workerId} in (select id from ${workers}) and ${gt(shifts.workDate, date)})`;
}

export function matchOrdinaryShifts(afterDate: LocalDate): SQL {
  return sql`(${matchShiftsAfter(afterDate)} and ${isNotNull(shifts.approvedAt)}
    and not ${HAS_OVERTIME} and not ${IS_EXPORTED})`;
}

function matchPeriod({ afterDate, toDate }: ExportPeriod): SQL | undefined {
  return and(matchOrdinaryShifts(afterDate), lte(shifts.workDate, toDate));
}

export function listOrdinarySubtotals(database: Database, period: ExportPeriod): Subtotal[] {
  return database
    .select({
      workerId: shifts.workerId,
      category: sql<"ordinary">`'ordinary'`,
      fromDate: sql<LocalDate>`min(${shifts.workDate})`,
      toDate: sql<LocalDate>`max(${shifts.workDate})`,
      centihours: sql<number>`sum(${CENTIHOURS})`,
    })
    .from(shifts)
    .where(matchPeriod(period))
    .groupBy(shifts.workerId)
    .all()
    .filter((total) => total.centihours > 0);
}

export function insertOrdinaryLines(
  database: Database,
  exportNumber: number,
  period: ExportPeriod,
): void {
  const lines = database
    .select({
      id: sql`null`.as("id"),
      exportNumber: sql`${exportNumber}`.as("export_number"),
      sourceType: sql`'shift'`.as("source_type"),
      sourceId: shifts.id,
      workerId: shifts.workerId,
      workerName: workers.displayName,
      date: shifts.workDate,
      category: sql`'ordinary'`.as("category"),
      centihours: CENTIHOURS.as("centihours"),
      isCorrection: sql`false`.as("is_correction"),
      payRateCents: shifts.approvedPayRateCents,
      jobNumber: jobs.number,
      customerName: jobs.customerName,
    })
    .from(shifts)
    .innerJoin(workers, eq(workers.id, shifts.workerId))
    .innerJoin(jobs, eq(jobs.id, shifts.jobId))
    .where(matchPeriod(period))
    .orderBy(shifts.workerId, shifts.workDate, shifts.startAt);
  database.insert(payrollLines).select(lines).run();
  // A shift of under a minute has no line. Filtering in the query would compute every shift twice.
  database
    .delete(payrollLines)
    .where(and(eq(payrollLines.exportNumber, exportNumber), eq(payrollLines.centihours, 0)))
    .run();
}
