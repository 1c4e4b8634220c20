import { compareStrings, groupBy } from "@utebook/domain/collections";
import { type LogBook, ODOMETER_FLAG_LABELS } from "@utebook/domain/logBook";
import { formatKm } from "@utebook/domain/odometer";
import { sortTrips } from "@utebook/domain/trips";
import moment from "moment";

import type { LocalReading, LocalTrip } from "../entities/vehicles";
import { formatShortDate } from "../ui/dateFormats";
import type { ListSection } from "../ui/GroupedList";
import type { LogBookState } from "./useLogBook";

export type LogBookItem = LocalReading | LocalTrip;

function formatDayDetail({ flag, businessKm }: LogBook["days"][number]): string {
  return flag ? ODOMETER_FLAG_LABELS[flag] : `${formatKm(businessKm)} business`;
}

/** Returns a section for each day, latest first: its first reading, its trips, its other readings. */
export function listLogBookSections(
  { logBook, readings, trips }: LogBookState,
  currentYear: number,
): ListSection<LogBookItem>[] {
  const details = new Map(logBook.days.map((day) => [day.date, formatDayDetail(day)]));
  const readingsByDate = groupBy(readings, (reading) => reading.date);
  const decidedTrips = sortTrips(trips.filter((trip) => trip.decision !== "pending"));
  const tripsByDate = groupBy(decidedTrips, (trip) => trip.date);
  return [...new Set([...readingsByDate.keys(), ...tripsByDate.keys()])]
    .sort((left, right) => compareStrings(right, left))
    .map((date) => {
      const dayReadings = readingsByDate.get(date) ?? [];
      const dayTrips = tripsByDate.get(date) ?? [];
      const year = moment(date).year();
      return {
        title: year === currentYear ? formatShortDate(date) : `${formatShortDate(date)} ${year}`,
        detail: details.get(date),
        items: [...dayReadings.slice(0, 1), ...dayTrips, ...dayReadings.slice(1)],
      };
    });
}
