import { sumBy } from "@utebook/domain/arithmetic";
import { groupBy } from "@utebook/domain/collections";
import { listWeekDates, type LocalDate } from "@utebook/domain/localDate";

import type { Schemas } from "../api/types";

type Timesheet = Schemas["Timesheet"];
type Shift = Schemas["TimesheetShift"];

export interface WeekGroup {
  weekStartDate: LocalDate;
  timesheets: Timesheet[];
}

type JobTotal = Pick<Shift, "jobId" | "jobNumber" | "customerName" | "centihours">;

export const ORDINARY_WEEK_HOURS = 38;

export function isFlagged(shift: Shift): boolean {
  return shift.flags.length > 0;
}

export function isApprovable(shift: Shift): boolean {
  return shift.state === "completed" && !shift.isApproved;
}

export function isOverOrdinaryHours(timesheet: Timesheet): boolean {
  return timesheet.centihours > ORDINARY_WEEK_HOURS * 100;
}

export function listShifts(timesheets: Timesheet[]): Shift[] {
  return timesheets.flatMap((timesheet) => timesheet.shifts);
}

export function listDayShifts(timesheet: Timesheet, date: LocalDate): Shift[] {
  return timesheet.shifts.filter((shift) => shift.workDate === date);
}

export function sumCentihours(items: { centihours: number }[]): number {
  return sumBy(items, (item) => item.centihours);
}

/** Groups by the first day of the week, with the largest group first. */
export function groupByWeek(timesheets: Timesheet[]): WeekGroup[] {
  return [...groupBy(timesheets, (timesheet) => timesheet.weekStartDate)]
    .map(([weekStartDate, group]) => ({ weekStartDate, timesheets: group }))
    .toSorted((left, right) => right.timesheets.length - left.timesheets.length);
}

/** Returns each job's hours in descending order. */
export function listJobTotals(shifts: Shift[]): JobTotal[] {
  const totals = new Map<string, JobTotal>();
  for (const { jobId, jobNumber, customerName, centihours } of shifts) {
    const subtotal = totals.get(jobId)?.centihours ?? 0;
    totals.set(jobId, { jobId, jobNumber, customerName, centihours: subtotal + centihours });
  }
  return [...totals.values()].toSorted((left, right) => right.centihours - left.centihours);
}

/** Returns the hours of every date in any worker's week, in date order. */
export function listDayTotals(timesheets: Timesheet[]): { date: LocalDate; centihours: number }[] {
  const shiftsByDate = groupBy(listShifts(timesheets), (shift) => shift.workDate);
  const dates = new Set(timesheets.flatMap((timesheet) => listWeekDates(timesheet.weekStartDate)));
  return [...dates]
    .toSorted()
    .map((date) => ({ date, centihours: sumCentihours(shiftsByDate.get(date) ?? []) }));
}
