import { MS_PER_MINUTE } from "@utebook/domain/hours";

import type { LocalShift } from "../entities/shift";
import { findOpenShift } from "../timesheets/openShift";

export type ClockEvent = "clockOn" | "clockOff";

/** True when this phone has just written `instant`. A pulled shift is never `pending`. */
function isRecentLocalWrite(shift: LocalShift, instant: string, now: string): boolean {
  const elapsedMs = Math.abs(Date.parse(now) - Date.parse(instant));
  return shift.syncState === "pending" && elapsedMs < MS_PER_MINUTE;
}

function isFirstOfDay(shift: LocalShift, previousShifts: readonly LocalShift[]): boolean {
  // A job switch after midnight starts the new day's first shift, but is not a clock-on.
  return previousShifts.every(
    (other) => other.workDate !== shift.workDate && other.endAt !== shift.startAt,
  );
}

/**
 * Classifies one change to the shifts as the day's first clock-on, a clock-off or neither. The
 * first of a job switch's two writes looks like a clock-off until the second arrives.
 */
export function detectClockEvent(
  previousShifts: readonly LocalShift[],
  shifts: readonly LocalShift[],
  now: string,
): ClockEvent | null {
  const openShift = findOpenShift(shifts);
  if (openShift) {
    const isClockOn =
      isRecentLocalWrite(openShift, openShift.startAt, now) &&
      isFirstOfDay(openShift, previousShifts);
    return isClockOn ? "clockOn" : null;
  }
  const previousOpenShift = findOpenShift(previousShifts);
  const endedShift = shifts.find((shift) => shift.id === previousOpenShift?.id);
  return endedShift?.endAt && isRecentLocalWrite(endedShift, endedShift.endAt, now)
    ? "clockOff"
    : null;
}
