import { isNull, sql } from "drizzle-orm";

import { type Database, runInTransaction } from "../database/database";
import { defineFind, defineUpsert } from "../database/statements";
import { requireRow } from "../http/errors";
import type { EntityKey } from "../sync/entityDefinition";
import { publishState } from "../sync/recordVersions";
import { type VehicleRow, vehicles } from "./tables";

export const VEHICLE_ENTITY_KEY: EntityKey = { name: "vehicle", isShared: true };

const upsertVehicle = defineUpsert(vehicles, [vehicles.id]);

const findVehicleRow = defineFind(vehicles, [vehicles.id]);

/** Returns undefined for a vehicle that is unknown or was merged into another. */
export function findVehicle(database: Database, vehicleId: string): VehicleRow | undefined {
  const vehicle = findVehicleRow(database, vehicleId);
  return vehicle?.mergedIntoVehicleId === null ? vehicle : undefined;
}

export function getVehicle(database: Database, vehicleId: string): VehicleRow {
  return requireRow(findVehicle(database, vehicleId), "vehicle");
}

export function listVehicles(database: Database): VehicleRow[] {
  return database
    .select()
    .from(vehicles)
    .where(isNull(vehicles.mergedIntoVehicleId))
    .orderBy(sql`${vehicles.model} collate nocase`, vehicles.registration)
    .all();
}

export function saveVehicle(database: Database, vehicle: VehicleRow): VehicleRow {
  runInTransaction(database, () => {
    upsertVehicle(database, vehicle);
    publishState(database, {
      entity: VEHICLE_ENTITY_KEY,
      entityId: vehicle.id,
      ownerWorkerId: null,
    });
  });
  return vehicle;
}

/**
 * Returns the id of the vehicle that a phone's record belongs to. It follows a merge, and creates
 * a placeholder for an unknown `vehicleId`, so that no record is refused for lack of a vehicle.
 */
export function resolveVehicleId(database: Database, vehicleId: string): string {
  const vehicle = findVehicleRow(database, vehicleId);
  if (!vehicle) {
    saveVehicle(database, {
      id: vehicleId,
      make: "",
      model: "Unknown vehicle",
      registration: "",
      engineCapacity: "",
      logBookStartDate: null,
      isArchived: false,
      isPlaceholder: true,
      mergedIntoVehicleId: null,
    });
  }
  return vehicle?.mergedIntoVehicleId ?? vehicleId;
}
