import { addDays } from "@utebook/domain/localDate";
import { areIntervalsOverlapping } from "@utebook/domain/shiftRules";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import type { ShiftFlag } from "../timesheets/schemas";
import { isLongShift } from "../timesheets/shiftFlags";
import { listWorkerShifts } from "../timesheets/shiftStore";
import type { ShiftRow } from "../timesheets/tables";

function hasOverlapOnAnyJob(database: Database, shift: ShiftRow): boolean {
  return listWorkerShifts(database, {
    workerId: shift.workerId,
    fromDate: addDays(shift.workDate, -1),
    toDate: addDays(shift.workDate, 1),
  }).some((other) => other.id !== shift.id && areIntervalsOverlapping(shift, other));
}

/**
 * Returns the warnings to review before a shift is invoiced. Approval clears `long` but not
 * `overlapping`, because the same hours could still be charged twice.
 */
export function listLabourFlags(
  { database, getCurrentTime }: OfficeContext,
  shift: ShiftRow,
): ShiftFlag[] {
  const flags: ShiftFlag[] = [];
  if (shift.approvedAt === null && isLongShift(shift, getCurrentTime())) {
    flags.push("long");
  }
  if (hasOverlapOnAnyJob(database, shift)) {
    flags.push("overlapping");
  }
  return flags;
}
