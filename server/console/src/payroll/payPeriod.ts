import { addDays, DAYS_PER_WEEK, getWeekday, type LocalDate } from "@utebook/domain/localDate";

interface PeriodEndDates {
  lastWeekEndDate: LocalDate;
  /** Today or later. */
  thisWeekEndDate: LocalDate;
  /** Never after today, because an export cannot be deleted and would include leave not yet taken. */
  defaultEndDate: LocalDate;
}

/** `selectedEndDate` is the last day of the week that the owner had open in Timesheets. */
export function getPeriodEndDates(selectedEndDate: LocalDate, today: LocalDate): PeriodEndDates {
  const remainingDayCount =
    (getWeekday(selectedEndDate) - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const thisWeekEndDate = addDays(today, remainingDayCount);
  const lastWeekEndDate = addDays(thisWeekEndDate, -DAYS_PER_WEEK);
  return {
    lastWeekEndDate,
    thisWeekEndDate,
    defaultEndDate: selectedEndDate <= today ? selectedEndDate : lastWeekEndDate,
  };
}
