import { formatHours, formatMinutes } from "@utebook/domain/hours";
import type { Overtime } from "@utebook/domain/overtime";
import { joinDetails } from "@utebook/domain/textFormats";
import dayjs from "dayjs";

import type { Schemas } from "../api/types";
import { formatDate, formatList, formatTime } from "../ui/formats";

type ShiftSummary = Pick<
  Schemas["TimesheetShift"],
  "workDate" | "startAt" | "endAt" | "breakMinutes" | "centihours"
>;

/** Formats as `16:30`, or as `Tue 02:00` when the shift ends on a later day. */
export function formatFinish({ startAt, endAt }: Pick<ShiftSummary, "startAt" | "endAt">): string {
  if (endAt === null) {
    return "–";
  }
  return dayjs(endAt).isSame(startAt, "day")
    ? formatTime(endAt)
    : `${dayjs(endAt).format("ddd")} ${formatTime(endAt)}`;
}

/** Formats as `Mon 11 Jan, 08:00–16:30 · 0:30 break · 8.00 h`. */
export function formatShiftSummary(shift: ShiftSummary): string {
  const start = `${formatDate(shift.workDate)}, ${formatTime(shift.startAt)}`;
  if (shift.endAt === null) {
    return joinDetails(start, "not clocked off");
  }
  return joinDetails(
    `${start}–${formatFinish(shift)}`,
    shift.breakMinutes > 0 && `${formatMinutes(shift.breakMinutes)} break`,
    formatHours(shift.centihours),
  );
}

/** Formats as `2.00 h at time and a half and 0.50 h at double time`. */
export function formatOvertime({ timeAndAHalfCentihours, doubleTimeCentihours }: Overtime): string {
  const parts = [
    { centihours: timeAndAHalfCentihours, rate: "time and a half" },
    { centihours: doubleTimeCentihours, rate: "double time" },
  ]
    .filter((part) => part.centihours > 0)
    .map((part) => `${formatHours(part.centihours)} at ${part.rate}`);
  return parts.length > 0 ? formatList(parts) : "No overtime";
}
