import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { isHomeRoute, listTripLegs, matchTripLegs } from "@utebook/domain/tripLegs";
import { isTripConfirmed } from "@utebook/domain/trips";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import type { StopBackgroundWork } from "../feature";
import { getJob } from "../jobs/store";
import { listWorkerShifts } from "../timesheets/shiftStore";
import { getAssignment } from "./assignments";
import { dequeueWorkDay, listQueuedWorkDays } from "./suggestionQueue";
import type { AssignmentRow, TripRow, WorkDay } from "./tables";
import {
  findLastConfirmedKm,
  listSuggestedTrips,
  saveTripState,
  withdrawSuggestion,
} from "./tripStore";

const POLL_INTERVAL_MS = 500;
const RETRY_DELAY_MS = 60_000;

/**
 * Past assignments are not stored, so a day with a decided trip infers its own from `dayTrips`. Any
 * other day uses the current `assignment`, and keeps its suggested vehicle if that has none.
 */
function inferDayAssignment(assignment: AssignmentRow, dayTrips: TripRow[]): AssignmentRow {
  const decidedTrip =
    dayTrips.findLast(isTripConfirmed) ?? dayTrips.find((trip) => trip.decision === "rejected");
  if (!decidedTrip) {
    return { ...assignment, vehicleId: assignment.vehicleId ?? dayTrips[0]?.vehicleId ?? null };
  }
  const startLocation = dayTrips.some(isHomeRoute) ? "home" : "depot";
  return { ...assignment, vehicleId: decidedTrip.vehicleId, startLocation };
}

/** Reconciles a day's undecided trips with its shifts. Decided trips are never changed. */
function suggestDayTrips(database: Database, workDay: WorkDay): void {
  const { workerId, workDate: date } = workDay;
  const dayTrips = listSuggestedTrips(database, workDay);
  const { vehicleId, ...driver } = inferDayAssignment(getAssignment(database, workerId), dayTrips);
  if (vehicleId === null) {
    return;
  }
  const shifts = listWorkerShifts(database, { workerId, fromDate: date, toDate: date });
  const visits = shifts.map(({ jobId, endAt }) => ({ job: getJob(database, jobId), endAt }));
  const { matches, obsoleteTrips } = matchTripLegs(listTripLegs(driver, visits), dayTrips);

  for (const trip of obsoleteTrips) {
    withdrawSuggestion(database, trip);
  }
  for (const { leg, trip } of matches) {
    if (trip && trip.decision !== "pending") {
      continue;
    }
    const suggestion: TripRow = {
      ...leg,
      id: trip?.id ?? randomUUID(),
      workerId,
      vehicleId,
      date,
      km: leg.km ?? findLastConfirmedKm(database, leg),
      decision: "pending",
    };
    if (!isDeepStrictEqual(suggestion, trip)) {
      saveTripState(database, suggestion);
    }
  }
}

/** Derives the trips of one batch of queued days. */
export function suggestQueuedTrips(database: Database): void {
  const workDays = listQueuedWorkDays(database);
  if (workDays.length > 0) {
    runInTransaction(database, () => {
      for (const workDay of workDays) {
        suggestDayTrips(database, workDay);
        dequeueWorkDay(database, workDay);
      }
    });
  }
}

/** Drains the queue one batch at a time, so that requests are served between batches. */
export function startTripSuggestions({
  database,
  events,
  logger,
}: OfficeContext): StopBackgroundWork {
  let timer = setTimeout(runBatch, POLL_INTERVAL_MS).unref();
  // Postpones the next batch, so that none runs between the requests of a long push.
  events.on("workDayChanged", () => timer.refresh());

  function runBatch(): void {
    let delayMs = POLL_INTERVAL_MS;
    try {
      suggestQueuedTrips(database);
    } catch (error) {
      logger.error(error);
      delayMs = RETRY_DELAY_MS;
    }
    timer = setTimeout(runBatch, delayMs).unref();
  }

  return async () => clearTimeout(timer);
}
