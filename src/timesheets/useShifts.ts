import { useMemo } from "react";

import { type LocalShift, shiftEntity } from "../entities/shift";
import { useRecords } from "../session/useRecords";
import { findOpenShift, sortShifts } from "./openShift";

const RECENT_SHIFT_COUNT = 30;

export function useOpenShift(): LocalShift | undefined {
  const shifts = useRecords(shiftEntity);
  return useMemo(() => findOpenShift(shifts), [shifts]);
}

/** Returns the jobs of the latest shifts, most recent first. */
export function useRecentJobIds(): string[] {
  const shifts = useRecords(shiftEntity);
  return useMemo(() => {
    const recentShifts = sortShifts(shifts).slice(-RECENT_SHIFT_COUNT).reverse();
    return [...new Set(recentShifts.map((shift) => shift.jobId))];
  }, [shifts]);
}
