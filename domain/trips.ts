import { sumBy } from "./arithmetic";
import { compareStrings } from "./collections";
import type { LocalDate } from "./localDate";

export const TRIP_DECISIONS = ["pending", "business", "private", "rejected"] as const;
export const MAX_TRIP_KM = 5_000;
export const METRES_PER_KM = 1_000;
export const TRIP_DISTANCE_MESSAGE = "Enter a distance above 0 and up to 5,000 km.";
export const TRIP_PURPOSE_MESSAGE = "Say what this business trip was for.";

export interface TripValues {
  date: LocalDate;
  /** A suggested trip's position in its day. Null, like the location ids, for an added trip. */
  legIndex: number | null;
  /** `depot`, `home:<workerId>` or a job's id. */
  fromLocationId: string | null;
  toLocationId: string | null;
  fromLabel: string;
  toLabel: string;
  km: number | null;
  decision: (typeof TRIP_DECISIONS)[number];
  purpose: string;
}

export function isTripConfirmed({ decision }: Pick<TripValues, "decision">): boolean {
  return decision === "business" || decision === "private";
}

export function isTripSuggested({ legIndex }: Pick<TripValues, "legIndex">): boolean {
  return legIndex !== null;
}

export function hasRequiredPurpose(trip: Pick<TripValues, "decision" | "purpose">): boolean {
  return trip.decision !== "business" || trip.purpose !== "";
}

/** Returns `trips` by date: each day's suggested trips in driving order, then its added ones. */
export function sortTrips<TTrip extends TripValues>(trips: readonly TTrip[]): TTrip[] {
  const getSortIndex = (trip: TTrip): number => trip.legIndex ?? Number.MAX_SAFE_INTEGER;
  return [...trips].sort(
    (left, right) =>
      compareStrings(left.date, right.date) || getSortIndex(left) - getSortIndex(right),
  );
}

/** Adds the trips that have `decision`, in whole metres so that no binary fraction accumulates. */
export function sumTripKm(trips: readonly TripValues[], decision: TripValues["decision"]): number {
  const matchingTrips = trips.filter((trip) => trip.decision === decision);
  return sumBy(matchingTrips, ({ km }) => Math.round((km ?? 0) * METRES_PER_KM)) / METRES_PER_KM;
}

/** `Depot to Williamstown` */
export function formatRoute(trip: Pick<TripValues, "fromLabel" | "toLabel">): string {
  return `${trip.fromLabel} to ${trip.toLabel}`;
}
