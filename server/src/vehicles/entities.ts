import type { z } from "zod";

import type { EntityDefinition } from "../sync/entityDefinition";
import { ASSIGNMENT_ENTITY_KEY, getAssignment } from "./assignments";
import { deleteReading, findReading, READING_ENTITY_KEY, upsertReading } from "./readingStore";
import { assignmentSchema, readingPayloadSchema, readingSchema, vehicleSchema } from "./schemas";
import type { ReadingRow } from "./tables";
import { findVehicle, resolveVehicleId, VEHICLE_ENTITY_KEY } from "./vehicleStore";

export const vehicleEntity: EntityDefinition<z.infer<typeof vehicleSchema>> = {
  ...VEHICLE_ENTITY_KEY,
  recordSchema: vehicleSchema,
  findRecord: ({ database }, vehicleId) => findVehicle(database, vehicleId),
};

export const assignmentEntity: EntityDefinition<z.infer<typeof assignmentSchema>> = {
  ...ASSIGNMENT_ENTITY_KEY,
  recordSchema: assignmentSchema,
  findRecord: ({ database }, workerId) => ({ id: workerId, ...getAssignment(database, workerId) }),
};

export const readingEntity: EntityDefinition<ReadingRow, z.infer<typeof readingPayloadSchema>> = {
  ...READING_ENTITY_KEY,
  recordSchema: readingSchema,
  findRecord: ({ database }, readingId) => findReading(database, readingId),
  writer: {
    payloadSchema: readingPayloadSchema,
    getLockMessage: () => null,
    // A lower reading is stored and flagged, because an offline phone lacks other phones' readings.
    saveRecord({ database }, { entityId, workerId }, payload) {
      const vehicleId = resolveVehicleId(database, payload.vehicleId);
      upsertReading(database, { ...payload, id: entityId, workerId, vehicleId });
    },
    deleteRecord: ({ database }, { entityId }) => deleteReading(database, entityId),
  },
};
