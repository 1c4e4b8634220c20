import { formatHours, getBreakMinutes, getShiftCentihours } from "@utebook/domain/hours";
import type { LocalDate } from "@utebook/domain/localDate";
import { resolvePickedTimes } from "@utebook/domain/pickedTimes";
import { findShiftViolation } from "@utebook/domain/shiftRules";
import dayjs from "dayjs";
import { z } from "zod/mini";

import type { Schemas } from "../api/types";
import { formatTime } from "../ui/formats";

export interface ShiftFormValues {
  workerId: string;
  jobId: string;
  workDate: string;
  startTime: string;
  endTime: string;
  /** An empty field is an empty string, and means no break. */
  breakMinutes: number | string;
  note: string;
  reason: string;
}

const pickedTimesSchema = z.object({
  workDate: z.iso.date(),
  startTime: z.iso.time({ precision: -1 }),
  endTime: z.iso.time({ precision: -1 }),
  breakMinutes: z.coerce.number(),
});

export function createEmptyValues(workerId: string, workDate: LocalDate): ShiftFormValues {
  return {
    workerId,
    jobId: "",
    workDate,
    startTime: "",
    endTime: "",
    breakMinutes: "",
    note: "",
    reason: "",
  };
}

/** A break that is still running has no known length, so the field leaves it out. */
export function createShiftValues(shift: Schemas["TimesheetShift"]): ShiftFormValues {
  const breaks = shift.breaks.filter((shiftBreak) => shiftBreak.endAt !== null);
  return {
    ...createEmptyValues(shift.workerId, shift.workDate),
    jobId: shift.jobId,
    startTime: formatTime(shift.startAt),
    endTime: shift.endAt === null ? "" : formatTime(shift.endAt),
    breakMinutes: getBreakMinutes({ ...shift, breaks }, shift.receivedAt),
    note: shift.note,
  };
}

/** Returns the hours that `values` would save, or null while the times are incomplete or invalid. */
export function describeHours(
  values: ShiftFormValues,
  shift?: Schemas["TimesheetShift"],
): string | null {
  const pickedTimes = pickedTimesSchema.safeParse(values).data;
  const times = pickedTimes && resolvePickedTimes(pickedTimes, shift);
  if (!times || findShiftViolation(times)) {
    return null;
  }
  const hours = formatHours(getShiftCentihours(times, times.endAt));
  return dayjs(times.endAt).isSame(times.startAt, "day")
    ? `That’s ${hours}.`
    : `That’s ${hours}, finishing the next day.`;
}
