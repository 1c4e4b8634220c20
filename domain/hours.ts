import { sumBy } from "./arithmetic";

/** ISO 8601 instants. `endAt` is null while the interval is open. */
export interface Interval {
  startAt: string;
  endAt: string | null;
}

export interface ShiftTimes extends Interval {
  breaks: readonly Interval[];
}

export const MS_PER_MINUTE = 60_000;

/** Returns whole minutes since the Unix epoch. Durations use these so that displayed times add up. */
export function getEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / MS_PER_MINUTE);
}

/** Returns the length of `interval`. An open interval is measured up to `now`. */
export function getIntervalMinutes(interval: Interval, now: string): number {
  return Math.max(0, getEpochMinute(interval.endAt ?? now) - getEpochMinute(interval.startAt));
}

export function getBreakMinutes(shift: ShiftTimes, now: string): number {
  return sumBy(shift.breaks, (shiftBreak) => getIntervalMinutes(shiftBreak, now));
}

/** Returns the worked time in hundredths of an hour, rounded once per shift. */
export function getShiftCentihours(shift: ShiftTimes, now: string): number {
  const workedMinutes = Math.max(0, getIntervalMinutes(shift, now) - getBreakMinutes(shift, now));
  // The quotient is a multiple of one third, so it never falls on a half.
  return Math.round((workedMinutes * 100) / 60);
}

/** Formats 875 as `8.75`. */
export function formatCentihours(centihours: number): string {
  return (centihours / 100).toFixed(2);
}

/** Formats 875 as `8.75 h`. */
export function formatHours(centihours: number): string {
  return `${formatCentihours(centihours)} h`;
}

/** Formats 90 as `1:30`. */
export function formatMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}
