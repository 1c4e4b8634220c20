import { getEpochMinute } from "@utebook/domain/hours";
import { areIntervalsOverlapping } from "@utebook/domain/shiftRules";

import type { Shift } from "../entities/shift";
import { MAX_FUTURE_END_MINUTES } from "./shiftDraftSchema";

/** Returns another, completed shift that covers the start of `shift`. */
export function findOverlappedShift(shift: Shift, allShifts: readonly Shift[]): Shift | undefined {
  return allShifts.find(
    (other) =>
      other.id !== shift.id &&
      other.endAt !== null &&
      other.startAt <= shift.startAt &&
      areIntervalsOverlapping(other, shift),
  );
}

/** True when ending `earlierShift` at the start of `laterShift` removes only time counted twice. */
export function canTrimShift(earlierShift: Shift, laterShift: Shift, now: string): boolean {
  if (earlierShift.locked || earlierShift.endAt === null) {
    return false;
  }
  // A running shift is assumed to last until a finish that was entered in advance, and no longer.
  const laterEndMinute =
    laterShift.endAt === null
      ? getEpochMinute(now) + MAX_FUTURE_END_MINUTES
      : getEpochMinute(laterShift.endAt);
  return (
    getEpochMinute(earlierShift.startAt) < getEpochMinute(laterShift.startAt) &&
    getEpochMinute(earlierShift.endAt) <= laterEndMinute
  );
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
