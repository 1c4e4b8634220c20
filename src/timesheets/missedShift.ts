import type { Interval } from "@utebook/domain/hours";
import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { getInstant } from "@utebook/domain/pickedTimes";
import moment from "moment";

import type { Shift } from "../entities/shift";
import { sortShifts } from "./openShift";

const DEFAULT_START_TIME = "07:00";
const DEFAULT_END_TIME = "15:30";

/** Proposes times for a missed shift: the default times, or an hour next to the day's other shifts. */
export function proposeShiftTimes(allShifts: readonly Shift[], workDate: LocalDate): Interval {
  const dayShifts = sortShifts(allShifts.filter((shift) => shift.workDate === workDate));
  const firstStartAt = dayShifts.at(0)?.startAt;
  const lastEndAt = dayShifts.at(-1)?.endAt;
  if (lastEndAt && getLocalDate(new Date(lastEndAt)) === workDate) {
    return { startAt: lastEndAt, endAt: moment(lastEndAt).add(1, "hour").toISOString() };
  }
  if (firstStartAt) {
    const startAt = moment.max(moment(firstStartAt).subtract(1, "hour"), moment(workDate));
    return { startAt: startAt.toISOString(), endAt: firstStartAt };
  }
  return {
    startAt: getInstant(workDate, DEFAULT_START_TIME),
    endAt: getInstant(workDate, DEFAULT_END_TIME),
  };
}
