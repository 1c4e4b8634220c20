import { addDays } from "@utebook/domain/localDate";
import { buildLogBook, ODOMETER_FLAGS, type Period } from "@utebook/domain/logBook";
import { and, between, eq, getTableColumns } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "../database/database";
import { createFieldError } from "../http/errors";
import { localDateSchema } from "../http/schemas";
import { workers } from "../workers/tables";
import { readingFieldsSchema, tripSchema, vehicleSchema } from "./schemas";
import { odometerReadings, trips } from "./tables";
import { getVehicle } from "./vehicleStore";

const MAX_PERIOD_DAYS = 366;

const spanReadingSchema = readingFieldsSchema.omit({ note: true }).nullable();

const spanShape = {
  openingReading: spanReadingSchema,
  closingReading: spanReadingSchema,
  odometerKm: z.number().nullable(),
  businessKm: z.number(),
  flag: z.enum(ODOMETER_FLAGS).nullable(),
};

const logBookDaySchema = z
  .object({
    ...spanShape,
    date: localDateSchema,
    privateKm: z.number(),
    trips: z.array(z.object({ ...tripSchema.shape, workerName: z.string() })),
  })
  .meta({ id: "LogBookDay" });

export const logBookSchema = z
  .object({
    ...spanShape,
    vehicle: vehicleSchema,
    fromDate: localDateSchema,
    toDate: localDateSchema,
    days: z.array(logBookDaySchema),
    unmeasuredBusinessKm: z.number().describe("Outside the opening and closing readings’ days."),
    businessPercent: z.number().nullable(),
    pendingTripCount: z.number(),
  })
  .meta({ id: "LogBook" });

export type VehicleLogBook = z.infer<typeof logBookSchema>;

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
