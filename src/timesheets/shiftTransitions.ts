import type { Interval } from "@utebook/domain/hours";
import { getLocalDate } from "@utebook/domain/localDate";

import type { Shift } from "../entities/shift";
import { getLastActionTime } from "./openShift";

/** Returns `now`, or just after the shift's last event if the phone's clock has moved back. */
export function getEventTime(shift: Shift, now: string): string {
  const earliestMs = Date.parse(getLastActionTime(shift)) + 1;
  return new Date(Math.max(Date.parse(now), earliestMs)).toISOString();
}

export function closeBreaks(breaks: Interval[], endAt: string): Interval[] {
  return breaks.map((shiftBreak) => ({ ...shiftBreak, endAt: shiftBreak.endAt ?? endAt }));
}

export function startShift(
  identifiers: Pick<Shift, "id" | "workerId" | "jobId">,
  now: string,
): Shift {
  return {
    ...identifiers,
    workDate: getLocalDate(new Date(now)),
    startAt: now,
    endAt: null,
    breaks: [],
    note: "",
    state: "running",
    locked: false,
  };
}

export function startBreak(shift: Shift, now: string): Shift {
  const openBreak = { startAt: getEventTime(shift, now), endAt: null };
  return { ...shift, state: "onBreak", breaks: [...shift.breaks, openBreak] };
}

export function endBreak(shift: Shift, now: string): Shift {
  return {
    ...shift,
    state: "running",
    breaks: closeBreaks(shift.breaks, getEventTime(shift, now)),
  };
}

export function completeShift(shift: Shift, now: string): Shift {
  const endAt = getEventTime(shift, now);
  return { ...shift, state: "completed", endAt, breaks: closeBreaks(shift.breaks, endAt) };
}

export function reopenShift(shift: Shift): Shift {
  return { ...shift, state: "running", endAt: null };
}
