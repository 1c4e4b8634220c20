import { randomUUID } from "node:crypto";

import { CAFE_JOB, toInstant, WORKER } from "./factories";

export const HILUX = {
  id: "0b0f6f0a-6a53-4f0e-9d6b-1c1f1f4a2001",
  make: "Toyota",
  model: "Hilux",
  registration: "1QZ 4KD",
  engineCapacity: "2.8 L",
  logBookStartDate: null,
  isArchived: false,
  isPlaceholder: false,
};

export const TRANSIT = {
  ...HILUX,
  id: "0b0f6f0a-6a53-4f0e-9d6b-1c1f1f4a2002",
  make: "Ford",
  model: "Transit",
  registration: "2BN 7RW",
};

/** Friday 8 January 2027, 06:40. */
export function createReading(overrides = {}) {
  return {
    id: randomUUID(),
    vehicleId: HILUX.id,
    workerId: WORKER.id,
    km: 198900,
    at: toInstant("06:40", "2027-01-08"),
    date: "2027-01-08",
    note: "",
    photoId: null,
    ...overrides,
  };
}

/** The suggested drive from the depot to the cafe on Friday 8 January 2027. */
export function createTrip(overrides = {}) {
  return {
    id: randomUUID(),
    workerId: WORKER.id,
    vehicleId: HILUX.id,
    date: "2027-01-08",
    legIndex: 0,
    fromLocationId: "depot",
    toLocationId: CAFE_JOB.id,
    fromLabel: "Depot",
    toLabel: "Williamstown",
    km: 11.4,
    decision: "pending",
    purpose: "Job J-1042, Harbour View Cafe",
    ...overrides,
  };
}
