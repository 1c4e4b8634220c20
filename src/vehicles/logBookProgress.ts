import { DAYS_PER_WEEK, type LocalDate } from "@utebook/domain/localDate";
import {
  getPeriodEnding,
  getPeriodStarting,
  isInPeriod,
  LOG_BOOK_WEEK_COUNT,
  type Period,
} from "@utebook/domain/logBook";
import moment from "moment";

interface LogBookProgress {
  period: Period;
  /** `week 9 of 12` or `last 12 weeks` */
  periodLabel: string;
}

/** Returns the office's log book period while it runs, and otherwise the 12 weeks to `today`. */
export function getLogBookProgress(startDate: LocalDate | null, today: LocalDate): LogBookProgress {
  if (startDate === null || !isInPeriod(today, getPeriodStarting(startDate))) {
    return { period: getPeriodEnding(today), periodLabel: `last ${LOG_BOOK_WEEK_COUNT} weeks` };
  }
  const weekNumber = Math.floor(moment(today).diff(startDate, "days") / DAYS_PER_WEEK) + 1;
  return {
    period: getPeriodStarting(startDate),
    periodLabel: `week ${weekNumber} of ${LOG_BOOK_WEEK_COUNT}`,
  };
}
