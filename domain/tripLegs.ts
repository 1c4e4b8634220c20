import { groupBy } from "./collections";
import { WORKSHOP_JOB_NUMBER } from "./defaultJobs";
import { METRES_PER_KM, sortTrips, type TripValues } from "./trips";

export const START_LOCATIONS = ["depot", "home"] as const;

export interface Driver {
  workerId: string;
  startLocation: (typeof START_LOCATIONS)[number];
}

export interface SiteJob {
  id: string;
  number: string;
  customerName: string;
  siteAddress: string;
  siteSuburb: string;
  isBillable: boolean;
  distanceFromDepotMetres: number | null;
}

/** One drive that a day's shifts imply. `km` is known only between the depot and a job. */
interface TripLeg extends Pick<TripValues, "fromLabel" | "toLabel" | "km" | "purpose"> {
  legIndex: number;
  fromLocationId: string;
  toLocationId: string;
}

export type Route = Pick<TripValues, "fromLocationId" | "toLocationId">;

interface Location {
  id: string;
  label: string;
  job?: SiteJob;
}

const DEPOT: Location = { id: "depot", label: "Depot" };
const HOME_ID_PREFIX = "home:";

export function isHomeRoute({ fromLocationId, toLocationId }: Route): boolean {
  return [fromLocationId, toLocationId].some((id) => id?.startsWith(HOME_ID_PREFIX));
}

/** True when `route` starts or ends at the home of a worker other than `workerId`. */
export function includesOtherHome(route: Route, workerId: string): boolean {
  return [route.fromLocationId, route.toLocationId].some(
    (id) => id?.startsWith(HOME_ID_PREFIX) && id !== HOME_ID_PREFIX + workerId,
  );
}

export function getRouteKey({ fromLocationId, toLocationId }: Route): string {
  return `${fromLocationId}>${toLocationId}`;
}

/** Returns undefined for an internal job that has no site, such as Travel. */
function findJobLocation(job: SiteJob): Location | undefined {
  if (job.number === WORKSHOP_JOB_NUMBER) {
    return DEPOT;
  }
  const hasSite = job.isBillable || job.siteSuburb !== "" || job.siteAddress !== "";
  return hasSite ? { id: job.id, label: job.siteSuburb || job.customerName, job } : undefined;
}

function describeJob({ number, customerName }: SiteJob): string {
  return number === "" ? `for ${customerName}` : `${number}, ${customerName}`;
}

function describePurpose(from: Location, to: Location): string {
  if (to.job) {
    return `Job ${describeJob(to.job)}`;
  }
  if (from.job) {
    return `Return from job ${describeJob(from.job)}`;
  }
  return to === DEPOT ? "Travel to the depot" : "Return from the depot";
}

function createLeg(from: Location, to: Location, legIndex: number): TripLeg {
  const depotJob = from === DEPOT || to === DEPOT ? (from.job ?? to.job) : undefined;
  const metres = depotJob?.distanceFromDepotMetres;
  return {
    legIndex,
    fromLocationId: from.id,
    toLocationId: to.id,
    fromLabel: from.label,
    toLabel: to.label,
    km: metres ? metres / METRES_PER_KM : null,
    purpose: describePurpose(from, to),
  };
}

/** Returns the legs of one day's `shifts`, given in start order. The return waits for clock-off. */
export function listTripLegs(
  { workerId, startLocation }: Driver,
  shifts: readonly { job: SiteJob; endAt: string | null }[],
): TripLeg[] {
  const start = startLocation === "home" ? { id: HOME_ID_PREFIX + workerId, label: "Home" } : DEPOT;
  const stops = shifts.flatMap(({ job }) => findJobLocation(job) ?? []);
  if (shifts.every((shift) => shift.endAt !== null)) {
    stops.push(start);
  }
  const legs: TripLeg[] = [];
  let previousStop = start;
  for (const stop of stops) {
    if (stop.id !== previousStop.id) {
      legs.push(createLeg(previousStop, stop, legs.length));
    }
    previousStop = stop;
  }
  return legs;
}

interface LegMatching<TTrip> {
  /** Each leg, with its existing trip. */
  matches: { leg: TripLeg; trip: TTrip | undefined }[];
  /** Undecided trips that match no leg. */
  obsoleteTrips: TTrip[];
}

/**
 * Pairs a day's legs with its suggested trips. It matches on the route rather than the id, so a
 * decision counts even when the office has since replaced the suggestion that it was made on.
 */
export function matchTripLegs<TTrip extends TripValues>(
  legs: readonly TripLeg[],
  suggestedTrips: readonly TTrip[],
): LegMatching<TTrip> {
  const legsByRoute = groupBy(legs, getRouteKey);
  const trips = sortTrips(suggestedTrips);
  const obsoleteTrips = [...groupBy(trips, getRouteKey)].flatMap(([routeKey, routeTrips]) => {
    const surplusCount = routeTrips.length - (legsByRoute.get(routeKey)?.length ?? 0);
    const pendingTrips = routeTrips.filter((trip) => trip.decision === "pending");
    return surplusCount > 0 ? pendingTrips.slice(-surplusCount) : [];
  });
  const retainedTrips = trips.filter((trip) => !obsoleteTrips.includes(trip));
  const tripQueues = groupBy(retainedTrips, getRouteKey);
  const matches = legs.map((leg) => ({ leg, trip: tripQueues.get(getRouteKey(leg))?.shift() }));
  return { matches, obsoleteTrips };
}
