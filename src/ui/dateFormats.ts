import moment from "moment";

// Each function takes an ISO 8601 instant or a YYYY-MM-DD date, and formats it in local time.

/** `08:00` */
export function formatTime(instant: string): string {
  return moment(instant).format("HH:mm");
}

/** `11 Jan` */
export function formatDayAndMonth(date: string): string {
  return moment(date).format("D MMM");
}

/** `Mon 11 Jan` */
export function formatShortDate(date: string): string {
  return moment(date).format("ddd D MMM");
}

/** `Mon 11 Jan, 15:48` */
export function formatInstant(instant: string): string {
  return `${formatShortDate(instant)}, ${formatTime(instant)}`;
}

/** `Monday 11 January` */
export function formatLongDate(date: string): string {
  return moment(date).format("dddd D MMMM");
}

/** `11 Jan`, `11–17 Jan` or `28 Dec – 3 Jan` */
export function formatDateRange(fromDate: string, toDate: string): string {
  if (moment(fromDate).isSame(toDate, "day")) {
    return formatDayAndMonth(toDate);
  }
  return moment(fromDate).isSame(toDate, "month")
    ? `${moment(fromDate).date()}–${formatDayAndMonth(toDate)}`
    : `${formatDayAndMonth(fromDate)} – ${formatDayAndMonth(toDate)}`;
}

/** `today, 15:48`, `yesterday, 15:48` or `Mon 11 Jan, 15:48` */
export function formatRecentInstant(instant: string, now: string): string {
  const datedFormat = "ddd D MMM, HH:mm";
  return moment(instant).calendar(now, {
    sameDay: "[today], HH:mm",
    lastDay: "[yesterday], HH:mm",
    nextDay: datedFormat,
    lastWeek: datedFormat,
    nextWeek: datedFormat,
    sameElse: datedFormat,
  });
}
