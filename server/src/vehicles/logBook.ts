import { addDays } from "@utebook/domain/localDate";
import { buildLogBook, type Period } from "@utebook/domain/logBook";
import { and, between, eq, getTableColumns } from "drizzle-orm";

import type { Database } from "../database/database";
import { createFieldError } from "../http/errors";
import { workers } from "../workers/tables";
import type { VehicleLogBook } from "./logBookSchemas";
import { odometerReadings, trips } from "./tables";
import { getVehicle } from "./vehicleStore";

const MAX_PERIOD_DAYS = 366;

function requireValidPeriod({ fromDate, toDate }: Period): void {
  if (toDate < fromDate) {
    throw createFieldError("toDate", "The period can’t end before it starts.");
  }
  if (fromDate <= addDays(toDate, -MAX_PERIOD_DAYS)) {
    throw createFieldError("toDate", "Choose a period of one year or less.");
  }
}

export function getLogBook(database: Database, vehicleId: string, period: Period): VehicleLogBook {
  requireValidPeriod(period);
  const { fromDate, toDate } = period;
  const vehicle = getVehicle(database, vehicleId);
  const periodReadings = database
    .select()
    .from(odometerReadings)
    .where(
      and(
        eq(odometerReadings.vehicleId, vehicleId),
        between(odometerReadings.date, fromDate, toDate),
      ),
    )
    .all();
  const periodTrips = database
    .select({ ...getTableColumns(trips), workerName: workers.displayName })
    .from(trips)
    .innerJoin(workers, eq(workers.id, trips.workerId))
    .where(and(eq(trips.vehicleId, vehicleId), between(trips.date, fromDate, toDate)))
    .all();
  return {
    ...buildLogBook(period, periodReadings, periodTrips),
    vehicle,
    pendingTripCount: periodTrips.filter((trip) => trip.decision === "pending").length,
  };
}
