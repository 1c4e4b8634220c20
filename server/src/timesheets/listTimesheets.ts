import { sumBy } from "@utebook/domain/arithmetic";
import { groupBy } from "@utebook/domain/collections";
import { getBreakMinutes } from "@utebook/domain/hours";
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekEndDate,
  getWeekStartDate,
  listWeekDates,
  type LocalDate,
} from "@utebook/domain/localDate";
import { getPayCents } from "@utebook/domain/money";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";

import type { OfficeContext } from "../context";
import { getJob } from "../jobs/store";
import { getLastSyncTimes } from "../phones/service";
import { listWorkers } from "../workers/service";
import type { WorkerRow } from "../workers/tables";
import { getOvertime } from "./overtime";
import type { Timesheet, TimesheetShift } from "./schemas";
import { getShiftFlags } from "./shiftFlags";
import { listDeletedShifts } from "./shiftHistory";
import { listWorkerShifts, toShift } from "./shiftStore";
import type { ShiftRow } from "./tables";

/** Multiplies the hours at each rate once. An approved shift keeps the rate of its approval. */
function getBasePayCents(shifts: ShiftRow[], worker: WorkerRow, now: string): number {
  const shiftsByRate = groupBy(
    shifts,
    (shift) => shift.approvedPayRateCents ?? worker.payRateCents,
  );
  return sumBy([...shiftsByRate], ([rateCents, shiftsAtRate]) =>
    getPayCents(sumShiftCentihours(shiftsAtRate, now), rateCents),
  );
}

function getTimesheet(
  { database, getCurrentTime }: OfficeContext,
  worker: WorkerRow,
  date: LocalDate,
): Omit<Timesheet, "lastSyncAt" | "deletedShifts"> {
  const now = getCurrentTime();
  const weekStartDate = getWeekStartDate(date, worker.weekStartsOn);
  const weekEndDate = getWeekEndDate(weekStartDate);
  const nearbyShifts = listWorkerShifts(database, {
    workerId: worker.id,
    fromDate: addDays(weekStartDate, -1),
    toDate: addDays(weekEndDate, 1),
  });
  const weekShifts = nearbyShifts.filter(
    ({ workDate }) => workDate >= weekStartDate && workDate <= weekEndDate,
  );
  const isWeekApproved = weekShifts.some((shift) => shift.approvedAt !== null);

  function toTimesheetShift(shift: ShiftRow): TimesheetShift {
    const job = getJob(database, shift.jobId);
    const centihours = sumShiftCentihours([shift], now);
    return {
      ...toShift(shift),
      receivedAt: shift.receivedAt,
      jobNumber: job.number,
      customerName: job.customerName,
      breakMinutes: getBreakMinutes(shift, now),
      centihours,
      isApproved: shift.approvedAt !== null,
      isInvoiced: shift.invoiceId !== null,
      overtime: getOvertime(database, shift.id, centihours),
      flags: getShiftFlags({ shift, job, nearbyShifts, isWeekApproved, now }),
    };
  }

  return {
    workerId: worker.id,
    workerName: worker.displayName,
    weekStartDate,
    centihours: sumShiftCentihours(weekShifts, now),
    payCents: getBasePayCents(weekShifts, worker, now),
    shifts: weekShifts.map(toTimesheetShift),
  };
}

/** Returns each worker's own week that contains `date`. Archived workers appear only with shifts. */
export function listTimesheets(context: OfficeContext, date: LocalDate): Timesheet[] {
  const lastSyncTimes = getLastSyncTimes(context.database);
  const nearbyDeletedShifts = listDeletedShifts(
    context.database,
    addDays(date, -DAYS_PER_WEEK),
    addDays(date, DAYS_PER_WEEK),
  );
  return listWorkers(context.database).flatMap((worker) => {
    const timesheet = getTimesheet(context, worker, date);
    const weekDates = listWeekDates(timesheet.weekStartDate);
    const deletedShifts = nearbyDeletedShifts.filter(
      ({ workerId, workDate }) => workerId === worker.id && weekDates.includes(workDate),
    );
    if (worker.isArchived && timesheet.shifts.length === 0 && deletedShifts.length === 0) {
      return [];
    }
    return { ...timesheet, deletedShifts, lastSyncAt: lastSyncTimes.get(worker.id) ?? null };
  });
}
