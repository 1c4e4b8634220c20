import { getIntervalMinutes } from "@utebook/domain/hours";

import type { Shift } from "../entities/shift";

export interface TimelineSegment {
  kind: "work" | "break" | "gap";
  shiftIndex: number;
  startAt: string;
  minutes: number;
}

/** Splits shifts, given in start order, into consecutive periods of work, break and time off. */
export function listTimelineSegments(shifts: readonly Shift[], now: string): TimelineSegment[] {
  const segments: TimelineSegment[] = [];
  let startAt = shifts[0]?.startAt ?? now;

  function appendSegment(
    kind: TimelineSegment["kind"],
    shiftIndex: number,
    endAt: string | null,
  ): void {
    const minutes = getIntervalMinutes({ startAt, endAt }, now);
    if (minutes > 0) {
      segments.push({ kind, shiftIndex, startAt, minutes });
      startAt = endAt ?? now;
    }
  }

  for (const [shiftIndex, shift] of shifts.entries()) {
    appendSegment("gap", shiftIndex, shift.startAt);
    for (const shiftBreak of shift.breaks) {
      appendSegment("work", shiftIndex, shiftBreak.startAt);
      appendSegment("break", shiftIndex, shiftBreak.endAt);
    }
    appendSegment("work", shiftIndex, shift.endAt);
  }
  return segments;
}
