import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { useSearchParams } from "react-router";
import { z } from "zod/mini";

/** Keeps the date in the URL. A missing or invalid `date` parameter selects today. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const selectedDate = z.iso.date().safeParse(searchParams.get("date")).data;

  function setDate(date: LocalDate): void {
    // Without flushSync, a second click on a week arrow would step from the previous render's date.
    setSearchParams({ date }, { flushSync: true });
  }

  return [selectedDate ?? getLocalDate(new Date()), setDate];
}
