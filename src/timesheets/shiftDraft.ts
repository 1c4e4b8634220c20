import { getEpochMinute, type Interval, MS_PER_MINUTE } from "@utebook/domain/hours";
import { addDays, type LocalDate } from "@utebook/domain/localDate";
import { getShiftState } from "@utebook/domain/shiftRules";
import moment from "moment";

import type { Shift } from "../entities/shift";
import { formatTime } from "../ui/dateFormats";
import { closeBreaks } from "./shiftTransitions";

/** The values of the shift form. */
export interface ShiftDraft extends Pick<Shift, "startAt" | "endAt" | "jobId" | "note"> {
  /** The text of the break field. Null, until it is touched, keeps the recorded breaks. */
  breakMinutes: string | null;
}

export function createDraft({ startAt, endAt, jobId, note }: Shift): ShiftDraft {
  return { startAt, endAt, jobId, note, breakMinutes: null };
}

/** Returns the instant at which the local clock reads `time` (`HH:mm`) on `date`. */
export function getInstant(date: LocalDate, time: string): string {
  return moment(`${date}T${time}`).toISOString();
}

/** Returns the finish for a picked time, which is on the next day when it precedes the start. */
function getEndInstant(workDate: LocalDate, startAt: string, time: string): string {
  return getInstant(time < formatTime(startAt) ? addDays(workDate, 1) : workDate, time);
}

/**
 * Picking the time that a field already shows changes nothing, in this function and the next: in
 * the hour that repeats when daylight saving ends, only the stored instant says which one it was.
 */
export function setStartTime(times: Interval, workDate: LocalDate, time: string): Interval {
  if (time === formatTime(times.startAt)) {
    return times;
  }
  const startAt = getInstant(workDate, time);
  const movedEndAt = times.endAt && getEndInstant(workDate, startAt, formatTime(times.endAt));
  return {
    startAt,
    endAt: moment(movedEndAt).isSame(times.endAt, "day") ? times.endAt : movedEndAt,
  };
}

export function setEndTime(times: Interval, workDate: LocalDate, time: string): Interval {
  if (times.endAt !== null && time === formatTime(times.endAt)) {
    return times;
  }
  return { startAt: times.startAt, endAt: getEndInstant(workDate, times.startAt, time) };
}

/** Returns one break of `minutes` in the middle of the period, or none for zero. */
function createCenteredBreaks(startAt: string, endAt: string, minutes: number): Interval[] {
  if (minutes === 0) {
    return [];
  }
  const startMinute = Math.floor((getEpochMinute(startAt) + getEpochMinute(endAt) - minutes) / 2);
  const toInstant = (epochMinute: number): string =>
    new Date(epochMinute * MS_PER_MINUTE).toISOString();
  return [{ startAt: toInstant(startMinute), endAt: toInstant(startMinute + minutes) }];
}

/** Returns null unless `text` is a whole number of minutes. */
export function parseBreakMinutes(text: string | null): number | null {
  return text !== null && /^\d{1,4}$/.test(text.trim()) ? Number(text) : null;
}

function getDraftBreaks(shift: Shift, draft: ShiftDraft, now: string): Interval[] {
  const recordedBreaks =
    draft.endAt === null ? shift.breaks : closeBreaks(shift.breaks, draft.endAt);
  const minutes = parseBreakMinutes(draft.breakMinutes);
  if (minutes === null) {
    return recordedBreaks;
  }
  // A break that is still running is not part of the field, and continues.
  const openBreaks = recordedBreaks.filter((shiftBreak) => shiftBreak.endAt === null);
  const periodEndAt = draft.endAt ?? openBreaks[0]?.startAt ?? now;
  return [...createCenteredBreaks(draft.startAt, periodEndAt, minutes), ...openBreaks];
}

export function applyDraft(shift: Shift, draft: ShiftDraft, now: string): Shift {
  const times = {
    startAt: draft.startAt,
    endAt: draft.endAt,
    breaks: getDraftBreaks(shift, draft, now),
  };
  return {
    ...shift,
    ...times,
    state: getShiftState(times),
    jobId: draft.jobId,
    note: draft.note.trim(),
  };
}
