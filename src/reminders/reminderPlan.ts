import moment from "moment";

import type { LocalNotification } from "../device/notifications";
import type { Shift } from "../entities/shift";
import type { ReminderKind } from "../session/reminderControls";
import { findOpenBreak, findOpenShift, getClockOnTime } from "../timesheets/openShift";
import { formatTime } from "../ui/dateFormats";

export const LONG_SHIFT_HOURS = 10;
export const LONG_BREAK_MINUTES = 60;
export const UNSENT_WORK_DAYS = 3;

/** Everything about the worker's records that decides the reminders. */
export interface WorkStatus {
  clockedOnAt: string | null;
  breakStartAt: string | null;
  hasUnsentWork: boolean;
}

type Reminder = Omit<LocalNotification, "id">;

export function getWorkStatus(shifts: readonly Shift[], hasUnsentWork: boolean): WorkStatus {
  const openShift = findOpenShift(shifts);
  const openBreak = openShift && findOpenBreak(openShift);
  return {
    clockedOnAt: openShift ? getClockOnTime(openShift, shifts) : null,
    breakStartAt: openBreak?.startAt ?? null,
    hasUnsentWork,
  };
}

/** Returns the reminder of `kind` that `status` calls for, if any. It can be past due. */
export function planReminder(
  kind: ReminderKind,
  { clockedOnAt, breakStartAt, hasUnsentWork }: WorkStatus,
  now: string,
): Reminder | null {
  if (kind === "longShift" && clockedOnAt) {
    return {
      title: "Still working?",
      body: `You’ve been clocked on since ${formatTime(clockedOnAt)}. Clock off if you’ve finished.`,
      dueAt: moment(clockedOnAt).add(LONG_SHIFT_HOURS, "hours").toISOString(),
    };
  }
  if (kind === "longBreak" && breakStartAt) {
    return {
      title: "Still on your break?",
      body: `It started at ${formatTime(breakStartAt)}. Resume if you’re back at work.`,
      dueAt: moment(breakStartAt).add(LONG_BREAK_MINUTES, "minutes").toISOString(),
    };
  }
  if (kind === "unsentWork" && hasUnsentWork) {
    return {
      title: "The office is missing some of your work",
      body: `It’s been waiting ${UNSENT_WORK_DAYS} days. Open Utebook on the office Wi-Fi to send it.`,
      dueAt: moment(now).add(UNSENT_WORK_DAYS, "days").toISOString(),
    };
  }
  return null;
}
