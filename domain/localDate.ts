/** A calendar date with no time zone, formatted as YYYY-MM-DD. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;
export const MONDAY = 1;

export const MS_PER_DAY = 86_400_000;

function formatUtcDate(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns the calendar date of `instant` in the runtime's time zone. */
export function getLocalDate(instant: Date): LocalDate {
  return formatUtcDate(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStartDate(date: LocalDate, weekStartsOn: number): LocalDate {
  const dayIndex = (getWeekday(date) - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -dayIndex);
}

export function getWeekEndDate(weekStartDate: LocalDate): LocalDate {
  return addDays(weekStartDate, DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStartDate: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(weekStartDate, dayIndex));
}
