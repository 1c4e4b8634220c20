import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import dayjs from "dayjs";

interface ExportPeriod {
  fromDate: LocalDate;
  toDate: LocalDate;
}

interface PeriodCounts {
  /** Invoices in the period that are in no earlier file. */
  unexportedCount: number;
  /** Invoices in the period that are in an earlier file. */
  exportedCount: number;
  /** Invoices outside the period that are in no earlier file. */
  outsidePeriodCount: number;
}

/** Spans `unexportedDates`, which are in ascending order, or this month when there are none. */
export function getDefaultPeriod(unexportedDates: LocalDate[], today: LocalDate): ExportPeriod {
  return {
    fromDate: unexportedDates[0] ?? getLocalDate(dayjs(today).startOf("month").toDate()),
    toDate: unexportedDates.at(-1) ?? today,
  };
}

/** `invoiceCount` is the number of invoices in the period, exported or not. */
export function getPeriodCounts(
  { fromDate, toDate }: ExportPeriod,
  invoiceCount: number,
  unexportedDates: LocalDate[],
): PeriodCounts {
  const unexportedCount = unexportedDates.filter(
    (date) => date >= fromDate && date <= toDate,
  ).length;
  return {
    unexportedCount,
    exportedCount: invoiceCount - unexportedCount,
    outsidePeriodCount: unexportedDates.length - unexportedCount,
  };
}
