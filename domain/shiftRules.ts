import { sumBy } from "./arithmetic";
import {
  getEpochMinute,
  getIntervalMinutes,
  getShiftCentihours,
  type Interval,
  type ShiftTimes,
} from "./hours";
import { getLocalDate, type LocalDate } from "./localDate";

export const MAX_SHIFT_MINUTES = 24 * 60;

export const SHIFT_VIOLATION_MESSAGES = {
  endNotAfterStart: "The finish must be after the start.",
  shiftTooLong: "A shift can’t be longer than 24 hours.",
  breakOutsideShift: "The break must fit inside the shift.",
};

type ShiftViolation = keyof typeof SHIFT_VIOLATION_MESSAGES;

type ShiftState = "running" | "onBreak" | "completed";

export function getShiftState(shift: ShiftTimes): ShiftState {
  if (shift.endAt !== null) {
    return "completed";
  }
  return shift.breaks.some((shiftBreak) => shiftBreak.endAt === null) ? "onBreak" : "running";
}

function getEndMinute(interval: Interval): number {
  return interval.endAt === null ? Infinity : getEpochMinute(interval.endAt);
}

/** True when the breaks are in order, do not overlap and lie inside the shift. */
export function areBreaksInsideShift(shift: ShiftTimes): boolean {
  let previousEndMinute = getEpochMinute(shift.startAt);
  for (const shiftBreak of shift.breaks) {
    const startMinute = getEpochMinute(shiftBreak.startAt);
    if (startMinute < previousEndMinute || getEndMinute(shiftBreak) < startMinute) {
      return false;
    }
    previousEndMinute = getEndMinute(shiftBreak);
  }
  return previousEndMinute <= getEndMinute(shift);
}

export function findShiftViolation(shift: ShiftTimes): ShiftViolation | null {
  if (shift.endAt !== null && Date.parse(shift.endAt) <= Date.parse(shift.startAt)) {
    return "endNotAfterStart";
  }
  if (shift.endAt !== null && getIntervalMinutes(shift, shift.endAt) > MAX_SHIFT_MINUTES) {
    return "shiftTooLong";
  }
  return areBreaksInsideShift(shift) ? null : "breakOutsideShift";
}

/** Adjacent intervals, where one starts in the minute that the other ends, do not overlap. */
export function areIntervalsOverlapping(first: Interval, second: Interval): boolean {
  return (
    getEpochMinute(first.startAt) < getEndMinute(second) &&
    getEpochMinute(second.startAt) < getEndMinute(first)
  );
}

/** True for an open shift that exceeds `MAX_SHIFT_MINUTES`: its real end time is unknown. */
export function isShiftOverdue(shift: Interval, now: string): boolean {
  return shift.endAt === null && getIntervalMinutes(shift, now) > MAX_SHIFT_MINUTES;
}

/** Returns the day that time worked now counts towards: after midnight, the running shift's. */
export function getCurrentWorkDate(
  shifts: readonly (Interval & { workDate: LocalDate })[],
  now: string,
): LocalDate {
  const runningShift = shifts.find((shift) => shift.endAt === null && !isShiftOverdue(shift, now));
  return runningShift?.workDate ?? getLocalDate(new Date(now));
}

/** Sums worked time. An overdue shift counts as zero until the worker enters its end time. */
export function sumShiftCentihours(shifts: readonly ShiftTimes[], now: string): number {
  return sumBy(shifts, (shift) =>
    isShiftOverdue(shift, now) ? 0 : getShiftCentihours(shift, now),
  );
}
