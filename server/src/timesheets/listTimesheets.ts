import { sumBy } from "@utebook/domain/arithmetic";
import { groupBy } from "@utebook/domain/collections";
import { getBreakMinutes } from "@utebook/domain/hours";
import {
  addDays,
  getWeekEndDate,
  getWeekStartDate,
  type LocalDate,
} from "@utebook/domain/localDate";
import { getPayCents } from "@utebook/domain/money";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";

import type { OfficeContext } from "../context";
import { getJob } from "../jobs/store";
import { getLastSyncTimes } from "../phones/service";
import { listWorkers } from "../workers/service";
import type { WorkerRow } from "../workers/tables";
import type { Timesheet, TimesheetShift } from "./schemas";
import { getShiftFlags } from "./shiftFlags";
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
): Omit<Timesheet, "lastSyncAt"> {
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
    return {
      ...toShift(shift),
      receivedAt: shift.receivedAt,
      jobNumber: job.number,
      customerName: job.customerName,
      breakMinutes: getBreakMinutes(shift, now),
      centihours: sumShiftCentihours([shift], now),
      isApproved: shift.approvedAt !== null,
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
  return listWorkers(context.database).flatMap((worker) => {
    const timesheet = getTimesheet(context, worker, date);
    if (worker.isArchived && timesheet.shifts.length === 0) {
      return [];
    }
    return { ...timesheet, lastSyncAt: lastSyncTimes.get(worker.id) ?? null };
  });
}
