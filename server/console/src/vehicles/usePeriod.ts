import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { getPeriodEnding, getPeriodStarting, type Period } from "@utebook/domain/logBook";
import { useSearchParams } from "react-router";

import { parseDate } from "../ui/dateParsing";

/** Keeps the period in the URL. It defaults to 12 weeks from `startDate`, or up to today. */
export function usePeriod(
  startDate: LocalDate | null,
): [Period, (changes: Partial<Period>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const defaultPeriod = startDate
    ? getPeriodStarting(startDate)
    : getPeriodEnding(getLocalDate(new Date()));
  const period = {
    fromDate: parseDate(searchParams.get("fromDate") ?? defaultPeriod.fromDate) ?? "",
    toDate: parseDate(searchParams.get("toDate") ?? defaultPeriod.toDate) ?? "",
  };

  function updatePeriod(changes: Partial<Period>): void {
    // A deferred render would leave `period` stale when the other date changes straight afterwards.
    setSearchParams({ ...period, ...changes }, { replace: true, flushSync: true });
  }

  return [period, updatePeriod];
}
