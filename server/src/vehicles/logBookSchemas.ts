import { ODOMETER_FLAGS } from "@utebook/domain/logBook";
import { z } from "zod";

import { localDateSchema } from "../http/schemas";
import { readingFieldsSchema, tripSchema, vehicleSchema } from "./schemas";

const spanReadingSchema = readingFieldsSchema.omit({ note: true }).nullable();

const spanShape = {
  openingReading: spanReadingSchema,
  closingReading: spanReadingSchema,
  odometerKm: z.number().nullable(),
  businessKm: z.number(),
  flag: z.enum(ODOMETER_FLAGS).nullable(),
};

const logBookDaySchema = z
  .object({
    ...spanShape,
    date: localDateSchema,
    privateKm: z.number(),
    trips: z.array(z.object({ ...tripSchema.shape, workerName: z.string() })),
  })
  .meta({ id: "LogBookDay" });

export const logBookSchema = z
  .object({
    ...spanShape,
    vehicle: vehicleSchema,
    fromDate: localDateSchema,
    toDate: localDateSchema,
    days: z.array(logBookDaySchema),
    unmeasuredBusinessKm: z.number().describe("Outside the opening and closing readings’ days."),
    businessPercent: z.number().nullable(),
    pendingTripCount: z.number(),
  })
  .meta({ id: "LogBook" });

export type VehicleLogBook = z.infer<typeof logBookSchema>;
