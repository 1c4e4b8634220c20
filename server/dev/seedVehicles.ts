import { randomUUID } from "node:crypto";

import { SAMPLE_WORKERS } from "@utebook/domain/sampleBusiness";
import {
  createSampleLogBook,
  SAMPLE_DEPOT_METRES,
  SAMPLE_VEHICLES,
} from "@utebook/domain/sampleVehicles";

import type { OfficeContext } from "../src/context";
import { type Database, runInTransaction } from "../src/database/database";
import { saveJob } from "../src/jobs/store";
import { jobs } from "../src/jobs/tables";
import { assignVehicle } from "../src/vehicles/assignments";
import { saveReadingEdit } from "../src/vehicles/readingService";
import { saveTripState } from "../src/vehicles/tripStore";
import { createVehicle } from "../src/vehicles/vehicleService";
import { listWorkers } from "../src/workers/service";
import { getJobId } from "./seededIds";

function seedJobDistances(database: Database): void {
  for (const job of database.select().from(jobs).all()) {
    saveJob(database, { ...job, distanceFromDepotMetres: SAMPLE_DEPOT_METRES[job.number] ?? null });
  }
}

function seedLogBooks(context: OfficeContext): void {
  const { database } = context;
  const now = new Date(context.getCurrentTime());
  for (const { id: workerId, displayName } of listWorkers(database)) {
    const workerIndex = SAMPLE_WORKERS.findIndex((worker) => worker.displayName === displayName);
    const fields = SAMPLE_VEHICLES[workerIndex];
    if (!fields) {
      continue;
    }
    const logBook = createSampleLogBook(now, {
      workerId,
      workerIndex,
      getJobId: (jobNumber) => getJobId(context, jobNumber),
    });
    const vehicle = createVehicle(database, { ...fields, logBookStartDate: logBook.startDate });
    const owner = { workerId, vehicleId: vehicle.id };
    assignVehicle(context, { ...owner, startLocation: "depot" });
    for (const reading of logBook.readings) {
      saveReadingEdit(database, { ...reading, ...owner, id: randomUUID() });
    }
    for (const trip of logBook.trips) {
      saveTripState(database, { ...trip, ...owner, id: randomUUID() });
    }
  }
}

/** Gives two workers a usual vehicle, each with a log book that matches their sample shifts. */
export function seedVehicles(context: OfficeContext): void {
  runInTransaction(context.database, () => {
    seedJobDistances(context.database);
    seedLogBooks(context);
  });
}
