import type { Interval } from "@utebook/domain/hours";
import { isShiftOverdue } from "@utebook/domain/shiftRules";

import { formatTime } from "../ui/dateFormats";

/** `15:30`, `now` for an open shift, or `?` for one that is overdue at `now`. */
export function formatShiftEnd(shift: Interval, now?: string): string {
  if (shift.endAt !== null) {
    return formatTime(shift.endAt);
  }
  return now && isShiftOverdue(shift, now) ? "?" : "now";
}

/** `07:00 – 15:30` */
export function formatShiftTimes(shift: Interval, now?: string): string {
  return `${formatTime(shift.startAt)} – ${formatShiftEnd(shift, now)}`;
}
