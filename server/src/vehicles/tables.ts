import { START_LOCATIONS } from "@utebook/domain/tripLegs";
import { TRIP_DECISIONS } from "@utebook/domain/trips";
import {
  type AnySQLiteColumn,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import { workers } from "../workers/tables";

export const vehicles = sqliteTable("vehicles", {
  id: text().primaryKey(),
  make: text().notNull(),
  model: text().notNull(),
  registration: text().notNull(),
  engineCapacity: text().notNull(),
  logBookStartDate: text(),
  isArchived: integer({ mode: "boolean" }).notNull(),
  /** True for a vehicle known only from a phone's records, until the owner names or merges it. */
  isPlaceholder: integer({ mode: "boolean" }).notNull(),
  mergedIntoVehicleId: text().references((): AnySQLiteColumn => vehicles.id),
});

export type VehicleRow = typeof vehicles.$inferSelect;

export const vehicleAssignments = sqliteTable("vehicle_assignments", {
  workerId: text()
    .primaryKey()
    .references(() => workers.id),
  vehicleId: text().references(() => vehicles.id),
  startLocation: text({ enum: START_LOCATIONS }).notNull(),
});

export type AssignmentRow = typeof vehicleAssignments.$inferSelect;

export const odometerReadings = sqliteTable(
  "odometer_readings",
  {
    id: text().primaryKey(),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id),
    /** Null for a reading that the office added. */
    workerId: text().references(() => workers.id),
    km: integer().notNull(),
    at: text().notNull(),
    /** The local date of `at` where the reading was taken. */
    date: text().notNull(),
    note: text().notNull(),
    photoId: text(),
  },
  (table) => [
    index("odometer_readings_vehicle_time").on(table.vehicleId, table.at, table.km),
    index("odometer_readings_vehicle_date").on(table.vehicleId, table.date),
  ],
);

export type ReadingRow = typeof odometerReadings.$inferSelect;

export const trips = sqliteTable(
  "trips",
  {
    id: text().primaryKey(),
    workerId: text()
      .notNull()
      .references(() => workers.id),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id),
    date: text().notNull(),
    legIndex: integer(),
    fromLocationId: text(),
    toLocationId: text(),
    fromLabel: text().notNull(),
    toLabel: text().notNull(),
    km: real(),
    decision: text({ enum: TRIP_DECISIONS }).notNull(),
    purpose: text().notNull(),
  },
  (table) => [
    index("trips_worker_date").on(table.workerId, table.date),
    index("trips_vehicle_date").on(table.vehicleId, table.date),
    index("trips_route").on(table.fromLocationId, table.toLocationId, table.decision),
  ],
);

export type TripRow = typeof trips.$inferSelect;

/** The work days whose suggested trips must be derived again. */
export const tripSuggestionQueue = sqliteTable(
  "trip_suggestion_queue",
  { workerId: text().notNull(), workDate: text().notNull() },
  (table) => [primaryKey({ columns: [table.workDate, table.workerId] })],
);

export type WorkDay = typeof tripSuggestionQueue.$inferSelect;
