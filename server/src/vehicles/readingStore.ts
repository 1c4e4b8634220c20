import { desc, eq, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineFind, defineStatement, defineUpsert } from "../database/statements";
import type { EntityKey } from "../sync/entityDefinition";
import { publishState, type RecordReference } from "../sync/recordVersions";
import { odometerReadings, type ReadingRow } from "./tables";

/** Shared, so that every driver's phone checks against the vehicle's last reading. */
export const READING_ENTITY_KEY: EntityKey = { name: "odometerReading", isShared: true };

export const upsertReading = defineUpsert(odometerReadings, [odometerReadings.id]);

export const findReading = defineFind(odometerReadings, [odometerReadings.id]);

const getLatestReadingsStatement = defineStatement((database) =>
  database
    .select()
    .from(odometerReadings)
    .where(eq(odometerReadings.vehicleId, sql.placeholder("vehicleId")))
    .orderBy(desc(odometerReadings.at), desc(odometerReadings.km))
    .limit(sql.placeholder("limit"))
    .offset(sql.placeholder("offset"))
    .prepare(),
);

export function getReadingReference(reading: ReadingRow): RecordReference {
  return { entity: READING_ENTITY_KEY, entityId: reading.id, ownerWorkerId: reading.workerId };
}

/** Returns a vehicle's readings by the time that they were taken, latest first. */
export function listLatestReadings(
  database: Database,
  vehicleId: string,
  { limit, offset = 0 }: { limit: number; offset?: number },
): ReadingRow[] {
  return getLatestReadingsStatement(database).all({ vehicleId, limit, offset });
}

/** The caller publishes the change. */
export function deleteReading(database: Database, readingId: string): void {
  database.delete(odometerReadings).where(eq(odometerReadings.id, readingId)).run();
}

export function moveVehicleReadings(
  database: Database,
  sourceVehicleId: string,
  targetVehicleId: string,
): void {
  const movedReadings = database
    .update(odometerReadings)
    .set({ vehicleId: targetVehicleId })
    .where(eq(odometerReadings.vehicleId, sourceVehicleId))
    .returning()
    .all();
  for (const reading of movedReadings) {
    publishState(database, getReadingReference(reading));
  }
}
