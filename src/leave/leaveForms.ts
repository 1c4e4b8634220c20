import { formatLeaveCentihours, LEAVE_TYPES, parseLeaveHours } from "@utebook/domain/leave";
import { getProposedCentihours, listWeekdays } from "@utebook/domain/leaveDays";
import {
  findCashOutError,
  findLeavePeriodError,
  findTimeOffHoursError,
  LEAVE_HOURS_MESSAGE,
} from "@utebook/domain/leaveRules";
import { MAX_NOTE_LENGTH } from "@utebook/domain/limits";
import { addDays, DAYS_PER_WEEK, type LocalDate } from "@utebook/domain/localDate";
import { z } from "zod";

import { createTextSchema } from "../ui/textSchema";

export interface LeavePeriod {
  fromDate: LocalDate;
  toDate: LocalDate;
}

/** Returns 0 for text that is not a number of hours. */
export function getEnteredCentihours(hours: string): number {
  return parseLeaveHours(hours) ?? 0;
}

const leaveFieldsSchema = z.object({
  type: z.enum(LEAVE_TYPES),
  hours: z.string().refine((hours) => getEnteredCentihours(hours) > 0, LEAVE_HOURS_MESSAGE),
});

export type CashOutValues = z.infer<typeof leaveFieldsSchema>;

function addFieldIssue(context: z.RefinementCtx, fieldName: string, message: string | null): void {
  if (message !== null) {
    context.addIssue({ code: "custom", path: [fieldName], message });
  }
}

export function createCashOutSchema(
  getBalanceCentihours: (type: CashOutValues["type"]) => number,
): typeof leaveFieldsSchema {
  return leaveFieldsSchema.superRefine(({ type, hours }, context) => {
    const message = findCashOutError(getEnteredCentihours(hours), getBalanceCentihours(type));
    addFieldIssue(context, "hours", message);
  });
}

export const timeOffSchema = leaveFieldsSchema
  .extend({
    fromDate: z.string(),
    toDate: z.string(),
    note: createTextSchema(MAX_NOTE_LENGTH),
  })
  .superRefine(({ fromDate, toDate, hours }, context) => {
    const periodError = findLeavePeriodError(fromDate, toDate);
    addFieldIssue(context, "toDate", periodError);
    if (periodError === null) {
      addFieldIssue(
        context,
        "hours",
        findTimeOffHoursError(fromDate, toDate, getEnteredCentihours(hours)),
      );
    }
  });

type TimeOffValues = z.infer<typeof timeOffSchema>;

/** Returns empty text for a period that is invalid or has no weekday. */
function proposeHours({ fromDate, toDate }: LeavePeriod): string {
  const isValid = findLeavePeriodError(fromDate, toDate) === null;
  const centihours = isValid ? getProposedCentihours(fromDate, toDate) : 0;
  return centihours > 0 ? formatLeaveCentihours(centihours) : "";
}

/** Returns a request for the first weekday after `today`. */
export function createTimeOffValues(today: LocalDate): TimeOffValues {
  const [date = today] = listWeekdays(addDays(today, 1), addDays(today, DAYS_PER_WEEK));
  const period = { fromDate: date, toDate: date };
  return { type: "annual", ...period, hours: proposeHours(period), note: "" };
}

/** A later first day moves the last day with it. Hours follow the period until the worker edits them. */
export function changePeriodDate(
  values: TimeOffValues,
  fieldName: keyof LeavePeriod,
  date: LocalDate,
): TimeOffValues {
  const period = { fromDate: values.fromDate, toDate: values.toDate, [fieldName]: date };
  if (fieldName === "fromDate" && period.toDate < date) {
    period.toDate = date;
  }
  const hasEditedHours = values.hours !== "" && values.hours !== proposeHours(values);
  return { ...values, ...period, hours: hasEditedHours ? values.hours : proposeHours(period) };
}
