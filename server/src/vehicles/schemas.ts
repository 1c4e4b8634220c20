import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@utebook/domain/limits";
import { MAX_ODOMETER_KM, ODOMETER_MESSAGE } from "@utebook/domain/odometer";
import { START_LOCATIONS } from "@utebook/domain/tripLegs";
import {
  hasRequiredPurpose,
  isTripConfirmed,
  MAX_TRIP_KM,
  TRIP_DECISIONS,
  TRIP_DISTANCE_MESSAGE,
  TRIP_PURPOSE_MESSAGE,
} from "@utebook/domain/trips";
import { z } from "zod";

import { pageInfoSchema } from "../database/pagination";
import { createTextSchema, instantSchema, localDateSchema, typedDateSchema } from "../http/schemas";

export const vehicleFieldsSchema = z.object({
  make: createTextSchema(40),
  model: createTextSchema(40).min(1, "Enter the model."),
  registration: createTextSchema(12).min(1, "Enter the registration."),
  engineCapacity: createTextSchema(20),
  logBookStartDate: typedDateSchema.nullable(),
});

export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;

export const vehicleSchema = z
  .object({
    id: z.string(),
    ...vehicleFieldsSchema.shape,
    registration: z.string().describe("Empty for a placeholder."),
    logBookStartDate: localDateSchema.nullable(),
    isArchived: z.boolean(),
    isPlaceholder: z.boolean(),
  })
  .meta({ id: "Vehicle" });

export const assignmentFieldsSchema = z.object({
  vehicleId: z.uuid().nullable().describe("Null for a worker who gets no suggested trips."),
  startLocation: z.enum(START_LOCATIONS),
});

export const assignmentSchema = z
  .object({ id: z.string().describe("The worker’s id."), ...assignmentFieldsSchema.shape })
  .meta({ id: "VehicleAssignment" });

export const readingFieldsSchema = z.object({
  km: z.int(ODOMETER_MESSAGE).min(0, ODOMETER_MESSAGE).max(MAX_ODOMETER_KM, ODOMETER_MESSAGE),
  at: instantSchema,
  date: localDateSchema,
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export type ReadingFields = z.infer<typeof readingFieldsSchema>;

export const readingPayloadSchema = readingFieldsSchema.extend({
  vehicleId: z.uuid(),
  photoId: z.uuid().nullable(),
});

export const readingSchema = z
  .object({ id: z.string(), workerId: z.string().nullable(), ...readingPayloadSchema.shape })
  .meta({ id: "OdometerReading" });

const listedReadingSchema = z
  .object({
    ...readingSchema.shape,
    photoUrl: z.string().nullable(),
    isLower: z.boolean().describe("True when the reading before it in time is higher."),
  })
  .meta({ id: "ListedOdometerReading" });

export const readingPageSchema = pageInfoSchema
  .extend({ readings: z.array(listedReadingSchema) })
  .meta({ id: "OdometerReadingPage" });

export type ReadingPage = z.infer<typeof readingPageSchema>;

const locationIdSchema = createTextSchema(MAX_NAME_LENGTH)
  .nullable()
  .describe("`depot`, `home:<workerId>` or a job’s id. Null for a trip that the worker added.");

const tripFieldsSchema = z.object({
  vehicleId: z.uuid(),
  date: localDateSchema,
  legIndex: z.int().min(0).nullable().describe("A suggested trip’s position in its day."),
  fromLocationId: locationIdSchema,
  toLocationId: locationIdSchema,
  fromLabel: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter where the trip started."),
  toLabel: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter where the trip ended."),
  km: z
    .number()
    .min(0.001, TRIP_DISTANCE_MESSAGE)
    .max(MAX_TRIP_KM, TRIP_DISTANCE_MESSAGE)
    .nullable(),
  decision: z.enum(TRIP_DECISIONS),
  purpose: createTextSchema(MAX_DESCRIPTION_LENGTH),
});

export const tripPayloadSchema = tripFieldsSchema
  .refine((trip) => !isTripConfirmed(trip) || trip.km !== null, TRIP_DISTANCE_MESSAGE)
  .refine(hasRequiredPurpose, TRIP_PURPOSE_MESSAGE);

export const tripSchema = z
  .object({ id: z.string(), workerId: z.string(), ...tripFieldsSchema.shape })
  .meta({ id: "Trip" });
