import { getBreakMinutes, getEpochMinute } from "@utebook/domain/hours";
import { MAX_NOTE_LENGTH } from "@utebook/domain/limits";
import {
  areIntervalsOverlapping,
  findShiftViolation,
  isShiftOverdue,
  SHIFT_VIOLATION_MESSAGES,
} from "@utebook/domain/shiftRules";
import { z } from "zod";

import type { Shift } from "../entities/shift";
import { formatInstant, formatShortDate } from "../ui/dateFormats";
import { createTextSchema } from "../ui/textSchema";
import { isShiftForgotten } from "./openShift";
import { applyDraft, parseBreakMinutes, type ShiftDraft } from "./shiftDraft";
import { formatShiftTimes } from "./shiftLabels";

interface DraftContext {
  /** The shift that the draft is applied to. */
  shift: Shift;
  allShifts: readonly Shift[];
  getCustomerName: (jobId: string) => string;
  now: string;
}

// A worker can fill in the day's finish shortly before leaving.
export const MAX_FUTURE_END_MINUTES = 60;

/** A finish that the form has not changed is accepted, because the office can set one ahead. */
function findFutureEndError({ endAt }: Shift, { shift, now }: DraftContext): string | undefined {
  if (endAt === null || endAt === shift.endAt) {
    return undefined;
  }
  return getEpochMinute(endAt) - getEpochMinute(now) > MAX_FUTURE_END_MINUTES
    ? `The finish, ${formatInstant(endAt)}, is in the future.`
    : undefined;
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

/** Until a long shift is overdue, a worker who is still on it can change its other fields. */
function isEndRequired(editedShift: Shift, { shift, allShifts, now }: DraftContext): boolean {
  const hasOtherEdit =
    editedShift.jobId !== shift.jobId ||
    editedShift.note !== shift.note ||
    editedShift.startAt !== shift.startAt ||
    getBreakMinutes(editedShift, now) !== getBreakMinutes(shift, now);
  return hasOtherEdit
    ? isShiftOverdue(editedShift, now)
    : isShiftForgotten(editedShift, allShifts, now);
}

function findTimesError(shift: Shift, context: DraftContext): string | undefined {
  if (shift.startAt > context.now) {
    return "The start can’t be in the future.";
  }
  if (isEndRequired(shift, context)) {
    return "Enter the time you finished.";
  }
  const violation = findShiftViolation({ ...shift, breaks: [] });
  if (violation) {
    return SHIFT_VIOLATION_MESSAGES[violation];
  }
  return findFutureEndError(shift, context) ?? findOverlapError(shift, context);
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

const fieldsSchema = z.object({
  startAt: z.string(),
  endAt: z.string().nullable(),
  breakMinutes: z.string().nullable(),
  jobId: z.string().min(1, "Choose a job."),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

/** `getContext` is called at each validation. `endAt` holds the error for both times. */
export function createDraftSchema(
  getContext: () => DraftContext,
): z.ZodType<ShiftDraft, ShiftDraft> {
  return fieldsSchema.superRefine((draft, refinement) => {
    const context = getContext();
    const shift = applyDraft(context.shift, draft, context.now);
    const timesError = findTimesError(shift, context);
    if (timesError) {
      refinement.addIssue({ code: "custom", path: ["endAt"], message: timesError });
    }
    const breakError = findBreakError(shift, draft);
    if (breakError) {
      refinement.addIssue({ code: "custom", path: ["breakMinutes"], message: breakError });
    }
  });
}
