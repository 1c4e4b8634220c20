import { describe, expect, it } from "vitest";

import { CAFE_JOB } from "../../test/factories";
import { createTrip, HILUX, TRANSIT } from "../../test/vehicleFactories";
import { canConfirmInBulk, listPendingTrips } from "./pendingTripList";

describe("listPendingTrips", () => {
  it("lists the latest day first, in driving order", () => {
    const trips = [
      createTrip({ id: "older", date: "2027-01-07" }),
      createTrip({ id: "return", legIndex: 1 }),
      createTrip({ id: "outbound" }),
    ];

    expect(listPendingTrips(trips).map((trip) => trip.id)).toEqual(["outbound", "return", "older"]);
  });

  it("gives a return trip the distance confirmed for the way there", () => {
    const returnTrip = createTrip({ fromLocationId: CAFE_JOB.id, toLocationId: "depot", km: null });

    const trips = listPendingTrips([createTrip({ decision: "business", km: 18.2 }), returnTrip]);

    expect(trips).toMatchObject([{ km: 18.2 }]);
  });
});

describe("canConfirmInBulk", () => {
  it("accepts a complete trip from the depot", () => {
    expect(canConfirmInBulk(createTrip(), HILUX.id)).toBe(true);
  });

  it.each([
    { km: null },
    { purpose: "" },
    { fromLocationId: "home:worker" },
    { vehicleId: TRANSIT.id },
  ])("excludes a trip with %o", (overrides) => {
    expect(canConfirmInBulk(createTrip(overrides), HILUX.id)).toBe(false);
  });
});
