import { areIntervalsOverlapping } from "@utebook/domain/shiftRules";

import type { Shift } from "../entities/shift";

/** Returns a completed shift that starts before `shift` does and ends after that start. */
export function findOverlappedShift(shift: Shift, allShifts: readonly Shift[]): Shift | undefined {
  return allShifts.find(
    (other) =>
      other.endAt !== null &&
      other.startAt < shift.startAt &&
      areIntervalsOverlapping(other, shift),
  );
}

/** True when ending `earlierShift` at the start of `laterShift` removes only time counted twice. */
export function canTrimShift(earlierShift: Shift, laterShift: Shift): boolean {
  if (earlierShift.locked || earlierShift.endAt === null) {
    return false;
  }
  return laterShift.endAt === null || laterShift.endAt >= earlierShift.endAt;
}

/** Moves the finish of a completed shift back to `endAt`, without any break time after it. */
export function trimShift(shift: Shift, endAt: string): Shift {
  const breaks = shift.breaks
    .filter((shiftBreak) => shiftBreak.startAt < endAt)
    .map((shiftBreak) =>
      shiftBreak.endAt && shiftBreak.endAt < endAt ? shiftBreak : { ...shiftBreak, endAt },
    );
  return { ...shift, endAt, breaks };
}
