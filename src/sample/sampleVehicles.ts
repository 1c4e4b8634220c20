import { compareStrings } from "@utebook/domain/collections";
import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  listWeekDates,
  type LocalDate,
} from "@utebook/domain/localDate";
import {
  createSampleLogBook,
  SAMPLE_DEPOT_METRES,
  SAMPLE_VEHICLES,
} from "@utebook/domain/sampleVehicles";
import { type Driver, getRouteKey, listTripLegs, matchTripLegs } from "@utebook/domain/tripLegs";
import { isTripSuggested } from "@utebook/domain/trips";

import type { RecordChange } from "../api/types";
import { jobEntity } from "../entities/job";
import { shiftEntity } from "../entities/shift";
import { assignmentEntity, readingEntity, tripEntity, vehicleEntity } from "../entities/vehicles";
import {
  createSampleChange,
  getSampleJobId,
  SAMPLE_WORKER_ID,
  type SamplePull,
} from "./sampleSource";

const getSampleVehicleId = (index: number): string => `sample-vehicle-${index}`;

const DRIVER: Driver = { workerId: SAMPLE_WORKER_ID, startLocation: "depot" };
const WORKER_AND_VEHICLE_IDS = { workerId: SAMPLE_WORKER_ID, vehicleId: getSampleVehicleId(0) };

function listInitialChanges(now: Date): RecordChange[] {
  const { startDate, readings, trips } = createSampleLogBook(now, {
    workerId: SAMPLE_WORKER_ID,
    workerIndex: 0,
    getJobId: getSampleJobId,
  });
  return [
    ...SAMPLE_VEHICLES.map((fields, index) =>
      createSampleChange(vehicleEntity, {
        ...fields,
        id: getSampleVehicleId(index),
        logBookStartDate: index === 0 ? startDate : null,
        isArchived: false,
        isPlaceholder: false,
      }),
    ),
    createSampleChange(assignmentEntity, {
      id: SAMPLE_WORKER_ID,
      ...DRIVER,
      ...WORKER_AND_VEHICLE_IDS,
    }),
    ...readings.map((reading, index) =>
      createSampleChange(readingEntity, {
        ...reading,
        ...WORKER_AND_VEHICLE_IDS,
        id: `sample-reading-${index}`,
      }),
    ),
    ...trips.map((trip, index) =>
      createSampleChange(tripEntity, {
        ...trip,
        ...WORKER_AND_VEHICLE_IDS,
        id: `sample-trip-${index}`,
      }),
    ),
  ];
}

/** Suggests the trips that a day's shifts lack, and withdraws the ones they no longer imply. */
function listDayChanges({ now, records }: SamplePull, date: LocalDate): RecordChange[] {
  const visits = records
    .listRecords(shiftEntity)
    .filter((shift) => shift.workDate === date)
    .sort((left, right) => compareStrings(left.startAt, right.startAt))
    .flatMap(({ jobId, endAt }) => {
      const job = records.findRecord(jobEntity, jobId);
      if (!job) {
        return [];
      }
      const distanceFromDepotMetres = SAMPLE_DEPOT_METRES[job.number] ?? null;
      return { job: { ...job, distanceFromDepotMetres }, endAt };
    });
  const dayTrips = records
    .listRecords(tripEntity)
    .filter((trip) => trip.date === date && isTripSuggested(trip));
  const { matches, obsoleteTrips } = matchTripLegs(listTripLegs(DRIVER, visits), dayTrips);
  const newLegs = matches.filter(({ trip }) => !trip).map(({ leg }) => leg);
  return [
    ...obsoleteTrips.map((trip) => ({ ...createSampleChange(tripEntity, trip), record: null })),
    ...newLegs.map((leg) => {
      const id = `sample-trip-${now.getTime()}-${date}-${leg.legIndex}-${getRouteKey(leg)}`;
      return createSampleChange(tripEntity, {
        ...leg,
        ...WORKER_AND_VEHICLE_IDS,
        id,
        date,
        decision: "pending",
      });
    }),
  ];
}

export function pullSampleVehicles(pull: SamplePull): RecordChange[] {
  if (!pull.previousPullAt) {
    return listInitialChanges(pull.now);
  }
  const pastWeekDates = listWeekDates(addDays(getLocalDate(pull.now), 1 - DAYS_PER_WEEK));
  return pastWeekDates.flatMap((date) => listDayChanges(pull, date));
}
