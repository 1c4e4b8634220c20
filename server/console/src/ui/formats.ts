import { getWeekEndDate, type LocalDate } from "@utebook/domain/localDate";
import dayjs from "dayjs";

/** Formats as `08:00`. */
export function formatTime(instant: string): string {
  return dayjs(instant).format("HH:mm");
}

/** Formats a local date or an instant as `Mon 11 Jan`, with the year if it is not the current one. */
export function formatDate(date: string, now = new Date()): string {
  return dayjs(date).format(dayjs(date).isSame(now, "year") ? "ddd D MMM" : "ddd D MMM YYYY");
}

/** Formats as `Mon 11 Jan, 17:05`. */
export function formatDateTime(instant: string): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** Formats as `Mon 11 Jan – Fri 15 Jan`, or as one date when both are equal. */
export function formatDateRange(fromDate: LocalDate, toDate: LocalDate): string {
  return fromDate === toDate
    ? formatDate(fromDate)
    : `${formatDate(fromDate)} – ${formatDate(toDate)}`;
}

/** Formats as `11 Jan 2027`. */
export function formatDateWithYear(date: string): string {
  return dayjs(date).format("D MMM YYYY");
}

/** Formats as `11 January 2027`. */
export function formatLongDate(date: string): string {
  return dayjs(date).format("D MMMM YYYY");
}

/** Formats as `today 06:52`, `yesterday 16:10` or `Wed 6 Jan 11:15`. */
export function formatRelativeTime(instant: string, now = new Date()): string {
  const time = formatTime(instant);
  if (dayjs(now).isSame(instant, "day")) {
    return `today ${time}`;
  }
  if (dayjs(now).subtract(1, "day").isSame(instant, "day")) {
    return `yesterday ${time}`;
  }
  return `${formatDate(instant, now)} ${time}`;
}

/** Formats as `Synced today 06:52` or `Not synced yet`. */
export function formatLastSync(lastSyncAt: string | null, now: Date): string {
  return lastSyncAt === null ? "Not synced yet" : `Synced ${formatRelativeTime(lastSyncAt, now)}`;
}

/** Formats as `11–17 January` or `28 Dec – 3 Jan`, with the year if it is not the current one. */
export function formatWeek(weekStartDate: LocalDate, now = new Date()): string {
  const start = dayjs(weekStartDate);
  const end = dayjs(getWeekEndDate(weekStartDate));
  const range = start.isSame(end, "month")
    ? `${start.format("D")}–${end.format("D MMMM")}`
    : `${start.format("D MMM")} – ${end.format("D MMM")}`;
  return end.isSame(now, "year") ? range : `${range} ${end.year()}`;
}

/** Formats 0 as `Sunday` and 6 as `Saturday`. */
export function formatWeekday(weekday: number): string {
  return dayjs().day(weekday).format("dddd");
}

/** Formats as `Sam, Jo and Mia`. */
export function formatList(items: string[]): string {
  return new Intl.ListFormat("en-AU").format(items);
}
