import { START_LOCATIONS } from "@utebook/domain/tripLegs";
import { TRIP_DECISIONS } from "@utebook/domain/trips";
import { z } from "zod";

import type { ApiSchemas } from "../api/types";
import type { EntityDefinition, LocalRecord } from "../sync/entityDefinition";

export type Vehicle = ApiSchemas["Vehicle"];
export type OdometerReading = ApiSchemas["OdometerReading"];
export type LocalReading = LocalRecord<OdometerReading>;
export type Trip = ApiSchemas["Trip"];
export type LocalTrip = LocalRecord<Trip>;

export const vehicleEntity: EntityDefinition<Vehicle> = {
  name: "vehicle",
  schema: z.object({
    id: z.string(),
    make: z.string(),
    model: z.string(),
    registration: z.string(),
    engineCapacity: z.string(),
    logBookStartDate: z.string().nullable(),
    isArchived: z.boolean(),
    isPlaceholder: z.boolean(),
  }),
};

/** The worker's usual vehicle, under the worker's id. */
export const assignmentEntity: EntityDefinition<ApiSchemas["VehicleAssignment"]> = {
  name: "vehicleAssignment",
  schema: z.object({
    id: z.string(),
    vehicleId: z.string().nullable(),
    startLocation: z.enum(START_LOCATIONS),
  }),
};

export const readingEntity: EntityDefinition<OdometerReading> = {
  name: "odometerReading",
  schema: z.object({
    id: z.string(),
    vehicleId: z.string(),
    workerId: z.string().nullable(),
    km: z.number(),
    at: z.string(),
    date: z.string(),
    note: z.string(),
    photoId: z.string().nullable(),
  }),
};

export const tripEntity: EntityDefinition<Trip> = {
  name: "trip",
  schema: z.object({
    id: z.string(),
    workerId: z.string(),
    vehicleId: z.string(),
    date: z.string(),
    legIndex: z.number().nullable(),
    fromLocationId: z.string().nullable(),
    toLocationId: z.string().nullable(),
    fromLabel: z.string(),
    toLabel: z.string(),
    km: z.number().nullable(),
    decision: z.enum(TRIP_DECISIONS),
    purpose: z.string(),
  }),
};

export const VEHICLE_ENTITIES: EntityDefinition[] = [
  vehicleEntity,
  assignmentEntity,
  readingEntity,
  tripEntity,
];
