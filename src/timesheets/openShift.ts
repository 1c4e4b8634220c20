import { sumBy } from "@utebook/domain/arithmetic";
import { compareStrings } from "@utebook/domain/collections";
import { getIntervalMinutes, type Interval } from "@utebook/domain/hours";

import type { Shift } from "../entities/shift";

const FORGOTTEN_SHIFT_MINUTES = 14 * 60;

export function sortShifts<TShift extends Shift>(shifts: readonly TShift[]): TShift[] {
  return [...shifts].sort((left, right) => compareStrings(left.startAt, right.startAt));
}

/** Returns the shift that the clock controls. With two phones there can be several: the latest wins. */
export function findOpenShift<TShift extends Shift>(shifts: readonly TShift[]): TShift | undefined {
  return sortShifts(shifts.filter((shift) => shift.endAt === null)).at(-1);
}

/** True when an open shift has run for so long that the worker probably forgot to clock off. */
export function isShiftForgotten(shift: Shift, now: string): boolean {
  return shift.endAt === null && getIntervalMinutes(shift, now) > FORGOTTEN_SHIFT_MINUTES;
}

/** Returns the length of the current break while on one, otherwise the time worked so far. */
export function getTimerSeconds(shift: Shift, now: string): number {
  const getDurationMs = ({ startAt, endAt }: Interval): number =>
    Date.parse(endAt ?? now) - Date.parse(startAt);
  const openBreak = shift.breaks.find((shiftBreak) => shiftBreak.endAt === null);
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
  return isLatestShift && !isShiftForgotten({ ...shift, endAt: null }, now);
}
