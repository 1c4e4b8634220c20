import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { formatCount } from "@utebook/domain/textFormats";
import dayjs from "dayjs";

interface ExportPeriod {
  fromDate: LocalDate;
  toDate: LocalDate;
}

/** Spans `unexportedDates`, which are in ascending order, or this month when there are none. */
export function getDefaultPeriod(unexportedDates: LocalDate[], today: LocalDate): ExportPeriod {
  return {
    fromDate: unexportedDates[0] ?? getLocalDate(dayjs(today).startOf("month").toDate()),
    toDate: unexportedDates.at(-1) ?? today,
  };
}

/** Reports what an export of `period`, which holds `invoiceCount` invoices, omits or repeats. */
export function listPeriodWarnings(
  { fromDate, toDate }: ExportPeriod,
  invoiceCount: number,
  unexportedDates: LocalDate[],
): string[] {
  const includedCount = unexportedDates.filter((date) => date >= fromDate && date <= toDate).length;
  const omittedCount = unexportedDates.length - includedCount;
  const repeatedCount = invoiceCount - includedCount;
  return [
    omittedCount > 0 &&
      `These dates leave out ${formatCount(omittedCount, "invoice")} that you haven’t exported.`,
    repeatedCount > 0 &&
      `These dates include ${formatCount(repeatedCount, "invoice")} that you’ve already exported.`,
  ].filter((warning) => warning !== false);
}
