import { getRouteKey, includesOtherHome } from "@utebook/domain/tripLegs";
import { isTripSuggested } from "@utebook/domain/trips";
import { eq, or } from "drizzle-orm";
import type { z } from "zod";

import type { Database } from "../database/database";
import { findJob } from "../jobs/store";
import { type EntityDefinition, RejectionError } from "../sync/entityDefinition";
import { tripPayloadSchema, tripSchema } from "./schemas";
import { enqueueWorkDay } from "./suggestionQueue";
import { type TripRow, trips } from "./tables";
import {
  deleteTrip,
  findTrip,
  listPendingDays,
  listSuggestedTrips,
  saveTripState,
  TRIP_ENTITY_KEY,
  upsertTrip,
  withdrawSuggestion,
} from "./tripStore";
import { resolveVehicleId } from "./vehicleStore";

/** Returns `trip` with each merged job replaced by the job that it was merged into. */
function resolveLocations(database: Database, trip: TripRow): TripRow {
  const resolveLocationId = (locationId: string | null): string | null =>
    locationId && (findJob(database, locationId)?.mergedIntoJobId ?? locationId);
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

function saveSuggestedTrip(database: Database, trip: TripRow): void {
  const workDay = { workerId: trip.workerId, workDate: trip.date };
  // A trip that the office withdrew, or lost in a restore, replaces any newer suggestion of it now,
  // because the phone's next pull comes before the queue is processed.
  if (!findTrip(database, trip.id)) {
    const duplicate = listSuggestedTrips(database, workDay).find(
      (other) => other.decision === "pending" && getRouteKey(other) === getRouteKey(trip),
    );
    if (duplicate) {
      withdrawSuggestion(database, duplicate);
    }
  }
  upsertTrip(database, trip);
  // The other undecided trips between these locations can take this one's distance.
  for (const changedDay of [workDay, ...listPendingDays(database, trip)]) {
    enqueueWorkDay(database, changedDay);
  }
}

export const tripEntity: EntityDefinition<TripRow, z.infer<typeof tripPayloadSchema>> = {
  ...TRIP_ENTITY_KEY,
  recordSchema: tripSchema,
  findRecord: ({ database }, tripId) => findTrip(database, tripId),
  writer: {
    payloadSchema: tripPayloadSchema,
    getLockMessage: () => null,
    saveRecord({ database }, { entityId, workerId }, payload) {
      if (includesOtherHome(payload, workerId)) {
        throw new RejectionError("forbidden", "A trip can’t use another worker’s home.");
      }
      const vehicleId = resolveVehicleId(database, payload.vehicleId);
      const trip = { ...payload, id: entityId, workerId, vehicleId };
      if (isTripSuggested(trip)) {
        saveSuggestedTrip(database, resolveLocations(database, trip));
      } else {
        upsertTrip(database, trip);
      }
    },
    deleteRecord: ({ database }, { entityId }) => deleteTrip(database, entityId),
  },
};
