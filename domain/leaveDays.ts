import { addDays, getWeekday, type LocalDate } from "./localDate";

/** One day of a 38 hour week. */
export const STANDARD_DAY_CENTIHOURS = 760;

const SUNDAY = 0;
const SATURDAY = 6;

export interface LeaveDay {
  date: LocalDate;
  centihours: number;
}

/** Returns the dates from `fromDate` to `toDate` inclusive. */
export function listDates(fromDate: LocalDate, toDate: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = fromDate; Date.parse(date) <= Date.parse(toDate); date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/** Returns the Mondays to Fridays from `fromDate` to `toDate` inclusive. */
export function listWeekdays(fromDate: LocalDate, toDate: LocalDate): LocalDate[] {
  return listDates(fromDate, toDate).filter(
    (date) => ![SATURDAY, SUNDAY].includes(getWeekday(date)),
  );
}

export function getProposedCentihours(fromDate: LocalDate, toDate: LocalDate): number {
  return listWeekdays(fromDate, toDate).length * STANDARD_DAY_CENTIHOURS;
}

/**
 * Divides `centihours` evenly over the period's weekdays, or over all its days when it has none.
 * The earliest days take the remainder, so the result adds up to `centihours` exactly.
 */
export function splitLeaveByDay(
  fromDate: LocalDate,
  toDate: LocalDate,
  centihours: number,
): LeaveDay[] {
  const weekdays = listWeekdays(fromDate, toDate);
  const dates = weekdays.length > 0 ? weekdays : listDates(fromDate, toDate);
  const quotient = Math.floor(centihours / dates.length);
  const remainder = centihours % dates.length;
  return dates.map((date, index) => ({ date, centihours: quotient + (index < remainder ? 1 : 0) }));
}
