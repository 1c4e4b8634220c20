import { eq, or } from "drizzle-orm";

import type { Database } from "../database/database";
import { findCanonicalJob } from "../jobs/store";
import { type TripRow, trips } from "./tables";
import { saveTripState } from "./tripStore";

/** Returns `trip` with each merged job replaced by the job that it was merged into. */
export function resolveLocations(database: Database, trip: TripRow): TripRow {
  const resolveLocationId = (locationId: string | null): string | null =>
    locationId && (findCanonicalJob(database, locationId)?.id ?? locationId);
  return {
    ...trip,
    fromLocationId: resolveLocationId(trip.fromLocationId),
    toLocationId: resolveLocationId(trip.toLocationId),
  };
}

/** Keeps the trips of a merged job matched to its shifts, so that none is suggested again. */
export function moveJobTrips(database: Database, mergedJobId: string): void {
  const jobTrips = database
    .select()
    .from(trips)
    .where(or(eq(trips.fromLocationId, mergedJobId), eq(trips.toLocationId, mergedJobId)))
    .all();
  for (const trip of jobTrips) {
    saveTripState(database, resolveLocations(database, trip));
  }
}
