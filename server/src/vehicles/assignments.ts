import { addDays, getLocalDate } from "@utebook/domain/localDate";
import { eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { defineFind, defineUpsert } from "../database/statements";
import { createFieldError } from "../http/errors";
import type { EntityKey } from "../sync/entityDefinition";
import { publishState } from "../sync/recordVersions";
import { getWorker } from "../workers/service";
import { enqueueWorkDay } from "./suggestionQueue";
import { type AssignmentRow, vehicleAssignments } from "./tables";
import { getVehicle } from "./vehicleStore";

export const ASSIGNMENT_ENTITY_KEY: EntityKey = { name: "vehicleAssignment", isShared: false };

const BACKFILL_DAY_COUNT = 7;

const upsertAssignment = defineUpsert(vehicleAssignments, [vehicleAssignments.workerId]);

const findAssignment = defineFind(vehicleAssignments, [vehicleAssignments.workerId]);

export function getAssignment(database: Database, workerId: string): AssignmentRow {
  const assignment = findAssignment(database, workerId);
  return assignment ?? { workerId, vehicleId: null, startLocation: "depot" };
}

function saveAssignment(database: Database, assignment: AssignmentRow): void {
  const { workerId } = assignment;
  upsertAssignment(database, assignment);
  publishState(database, {
    entity: ASSIGNMENT_ENTITY_KEY,
    entityId: workerId,
    ownerWorkerId: workerId,
  });
}

/** Sets a worker's usual vehicle and start location, and suggests trips for the past week. */
export function assignVehicle(
  { database, getCurrentTime }: OfficeContext,
  assignment: AssignmentRow,
): void {
  const { id: workerId } = getWorker(database, assignment.workerId);
  if (assignment.vehicleId !== null && getVehicle(database, assignment.vehicleId).isArchived) {
    throw createFieldError("vehicleId", "That vehicle is archived.");
  }
  const today = getLocalDate(new Date(getCurrentTime()));
  runInTransaction(database, () => {
    saveAssignment(database, assignment);
    for (let dayOffset = 0; dayOffset < BACKFILL_DAY_COUNT; dayOffset += 1) {
      enqueueWorkDay(database, { workerId, workDate: addDays(today, -dayOffset) });
    }
  });
}

export function reassignDrivers(
  database: Database,
  sourceVehicleId: string,
  targetVehicleId: string | null,
): void {
  const assignments = database
    .select()
    .from(vehicleAssignments)
    .where(eq(vehicleAssignments.vehicleId, sourceVehicleId))
    .all();
  for (const assignment of assignments) {
    saveAssignment(database, { ...assignment, vehicleId: targetVehicleId });
  }
}
