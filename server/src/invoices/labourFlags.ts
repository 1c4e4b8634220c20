import type { OfficeContext } from "../context";
import type { ShiftFlag } from "../timesheets/schemas";
import { isLongShift } from "../timesheets/shiftFlags";
import { listOverlappingShifts } from "../timesheets/shiftStore";
import type { ShiftRow } from "../timesheets/tables";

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
  if (listOverlappingShifts(database, shift).length > 0) {
    flags.push("overlapping");
  }
  return flags;
}
