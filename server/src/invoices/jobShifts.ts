import { desc, eq } from "drizzle-orm";

import type { Database } from "../database/database";
import { countRows } from "../database/pagination";
import type { JobRow } from "../jobs/tables";
import { listJobShifts } from "../timesheets/shiftStore";
import { type ShiftRow, shifts } from "../timesheets/tables";

// Travel and Workshop never close, and gain shifts from every worker for years.
const MAX_NON_BILLABLE_SHIFT_COUNT = 100;

/** Returns the shifts that a job's page lists, in start order: all of them if it is billable. */
export function listDisplayedShifts(
  database: Database,
  job: JobRow,
): { rows: ShiftRow[]; earlierShiftCount: number } {
  if (job.isBillable) {
    return { rows: listJobShifts(database, job.id), earlierShiftCount: 0 };
  }
  const isJobShift = eq(shifts.jobId, job.id);
  const rows = database
    .select()
    .from(shifts)
    .where(isJobShift)
    .orderBy(desc(shifts.startAt))
    .limit(MAX_NON_BILLABLE_SHIFT_COUNT)
    .all()
    .toReversed();
  return { rows, earlierShiftCount: countRows(database, shifts, isJobShift) - rows.length };
}
