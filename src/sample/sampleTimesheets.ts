import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekStartDate,
  type LocalDate,
  MONDAY,
} from "@utebook/domain/localDate";
import { createSampleShifts } from "@utebook/domain/sampleShifts";
import { areIntervalsOverlapping, isShiftOverdue } from "@utebook/domain/shiftRules";

import type { RecordChange } from "../api/types";
import { shiftEntity } from "../entities/shift";
import {
  createSampleChange,
  getSampleJobId,
  SAMPLE_WORKER_ID,
  type SamplePull,
} from "./sampleSource";

function getMonday(instant: Date, weekOffset: number): LocalDate {
  return addDays(getWeekStartDate(getLocalDate(instant), MONDAY), weekOffset * DAYS_PER_WEEK);
}

/** Adds shifts once for each week, so that the current week has some whenever the app is opened. */
export function pullSampleShifts({ now, previousPullAt, records }: SamplePull): RecordChange[] {
  const firstNewDate = previousPullAt ? getMonday(previousPullAt, 1) : "";
  // An overdue shift has no known end, so it would overlap every later one.
  const storedShifts = records
    .listRecords(shiftEntity)
    .filter((shift) => !isShiftOverdue(shift, now.toISOString()));
  return createSampleShifts(now)
    .filter((shift) => shift.workDate >= firstNewDate)
    .filter((shift) => !storedShifts.some((stored) => areIntervalsOverlapping(shift, stored)))
    .map(({ jobNumber, ...shift }) =>
      createSampleChange(shiftEntity, {
        ...shift,
        id: `sample-shift-${Date.parse(shift.startAt)}`,
        workerId: SAMPLE_WORKER_ID,
        jobId: getSampleJobId(jobNumber),
        state: "completed",
        locked: shift.workDate < getMonday(now, 0),
      }),
    );
}
