import { getEpochMinute, type Interval } from "@utebook/domain/hours";
import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { getInstant } from "@utebook/domain/pickedTimes";
import moment from "moment";

import type { Shift } from "../entities/shift";
import { getClockOnTime, sortShifts } from "./openShift";

const DEFAULT_START_TIME = "07:00";
const DEFAULT_DAY_HOURS = 8.5;

/** Returns the instant `hours` after `startAt`, or the current minute if that is earlier. */
function addHoursUntilNow(startAt: string, hours: number, now: string): string {
  return moment
    .min(moment(startAt).add(hours, "hours"), moment(now).startOf("minute"))
    .toISOString();
}

/**
 * Proposes times for a missed shift, none later than `now`: a default day, or an hour next to the
 * day's other shifts.
 */
export function proposeShiftTimes(
  allShifts: readonly Shift[],
  workDate: LocalDate,
  now: string,
): Interval {
  const dayShifts = sortShifts(allShifts.filter((shift) => shift.workDate === workDate));
  const lastShift = dayShifts.at(-1);
  const startAt = lastShift ? lastShift.endAt : getInstant(workDate, DEFAULT_START_TIME);
  if (
    startAt &&
    getLocalDate(new Date(startAt)) === workDate &&
    getEpochMinute(startAt) < getEpochMinute(now)
  ) {
    return { startAt, endAt: addHoursUntilNow(startAt, lastShift ? 1 : DEFAULT_DAY_HOURS, now) };
  }
  const endAt = dayShifts.at(0)?.startAt ?? now;
  const hourEarlier = moment.max(moment(endAt).subtract(1, "hour"), moment(workDate));
  return { startAt: hourEarlier.toISOString(), endAt };
}

/** Proposes the finish of a forgotten shift: a default day after the clock-on, or an hour on this job. */
export function proposeForgottenEnd(
  shift: Shift,
  allShifts: readonly Shift[],
  now: string,
): string {
  const dayEndAt = addHoursUntilNow(getClockOnTime(shift, allShifts), DEFAULT_DAY_HOURS, now);
  return dayEndAt > shift.startAt ? dayEndAt : addHoursUntilNow(shift.startAt, 1, now);
}
