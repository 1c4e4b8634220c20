import { describe, expect, it } from "vitest";

import { DEFAULT_JOBS } from "./defaultJobs";
import { listTripLegs, matchTripLegs } from "./tripLegs";
import { formatRoute } from "./trips";

function createJob(values) {
  return {
    id: values.number,
    siteAddress: "",
    siteSuburb: "",
    isBillable: true,
    distanceFromDepotMetres: null,
    ...values,
  };
}

const CAFE = createJob({
  number: "J-1042",
  customerName: "Harbour View Cafe",
  siteSuburb: "Williamstown",
  distanceFromDepotMetres: 11_400,
});
const DENTAL = createJob({ number: "J-1044", customerName: "Dental", siteSuburb: "Northcote" });
const [TRAVEL, WORKSHOP] = DEFAULT_JOBS.map((job) => createJob({ ...job, isBillable: false }));

function listLegs(jobs, { startLocation = "depot", endAt = "2027-01-11T05:00:00.000Z" } = {}) {
  return listTripLegs(
    { workerId: "sam", startLocation },
    jobs.map((job) => ({ job, endAt })),
  );
}

describe("listTripLegs", () => {
  it("goes from the depot to each job and back", () => {
    expect(listLegs([CAFE, DENTAL]).map(formatRoute)).toEqual([
      "Depot to Williamstown",
      "Williamstown to Northcote",
      "Northcote to Depot",
    ]);
  });

  it("uses a job's distance only to and from the depot", () => {
    expect(listLegs([CAFE, DENTAL, CAFE]).map((leg) => leg.km)).toEqual([11.4, null, null, 11.4]);
  });

  it("names the job in the purpose", () => {
    expect(listLegs([CAFE]).map((leg) => leg.purpose)).toEqual([
      "Job J-1042, Harbour View Cafe",
      "Return from job J-1042, Harbour View Cafe",
    ]);
  });

  it.each([
    ["Travel", [TRAVEL, CAFE, TRAVEL]],
    ["a second shift at the same job", [CAFE, TRAVEL, CAFE]],
  ])("makes no stop for %s", (_description, jobs) => {
    expect(listLegs(jobs).map(formatRoute)).toEqual([
      "Depot to Williamstown",
      "Williamstown to Depot",
    ]);
  });

  it("treats Workshop as the depot", () => {
    expect(listLegs([WORKSHOP, CAFE], { startLocation: "home" }).map(formatRoute)).toEqual([
      "Home to Depot",
      "Depot to Williamstown",
      "Williamstown to Home",
    ]);
  });

  it("omits the return while a shift is running", () => {
    expect(listLegs([CAFE], { endAt: null }).map(formatRoute)).toEqual(["Depot to Williamstown"]);
  });
});

describe("matchTripLegs", () => {
  const toTrip = (leg, id, decision) => ({ ...leg, id, decision, date: "2027-01-11" });

  it("drops the undecided duplicate of a decided trip", () => {
    const [leg] = listLegs([CAFE]);

    const { obsoleteTrips } = matchTripLegs(
      [leg],
      [toTrip(leg, "new", "pending"), toTrip(leg, "old", "rejected")],
    );

    expect(obsoleteTrips).toMatchObject([{ id: "new" }]);
  });

  it("needs a trip for each time that a route is driven", () => {
    const legs = listLegs([CAFE, WORKSHOP, CAFE]);

    const { matches } = matchTripLegs(legs, [toTrip(legs[0], "first", "business")]);

    expect(matches.map(({ trip }) => trip?.id)).toEqual(["first", undefined, undefined, undefined]);
  });
});
