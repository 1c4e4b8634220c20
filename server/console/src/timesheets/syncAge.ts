import { getLocalDate, getWeekEndDate } from "@utebook/domain/localDate";
import dayjs from "dayjs";

import type { Schemas } from "../api/types";

const STALE_SYNC_HOURS = 24;

export function isSyncRecent(lastSyncAt: string, now: Date): boolean {
  return dayjs(now).diff(lastSyncAt, "hours") < STALE_SYNC_HOURS;
}

/** Returns true if the week has started and the last sync is a day old and precedes the week's end. */
export function isSyncStale(
  { lastSyncAt, weekStartDate }: Schemas["Timesheet"],
  now: Date,
): boolean {
  return (
    lastSyncAt !== null &&
    weekStartDate <= getLocalDate(now) &&
    getLocalDate(new Date(lastSyncAt)) <= getWeekEndDate(weekStartDate) &&
    !isSyncRecent(lastSyncAt, now)
  );
}
