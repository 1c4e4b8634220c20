import { randomUUID } from "node:crypto";

import { sortTrips } from "@utebook/domain/trips";

import { suggestQueuedTrips } from "../src/vehicles/suggestTrips";
import { createItem } from "./syncItems";
import { createPairedOffice } from "./testPhone";

export const HILUX_FIELDS = {
  make: "Toyota",
  model: "Hilux",
  registration: "1QZ 4KD",
  engineCapacity: "2.8 L",
  logBookStartDate: null,
};

/** Monday 11 January 2027, 06:40 in Sydney. */
export function createReadingItem(overrides) {
  return createItem("odometerReading", {
    km: 84213,
    at: "2027-01-10T19:40:00.000Z",
    date: "2027-01-11",
    note: "",
    photoId: null,
    ...overrides,
  });
}

/** Returns the item that a phone sends on first deciding a suggested `trip`. */
export function createDecisionItem(trip, changes = {}) {
  const payload = { ...trip, decision: "business", ...changes };
  return { entity: "trip", entityId: trip.id, op: "upsert", changeIds: [randomUUID()], payload };
}

/** Returns a paired office whose worker drives a Hilux from the depot, 11.4 km from its job. */
export async function createOfficeWithVehicle() {
  const pairedOffice = await createPairedOffice();
  const { office, worker, job, phone } = pairedOffice;
  const vehicle = (await office.requestConsole("POST", "/api/vehicles", HILUX_FIELDS)).json();

  function assignVehicle(overrides = {}) {
    const assignment = { vehicleId: vehicle.id, startLocation: "depot", ...overrides };
    return office.requestConsole("PUT", `/api/drivers/${worker.id}`, assignment);
  }

  /** Derives the queued days at once, and returns the phone's trips in driving order. */
  async function pullTrips() {
    suggestQueuedTrips(office.context.database);
    return sortTrips((await phone.pullRecords("trip")).filter(Boolean));
  }

  await office.requestConsole("PATCH", `/api/jobs/${job.id}`, { distanceFromDepotMetres: 11_400 });
  await assignVehicle();
  suggestQueuedTrips(office.context.database);
  return { ...pairedOffice, vehicle, assignVehicle, pullTrips };
}
