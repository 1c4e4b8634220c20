import { compareStrings } from "@utebook/domain/collections";
import { getRouteKey, isHomeRoute } from "@utebook/domain/tripLegs";
import { isTripConfirmed, sortTrips } from "@utebook/domain/trips";

import type { Trip } from "../entities/vehicles";
import { createTripDraft, tripDraftSchema } from "./tripDraft";

/**
 * Returns the undecided trips, latest day first. One with no distance takes that of the worker's
 * last confirmed trip between the same locations, which the office may not have received yet.
 */
export function listPendingTrips<TTrip extends Trip>(trips: readonly TTrip[]): TTrip[] {
  const sortedTrips = sortTrips(trips);
  const kmByRoute = new Map<string, number | null>();
  for (const trip of sortedTrips.filter(isTripConfirmed)) {
    const returnRoute = { fromLocationId: trip.toLocationId, toLocationId: trip.fromLocationId };
    kmByRoute.set(getRouteKey(trip), trip.km).set(getRouteKey(returnRoute), trip.km);
  }
  return sortedTrips
    .filter((trip) => trip.decision === "pending")
    .map((trip) => ({ ...trip, km: trip.km ?? kmByRoute.get(getRouteKey(trip)) ?? null }))
    .sort((left, right) => compareStrings(right.date, left.date));
}

/**
 * True when `trip` can be confirmed as business in `vehicleId` as it stands. A drive to or from
 * home is usually private, so the worker decides each one.
 */
export function canConfirmInBulk(trip: Trip, vehicleId: string): boolean {
  return (
    trip.vehicleId === vehicleId &&
    !isHomeRoute(trip) &&
    tripDraftSchema.safeParse(createTripDraft(trip)).success
  );
}
