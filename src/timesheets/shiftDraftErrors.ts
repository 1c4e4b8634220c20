import { MAX_NOTE_LENGTH } from "@utebook/domain/limits";
import {
  areIntervalsOverlapping,
  findShiftViolation,
  isShiftOverdue,
  SHIFT_VIOLATION_MESSAGES,
} from "@utebook/domain/shiftRules";
import { formatInteger } from "@utebook/domain/textFormats";

import type { Shift } from "../entities/shift";
import { formatShortDate } from "../ui/dateFormats";
import { applyDraft, parseBreakMinutes, type ShiftDraft } from "./shiftDraft";
import { formatShiftTimes } from "./shiftLabels";

interface DraftContext {
  /** The shift as it was when the form opened. */
  shift: Shift;
  allShifts: readonly Shift[];
  getCustomerName: (jobId: string) => string;
  now: string;
}

function findOverlapError(
  shift: Shift,
  { allShifts, getCustomerName }: DraftContext,
): string | undefined {
  const otherShift = allShifts.find(
    (candidate) => candidate.id !== shift.id && areIntervalsOverlapping(shift, candidate),
  );
  if (!otherShift) {
    return undefined;
  }
  const dateAndTimes = `${formatShortDate(otherShift.workDate)} ${formatShiftTimes(otherShift)}`;
  return `This overlaps your ${getCustomerName(otherShift.jobId)} shift, ${dateAndTimes}.`;
}

function findTimesError(shift: Shift, context: DraftContext): string | undefined {
  if (shift.startAt > context.now) {
    return "The start can’t be in the future.";
  }
  if (isShiftOverdue(shift, context.now)) {
    return "Enter the time you finished.";
  }
  const violation = findShiftViolation({ ...shift, breaks: [] });
  return violation ? SHIFT_VIOLATION_MESSAGES[violation] : findOverlapError(shift, context);
}

function findBreakError(shift: Shift, draft: ShiftDraft): string | undefined {
  if (draft.breakMinutes !== null && parseBreakMinutes(draft.breakMinutes) === null) {
    return "Enter the break in whole minutes.";
  }
  if (findShiftViolation(shift) !== "breakOutsideShift") {
    return undefined;
  }
  return draft.breakMinutes === null
    ? "Your recorded break is outside these times. Choose its length again."
    : SHIFT_VIOLATION_MESSAGES.breakOutsideShift;
}

/** Returns the worker's message for each invalid field. `endAt` holds the one for both times. */
export function findDraftErrors(
  draft: ShiftDraft,
  context: DraftContext,
): Partial<Record<keyof ShiftDraft, string>> {
  const shift = applyDraft(context.shift, draft, context.now);
  const noteError = `Keep the note to ${formatInteger(MAX_NOTE_LENGTH)} characters.`;
  return {
    endAt: findTimesError(shift, context),
    breakMinutes: findBreakError(shift, draft),
    jobId: shift.jobId === "" ? "Choose a job." : undefined,
    note: shift.note.length > MAX_NOTE_LENGTH ? noteError : undefined,
  };
}
