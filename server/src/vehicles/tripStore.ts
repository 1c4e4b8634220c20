import type { Route } from "@utebook/domain/tripLegs";
import { and, desc, eq, inArray, isNotNull, or, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineFind, defineStatement, defineUpsert } from "../database/statements";
import type { EntityKey } from "../sync/entityDefinition";
import { publishState } from "../sync/recordVersions";
import { type TripRow, trips, type WorkDay } from "./tables";

export const TRIP_ENTITY_KEY: EntityKey = { name: "trip", isShared: false };

export const upsertTrip = defineUpsert(trips, [trips.id]);

const FROM_ID = sql.placeholder("fromLocationId");
const TO_ID = sql.placeholder("toLocationId");
const EITHER_DIRECTION = or(
  and(eq(trips.fromLocationId, FROM_ID), eq(trips.toLocationId, TO_ID)),
  and(eq(trips.fromLocationId, TO_ID), eq(trips.toLocationId, FROM_ID)),
);

export const findTrip = defineFind(trips, [trips.id]);

const getSuggestedTripsStatement = defineStatement((database) =>
  database
    .select()
    .from(trips)
    .where(
      and(
        eq(trips.workerId, sql.placeholder("workerId")),
        eq(trips.date, sql.placeholder("workDate")),
        isNotNull(trips.legIndex),
      ),
    )
    .orderBy(trips.legIndex)
    .prepare(),
);

const getLastConfirmedStatement = defineStatement((database) =>
  database
    .select({ km: trips.km })
    .from(trips)
    .where(and(EITHER_DIRECTION, inArray(trips.decision, ["business", "private"])))
    .orderBy(desc(trips.date), desc(trips.legIndex))
    .limit(1)
    .prepare(),
);

const getPendingDaysStatement = defineStatement((database) =>
  database
    .select({ workerId: trips.workerId, workDate: trips.date })
    .from(trips)
    .where(and(EITHER_DIRECTION, eq(trips.decision, "pending")))
    .prepare(),
);

/** Returns a day's suggested trips, decided or not, in driving order. */
export function listSuggestedTrips(database: Database, workDay: WorkDay): TripRow[] {
  return getSuggestedTripsStatement(database).all(workDay);
}

/** Returns the distance of the latest confirmed trip on `route`, in either direction. */
export function findLastConfirmedKm(database: Database, route: Route): number | null {
  return getLastConfirmedStatement(database).get(route)?.km ?? null;
}

/** Returns the days that have an undecided trip on `route`, in either direction. */
export function listPendingDays(database: Database, route: Route): WorkDay[] {
  return getPendingDaysStatement(database).all(route);
}

// The office adds no change id to a trip, so a worker's offline decision never conflicts with it.
function publishTrip(database: Database, trip: TripRow): void {
  publishState(database, {
    entity: TRIP_ENTITY_KEY,
    entityId: trip.id,
    ownerWorkerId: trip.workerId,
  });
}

export function saveTripState(database: Database, trip: TripRow): void {
  upsertTrip(database, trip);
  publishTrip(database, trip);
}

/** The caller publishes the change. */
export function deleteTrip(database: Database, tripId: string): void {
  database.delete(trips).where(eq(trips.id, tripId)).run();
}

export function withdrawSuggestion(database: Database, trip: TripRow): void {
  deleteTrip(database, trip.id);
  publishTrip(database, trip);
}
