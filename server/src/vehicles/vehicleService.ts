import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { type Database, runInTransaction } from "../database/database";
import { createFieldError, RequestError } from "../http/errors";
import { reassignDrivers } from "./assignments";
import { moveVehicleReadings } from "./readingStore";
import type { VehicleFields } from "./schemas";
import { trips, type VehicleRow } from "./tables";
import { saveTripState } from "./tripStore";
import { getVehicle, listVehicles, saveVehicle } from "./vehicleStore";

function normalizeRegistration(registration: string): string {
  return registration.replace(/[\s-]/g, "").toUpperCase();
}

/** Personalised plates move between vehicles, so only current vehicles must differ. */
function requireUniqueRegistration(database: Database, vehicle: VehicleRow): void {
  const registration = normalizeRegistration(vehicle.registration);
  const duplicate = listVehicles(database)
    .filter((other) => other.id !== vehicle.id && !other.isArchived && !other.isPlaceholder)
    .find((other) => normalizeRegistration(other.registration) === registration);
  if (duplicate && !vehicle.isArchived) {
    throw createFieldError("registration", `The ${duplicate.model} already has this registration.`);
  }
}

function saveNamedVehicle(database: Database, vehicle: VehicleRow): VehicleRow {
  requireUniqueRegistration(database, vehicle);
  return saveVehicle(database, { ...vehicle, registration: vehicle.registration.toUpperCase() });
}

export function createVehicle(database: Database, fields: VehicleFields): VehicleRow {
  return saveNamedVehicle(database, {
    ...fields,
    id: randomUUID(),
    isArchived: false,
    isPlaceholder: false,
    mergedIntoVehicleId: null,
  });
}

/** Saving a placeholder makes it an ordinary vehicle. */
export function updateVehicle(
  database: Database,
  vehicleId: string,
  fields: VehicleFields,
): VehicleRow {
  const vehicle = getVehicle(database, vehicleId);
  return saveNamedVehicle(database, { ...vehicle, ...fields, isPlaceholder: false });
}

/** An archived vehicle keeps its log book and stops being anyone's usual vehicle. */
export function setVehicleArchived(
  database: Database,
  vehicleId: string,
  isArchived: boolean,
): VehicleRow {
  return runInTransaction(database, () => {
    if (isArchived) {
      reassignDrivers(database, vehicleId, null);
    }
    return saveNamedVehicle(database, { ...getVehicle(database, vehicleId), isArchived });
  });
}

/** Moves a placeholder's readings, trips and drivers to another vehicle, and returns the latter. */
export function mergeVehicle(database: Database, sourceId: string, targetId: string): VehicleRow {
  const sourceVehicle = getVehicle(database, sourceId);
  const targetVehicle = getVehicle(database, targetId);
  if (!sourceVehicle.isPlaceholder) {
    const message = "Only an unknown vehicle can be merged.";
    throw new RequestError(409, { code: "vehicleNotPlaceholder", message });
  }
  if (targetVehicle.isPlaceholder) {
    throw createFieldError("targetVehicleId", "Choose a vehicle that has its details.");
  }
  runInTransaction(database, () => {
    saveVehicle(database, { ...sourceVehicle, mergedIntoVehicleId: targetId });
    reassignDrivers(database, sourceId, targetId);
    moveVehicleReadings(database, sourceId, targetId);
    for (const trip of database.select().from(trips).where(eq(trips.vehicleId, sourceId)).all()) {
      saveTripState(database, { ...trip, vehicleId: targetId });
    }
  });
  return targetVehicle;
}
