import { getLocalDate } from "@utebook/domain/localDate";
import { buildLogBook, type LogBook } from "@utebook/domain/logBook";
import { useMemo } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import { type LocalReading, type LocalTrip, tripEntity, type Vehicle } from "../entities/vehicles";
import { useRecords } from "../session/useRecords";
import { getLogBookProgress } from "./logBookProgress";
import { useReadings } from "./useVehicleRecords";

export interface LogBookState {
  logBook: LogBook;
  periodLabel: string;
  /** All of the vehicle's readings, in or out of the period. */
  readings: LocalReading[];
  /** All of this worker's trips in the vehicle. */
  trips: LocalTrip[];
}

export function useLogBook({ id, logBookStartDate }: Vehicle): LogBookState {
  const today = getLocalDate(new Date(useCurrentTime()));
  const readings = useReadings(id);
  const allTrips = useRecords(tripEntity);
  return useMemo(() => {
    const { period, periodLabel } = getLogBookProgress(logBookStartDate, today);
    const trips = allTrips.filter((trip) => trip.vehicleId === id);
    return { logBook: buildLogBook(period, readings, trips), periodLabel, readings, trips };
  }, [allTrips, id, logBookStartDate, readings, today]);
}
