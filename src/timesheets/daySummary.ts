import { sumBy } from "@utebook/domain/arithmetic";
import { getBreakMinutes } from "@utebook/domain/hours";
import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";

import type { LocalShift, Shift } from "../entities/shift";
import type { SyncState } from "../sync/entityDefinition";
import { sortShifts } from "./openShift";

export interface DaySummary {
  date: LocalDate;
  /** In start order. */
  shifts: LocalShift[];
  breakMinutes: number;
  centihours: number;
  /** The state of the day's shift that most needs attention. */
  syncState: SyncState;
  hasOpenShift: boolean;
  isLocked: boolean;
}

const SYNC_STATES_BY_PRIORITY: SyncState[] = ["rejected", "pending"];

export function summarizeDay(
  allShifts: readonly LocalShift[],
  date: LocalDate,
  now: string,
): DaySummary {
  const shifts = sortShifts(allShifts.filter((shift) => shift.workDate === date));
  const syncState = SYNC_STATES_BY_PRIORITY.find((state) =>
    shifts.some((shift) => shift.syncState === state),
  );
  return {
    date,
    shifts,
    breakMinutes: sumBy(shifts, (shift) => getBreakMinutes(shift, now)),
    centihours: sumShiftCentihours(shifts, now),
    syncState: syncState ?? "synced",
    hasOpenShift: shifts.some((shift) => shift.endAt === null),
    isLocked: shifts.length > 0 && shifts.every((shift) => shift.locked),
  };
}

export function isShiftOvernight({ workDate, endAt }: Shift): boolean {
  return endAt !== null && getLocalDate(new Date(endAt)) > workDate;
}
