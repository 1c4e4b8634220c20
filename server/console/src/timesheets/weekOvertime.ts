import { sumBy } from "@utebook/domain/arithmetic";
import { type Overtime, sumOvertime } from "@utebook/domain/overtime";

import type { Schemas } from "../api/types";
import { ORDINARY_WEEK_HOURS } from "./timesheetSummary";

type OvertimeEntry = Schemas["TimesheetShift"] & Overtime;

/** Returns the completed shifts in start order. A running shift cannot have overtime. */
export function listOvertimeEntries(timesheet: Schemas["Timesheet"]): OvertimeEntry[] {
  return timesheet.shifts
    .filter((shift) => shift.state === "completed")
    .map((shift) => ({ ...shift, ...shift.overtime }));
}

export function getMarkedCentihours(timesheet: Schemas["Timesheet"]): number {
  return sumBy(timesheet.shifts, (shift) => sumOvertime(shift.overtime));
}

/** Returns the hours above the ordinary week that are not marked as overtime. */
export function getUnmarkedCentihours(entries: OvertimeEntry[]): number {
  const ordinaryCentihours = sumBy(entries, (entry) => entry.centihours - sumOvertime(entry));
  return Math.max(0, ordinaryCentihours - ORDINARY_WEEK_HOURS * 100);
}

/** Adds the hours worked after the ordinary week was complete to time and a half. */
export function markExcessHours(entries: OvertimeEntry[]): OvertimeEntry[] {
  return entries.map((entry, index) => {
    const excessCentihours =
      getUnmarkedCentihours(entries.slice(0, index + 1)) -
      getUnmarkedCentihours(entries.slice(0, index));
    return { ...entry, timeAndAHalfCentihours: entry.timeAndAHalfCentihours + excessCentihours };
  });
}
