import { sumBy } from "@utebook/domain/arithmetic";
import { compareStrings } from "@utebook/domain/collections";
import { getIntervalMinutes, type Interval } from "@utebook/domain/hours";

import type { Shift } from "../entities/shift";

const FORGOTTEN_SHIFT_MINUTES = 14 * 60;
const RECENT_ACTION_MINUTES = 4 * 60;
const FORGOTTEN_BREAK_MINUTES = 90;

export function sortShifts<TShift extends Shift>(shifts: readonly TShift[]): TShift[] {
  return [...shifts].sort((left, right) => compareStrings(left.startAt, right.startAt));
}

/** Returns the shift that the clock controls. Two phones can each open one, so it is the latest. */
export function findOpenShift<TShift extends Shift>(shifts: readonly TShift[]): TShift | undefined {
  return sortShifts(shifts.filter((shift) => shift.endAt === null)).at(-1);
}

/** Returns `shift` and the shifts that job switches join to it, back to the clock-on, latest first. */
export function listShiftsSinceClockOn(shift: Shift, allShifts: readonly Shift[]): Shift[] {
  const previousShift = allShifts.find(
    ({ startAt, endAt }) => endAt === shift.startAt && startAt < shift.startAt,
  );
  return previousShift ? [shift, ...listShiftsSinceClockOn(previousShift, allShifts)] : [shift];
}

/** Returns when the worker clocked on, which after a job switch is before `shift` started. */
export function getClockOnTime(shift: Shift, allShifts: readonly Shift[]): string {
  return (listShiftsSinceClockOn(shift, allShifts).at(-1) ?? shift).startAt;
}

export function findOpenBreak(shift: Shift): Interval | undefined {
  return shift.breaks.find((shiftBreak) => shiftBreak.endAt === null);
}

/** True when a break has run for so long that the worker probably forgot to resume. */
export function isBreakForgotten(shift: Shift, now: string): boolean {
  const openBreak = findOpenBreak(shift);
  return openBreak !== undefined && getIntervalMinutes(openBreak, now) > FORGOTTEN_BREAK_MINUTES;
}

/** Returns when the worker last switched job, or started or ended a break. */
export function getLastActionTime(shift: Shift): string {
  const lastBreak = shift.breaks.at(-1);
  return lastBreak?.endAt ?? lastBreak?.startAt ?? shift.startAt;
}

/**
 * True when the worker has been clocked on for so long that they probably forgot to clock off. The
 * jobs before a switch count only once the worker has stopped using the clock.
 */
export function isShiftForgotten(shift: Shift, allShifts: readonly Shift[], now: string): boolean {
  const getMinutesSince = (startAt: string): number =>
    getIntervalMinutes({ startAt, endAt: null }, now);
  const hasRecentAction = getMinutesSince(getLastActionTime(shift)) <= RECENT_ACTION_MINUTES;
  const startAt = hasRecentAction ? shift.startAt : getClockOnTime(shift, allShifts);
  return shift.endAt === null && getMinutesSince(startAt) > FORGOTTEN_SHIFT_MINUTES;
}

/** Returns the length of the current break while on one, otherwise the time worked so far. */
export function getTimerSeconds(shift: Shift, now: string): number {
  const getDurationMs = ({ startAt, endAt }: Interval): number =>
    Date.parse(endAt ?? now) - Date.parse(startAt);
  const openBreak = findOpenBreak(shift);
  const timerMs = openBreak
    ? getDurationMs(openBreak)
    : getDurationMs(shift) - sumBy(shift.breaks, getDurationMs);
  return Math.max(0, Math.floor(timerMs / 1_000));
}

/** True for the latest shift when it is completed and could plausibly still be running. */
export function canReopenShift(shift: Shift, allShifts: readonly Shift[], now: string): boolean {
  const isLatestShift = allShifts.every(
    (other) => other.endAt !== null && other.startAt <= shift.startAt,
  );
  return isLatestShift && !isShiftForgotten({ ...shift, endAt: null }, allShifts, now);
}
