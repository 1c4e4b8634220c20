import type { LocalDate } from "@utebook/domain/localDate";
import dayjs from "dayjs";

/** Formats as `11 Jan 2027`. A log book is kept for years, so the year is never left out. */
export function formatFullDate(date: LocalDate): string {
  return dayjs(date).format("D MMM YYYY");
}
