import { describe, expect, it } from "vitest";

import { createShiftItem } from "../../test/syncItems";
import {
  createDecisionItem,
  createOfficeWithVehicle,
  createReadingItem,
} from "../../test/vehicles";

const PERIOD_QUERY = "fromDate=2027-01-11&toDate=2027-04-04";
const AFTERNOON = "2027-01-11T06:00:00.000Z";

describe("the log book", () => {
  async function downloadLines(readings, tripChanges = {}) {
    const { job, office, phone, pullTrips, vehicle } = await createOfficeWithVehicle();
    await phone.pushItems(
      createShiftItem({ jobId: job.id }),
      ...readings.map((reading) => createReadingItem({ vehicleId: vehicle.id, ...reading })),
    );
    await phone.pushItems(
      createDecisionItem((await pullTrips())[0], { purpose: "Repair", ...tripChanges }),
    );
    const url = `/api/vehicles/${vehicle.id}/log-book.csv?${PERIOD_QUERY}`;
    return (await office.requestConsole("GET", url)).body.split("\r\n");
  }

  it("exports the journeys, the vehicle and the business use", async () => {
    const lines = await downloadLines([{ km: 84213 }, { km: 84232, at: AFTERNOON }]);

    expect(lines).toEqual(
      expect.arrayContaining([
        "11/01/2027,11/01/2027,84213,84232,19,11.4,0,Depot to Williamstown: Repair,Sam Carter,",
        "Engine capacity,2.8 L",
        "Closing odometer,84232,11/01/2027",
        "Business use %,60,",
      ]),
    );
  });

  it("starts with a byte-order mark", async () => {
    const [header] = await downloadLines([]);

    expect(header).toMatch(/^\uFEFFStart date,/);
  });

  it("leaves both odometer cells empty on a day with one reading", async () => {
    const lines = await downloadLines([{ km: 84213 }]);

    expect(lines[1]).toBe(
      '11/01/2027,11/01/2027,,,,11.4,0,Depot to Williamstown: Repair,Sam Carter,"Only one reading: 84,213 km"',
    );
  });

  it("keeps a worker's text from running as a formula", async () => {
    const lines = await downloadLines([], { fromLabel: "=1+1" });

    expect(lines[1]).toContain(`"'=1+1 to Williamstown: Repair"`);
  });

  it.each([
    ["2027-01-10", "The period can’t end before it starts."],
    ["2028-01-12", "Choose a period of one year or less."],
  ])("refuses a period that ends on %s", async (toDate, expectedMessage) => {
    const { office, vehicle } = await createOfficeWithVehicle();

    const response = await office.requestConsole(
      "GET",
      `/api/vehicles/${vehicle.id}/log-book?fromDate=2027-01-11&toDate=${toDate}`,
    );

    expect(response.json().message).toBe(expectedMessage);
  });
});
