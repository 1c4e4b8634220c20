import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { useSearchParams } from "react-router";
import { z } from "zod/mini";

/** Keeps the date in the URL. A missing or invalid `date` parameter selects today. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const selectedDate = z.iso.date().safeParse(searchParams.get("date")).data;
  return [selectedDate ?? getLocalDate(new Date()), (date) => setSearchParams({ date })];
}
