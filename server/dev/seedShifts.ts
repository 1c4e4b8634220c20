import { randomUUID } from "node:crypto";

import { getShiftCentihours } from "@utebook/domain/hours";
import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekStartDate,
  MONDAY,
} from "@utebook/domain/localDate";
import { SAMPLE_WORKERS } from "@utebook/domain/sampleBusiness";
import { createSampleShifts, type SampleShift } from "@utebook/domain/sampleShifts";

import type { OfficeContext } from "../src/context";
import { runInTransaction } from "../src/database/database";
import { WORKER_SOURCE } from "../src/history/service";
import { createExport } from "../src/payroll/service";
import { publishEdit } from "../src/sync/recordVersions";
import { approveShifts } from "../src/timesheets/approval";
import { markOvertime } from "../src/timesheets/overtime";
import { isLongShift } from "../src/timesheets/shiftFlags";
import { getShiftReference, saveShift } from "../src/timesheets/shiftStore";
import type { ShiftRow } from "../src/timesheets/tables";
import { listWorkers } from "../src/workers/service";
import { getJobId } from "./seededIds";

function seedShift(
  context: OfficeContext,
  values: Omit<SampleShift, "jobNumber"> & Pick<ShiftRow, "workerId" | "jobId">,
): ShiftRow {
  const shift: ShiftRow = {
    ...values,
    id: randomUUID(),
    receivedAt: values.endAt,
    approvedAt: null,
    approvedPayRateCents: null,
    invoiceId: null,
  };
  saveShift(context, shift, WORKER_SOURCE);
  publishEdit(context.database, getShiftReference(shift));
  return shift;
}

/** Marks a long shift's hours after eight: two at time and a half, and the rest at double time. */
function seedOvertime(context: OfficeContext, shifts: ShiftRow[]): void {
  const now = context.getCurrentTime();
  const entries = shifts
    .filter((shift) => isLongShift(shift, now))
    .map((shift) => ({
      id: shift.id,
      timeAndAHalfCentihours: 200,
      doubleTimeCentihours: getShiftCentihours(shift, now) - 1000,
    }));
  markOvertime(context, entries);
}

/** Gives every worker the sample shifts. The last two weeks are unapproved; the last three, unexported. */
export function seedShifts(context: OfficeContext): void {
  const now = new Date(context.getCurrentTime());
  const previousMonday = addDays(getWeekStartDate(getLocalDate(now), MONDAY), -DAYS_PER_WEEK);
  runInTransaction(context.database, () => {
    const shifts = listWorkers(context.database).flatMap(({ id, displayName }) => {
      const workerIndex = SAMPLE_WORKERS.findIndex((worker) => worker.displayName === displayName);
      return createSampleShifts(now, workerIndex).map(({ jobNumber, ...times }) =>
        seedShift(context, {
          ...times,
          workerId: id,
          jobId: getJobId(context, jobNumber),
        }),
      );
    });
    const pastShifts = shifts.filter((shift) => shift.workDate < previousMonday);
    seedOvertime(context, pastShifts);
    approveShifts(context, pastShifts);
    createExport(context, addDays(previousMonday, -DAYS_PER_WEEK - 1));
  });
}
