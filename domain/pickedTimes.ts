import {
  getBreakMinutes,
  getEpochMinute,
  type Interval,
  MS_PER_MINUTE,
  type ShiftTimes,
} from "./hours";
import { addDays, getLocalDate, type LocalDate } from "./localDate";
import { areBreaksInsideShift } from "./shiftRules";

/** A completed shift as a form shows it. The times are local and formatted as `HH:mm`. */
interface PickedTimes {
  workDate: LocalDate;
  startTime: string;
  endTime: string;
  breakMinutes: number;
}

interface ClosedInterval extends Interval {
  endAt: string;
}

/** Returns the instant at which the local clock reads `time` (`HH:mm`) on `date`. */
export function getInstant(date: LocalDate, time: string): string {
  return new Date(`${date}T${time}:00`).toISOString();
}

function getLocalTime(instant: string): string {
  return new Date(instant).toTimeString().slice(0, "HH:mm".length);
}

/** Returns the finish for a picked time, which is on the next day when it precedes the start. */
function getEndInstant(workDate: LocalDate, startAt: string, time: string): string {
  return getInstant(time < getLocalTime(startAt) ? addDays(workDate, 1) : workDate, time);
}

/**
 * Picking the time that a field already shows changes nothing, in this function and the next: in
 * the hour that repeats when daylight saving ends, only the stored instant is unambiguous.
 */
export function setStartTime(times: Interval, workDate: LocalDate, time: string): Interval {
  if (time === getLocalTime(times.startAt)) {
    return times;
  }
  const startAt = getInstant(workDate, time);
  if (times.endAt === null) {
    return { startAt, endAt: null };
  }
  const movedEndAt = getEndInstant(workDate, startAt, getLocalTime(times.endAt));
  const isSameDay = getLocalDate(new Date(movedEndAt)) === getLocalDate(new Date(times.endAt));
  return { startAt, endAt: isSameDay ? times.endAt : movedEndAt };
}

export function setEndTime(
  { startAt, endAt }: Interval,
  workDate: LocalDate,
  time: string,
): ClosedInterval {
  if (endAt !== null && time === getLocalTime(endAt)) {
    return { startAt, endAt };
  }
  return { startAt, endAt: getEndInstant(workDate, startAt, time) };
}

/** Returns one break of `minutes` in the middle of the period, or none for zero. */
export function createCenteredBreaks(startAt: string, endAt: string, minutes: number): Interval[] {
  if (minutes === 0) {
    return [];
  }
  const startMinute = Math.floor((getEpochMinute(startAt) + getEpochMinute(endAt) - minutes) / 2);
  const toInstant = (epochMinute: number): string =>
    new Date(epochMinute * MS_PER_MINUTE).toISOString();
  return [{ startAt: toInstant(startMinute), endAt: toInstant(startMinute + minutes) }];
}

/** Converts `picked` to instants, keeping those of `recordedShift` that it still describes. */
export function resolvePickedTimes(
  { workDate, startTime, endTime, breakMinutes }: PickedTimes,
  recordedShift?: ShiftTimes & { workDate: LocalDate },
): ClosedInterval & { breaks: Interval[] } {
  const initialTimes =
    recordedShift?.workDate === workDate
      ? recordedShift
      : { startAt: getInstant(workDate, startTime), endAt: null, breaks: [] };
  const startedTimes = setStartTime(initialTimes, workDate, startTime);
  const { startAt, endAt } = setEndTime(startedTimes, workDate, endTime);
  const shift = { startAt, endAt, breaks: [...initialTimes.breaks] };
  return areBreaksInsideShift(shift) && getBreakMinutes(shift, endAt) === breakMinutes
    ? shift
    : { startAt, endAt, breaks: createCenteredBreaks(startAt, endAt, breakMinutes) };
}
