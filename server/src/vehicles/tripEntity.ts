import { getRouteKey, includesOtherHome } from "@utebook/domain/tripLegs";
import { isTripSuggested } from "@utebook/domain/trips";
import type { z } from "zod";

import type { Database } from "../database/database";
import { type EntityDefinition, RejectionError } from "../sync/entityDefinition";
import { resolveLocations } from "./mergedJobs";
import { tripPayloadSchema, tripSchema } from "./schemas";
import { enqueueWorkDay } from "./suggestionQueue";
import type { TripRow } from "./tables";
import {
  deleteTrip,
  findTrip,
  listPendingDays,
  listSuggestedTrips,
  TRIP_ENTITY_KEY,
  upsertTrip,
  withdrawSuggestion,
} from "./tripStore";
import { resolveVehicleId } from "./vehicleStore";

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
