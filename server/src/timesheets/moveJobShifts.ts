import type { OfficeContext } from "../context";
import { listJobShifts, saveShiftState } from "./shiftStore";

/** Adds no change id, so a shift that is still running on the phone can be clocked off. */
export function moveJobShifts(
  context: OfficeContext,
  sourceJobId: string,
  targetJobId: string,
): void {
  for (const shift of listJobShifts(context.database, sourceJobId)) {
    saveShiftState(context, { ...shift, jobId: targetJobId }, "jobMerged");
    context.events.emit("workDayChanged", shift);
  }
}
