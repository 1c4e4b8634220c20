import type { Interval } from "@utebook/domain/hours";
import { createCenteredBreaks } from "@utebook/domain/pickedTimes";
import { getShiftState } from "@utebook/domain/shiftRules";

import type { Shift } from "../entities/shift";
import { closeBreaks } from "./shiftTransitions";

/** The values of the shift form. */
export interface ShiftDraft extends Pick<Shift, "startAt" | "endAt" | "jobId" | "note"> {
  /** The text of the break field. Null, until it is touched, keeps the recorded breaks. */
  breakMinutes: string | null;
}

export function createDraft({ startAt, endAt, jobId, note }: Shift): ShiftDraft {
  return { startAt, endAt, jobId, note, breakMinutes: null };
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
