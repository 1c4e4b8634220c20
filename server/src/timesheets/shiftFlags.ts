import { getIntervalMinutes } from "@utebook/domain/hours";
import { areIntervalsOverlapping } from "@utebook/domain/shiftRules";

import type { JobRow } from "../jobs/tables";
import type { ShiftFlag } from "./schemas";
import type { ShiftRow } from "./tables";

interface ShiftFlagInput {
  shift: ShiftRow;
  job: JobRow;
  /** The worker's shifts from the day before the week to the day after it. */
  nearbyShifts: ShiftRow[];
  /** True when any shift of the week is approved. */
  isWeekApproved: boolean;
  now: string;
}

const LONG_SHIFT_MINUTES = 12 * 60;

export function isLongShift(shift: ShiftRow, now: string): boolean {
  return getIntervalMinutes(shift, now) > LONG_SHIFT_MINUTES;
}

/** Returns the warnings to review before approval. An approved shift has no flags. */
export function getShiftFlags(input: ShiftFlagInput): ShiftFlag[] {
  const { shift, job, nearbyShifts, isWeekApproved, now } = input;
  if (shift.approvedAt !== null) {
    return [];
  }
  const flags: ShiftFlag[] = [];
  if (isLongShift(shift, now)) {
    flags.push("long");
  }
  if (
    nearbyShifts.some((other) => other.id !== shift.id && areIntervalsOverlapping(shift, other))
  ) {
    flags.push("overlapping");
  }
  if (isWeekApproved && shift.endAt !== null) {
    flags.push("late");
  }
  if (job.closedAt !== null && job.closedAt < shift.receivedAt) {
    flags.push("closedJob");
  }
  return flags;
}
