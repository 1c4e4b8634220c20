import { randomUUID } from "node:crypto";

import { formatRoute } from "@utebook/domain/trips";
import { describe, expect, it } from "vitest";

import {
  createDeleteItem,
  createEditItem,
  createItem,
  createShiftItem,
} from "../../test/syncItems";
import { addJob, buildTestServer } from "../../test/testOffice";
import { createPhoneClient } from "../../test/testPhone";
import { createDecisionItem, createOfficeWithVehicle } from "../../test/vehicles";

async function createSuggestedDay() {
  const fixture = await createOfficeWithVehicle();
  const shiftItem = createShiftItem({ jobId: fixture.job.id });
  await fixture.phone.pushItems(shiftItem);
  const [outboundTrip] = await fixture.pullTrips();

  async function moveShiftToNorthcote() {
    const otherJob = await addJob(fixture.office, { siteSuburb: "Northcote" });
    await fixture.phone.pushItems(createEditItem(shiftItem, { jobId: otherJob.id }));
  }

  return { ...fixture, shiftItem, outboundTrip, moveShiftToNorthcote };
}

const describeTrips = (trips) =>
  trips.map((trip) => `${trip.decision} ${formatRoute(trip)}`).sort();

describe("suggesting trips", () => {
  it("suggests the drive to a shift's job and back", async () => {
    const { pullTrips, vehicle } = await createSuggestedDay();

    expect(await pullTrips()).toMatchObject([
      { date: "2027-01-11", fromLabel: "Depot", km: 11.4, vehicleId: vehicle.id },
      { date: "2027-01-11", toLabel: "Depot", km: 11.4, decision: "pending" },
    ]);
  });

  it("updates undecided trips when the job's distance changes", async () => {
    const { job, office, pullTrips } = await createSuggestedDay();

    await office.requestConsole("PATCH", `/api/jobs/${job.id}`, { distanceFromDepotMetres: 9000 });

    expect(await pullTrips()).toMatchObject([{ km: 9 }, { km: 9 }]);
  });

  it("suggests nothing to a worker with no usual vehicle", async () => {
    const { assignVehicle, job, phone, pullTrips } = await createOfficeWithVehicle();
    await assignVehicle({ vehicleId: null });

    await phone.pushItems(createShiftItem({ jobId: job.id }));

    expect(await pullTrips()).toEqual([]);
  });

  it("takes a distance from the last confirmed trip between the same locations", async () => {
    const { assignVehicle, phone, pullTrips } = await createSuggestedDay();
    await assignVehicle({ startLocation: "home" });
    const [outboundTrip, returnTrip] = await pullTrips();

    await phone.pushItems(createDecisionItem(outboundTrip, { km: 18.2 }));

    expect(returnTrip).toMatchObject({ toLabel: "Home", km: null });
    expect((await pullTrips())[1]).toMatchObject({ id: returnTrip.id, km: 18.2 });
  });

  it("publishes nothing when an edit changes no trip", async () => {
    const { phone, pullTrips, shiftItem } = await createSuggestedDay();
    await phone.pushItems(createEditItem(shiftItem, { note: "Done" }));
    const { cursor } = await phone.pullChanges();

    await pullTrips();

    expect((await phone.pullChanges(cursor)).changes).toEqual([]);
  });

  it("withdraws the suggestions of a deleted shift", async () => {
    const { phone, pullTrips, shiftItem } = await createSuggestedDay();

    await phone.pushItems(createDeleteItem(shiftItem));

    expect(await pullTrips()).toEqual([]);
  });

  it("resumes the queue in the background after a restart", async () => {
    const { job, office, phone } = await createOfficeWithVehicle();
    await phone.pushItems(createShiftItem({ jobId: job.id }));
    await office.close();

    const restartedOffice = await buildTestServer(office.context.config.dataDirectory);

    const client = createPhoneClient(restartedOffice, phone.secret);
    await expect.poll(() => client.pullRecords("trip"), { timeout: 10_000 }).toHaveLength(2);
  });
});

describe("a decided trip", () => {
  const EDITED_DAY = [
    "business Depot to Williamstown",
    "pending Depot to Northcote",
    "pending Northcote to Depot",
  ];
  const DECIDED_DAY = ["business Depot to Williamstown", "pending Williamstown to Depot"];

  it("is unchanged when its shift is edited", async () => {
    const { moveShiftToNorthcote, outboundTrip, phone, pullTrips } = await createSuggestedDay();
    await phone.pushItems(createDecisionItem(outboundTrip));

    await moveShiftToNorthcote();

    expect(describeTrips(await pullTrips())).toEqual(EDITED_DAY);
  });

  it("is accepted after the office has withdrawn the suggestion", async () => {
    const { moveShiftToNorthcote, outboundTrip, phone, pullTrips } = await createSuggestedDay();
    await moveShiftToNorthcote();
    await pullTrips();

    await phone.pushItems(createDecisionItem(outboundTrip));

    expect(describeTrips(await pullTrips())).toEqual(EDITED_DAY);
  });

  it("replaces a newer suggestion at once when it is sent again after a restore", async () => {
    const { outboundTrip, phone } = await createSuggestedDay();

    await phone.pushItems(createDecisionItem({ ...outboundTrip, id: randomUUID() }));

    expect(describeTrips((await phone.pullRecords("trip")).filter(Boolean))).toEqual(DECIDED_DAY);
  });

  it("is not suggested again from a new start location", async () => {
    const { assignVehicle, outboundTrip, phone, pullTrips } = await createSuggestedDay();
    await phone.pushItems(createDecisionItem(outboundTrip));

    await assignVehicle({ startLocation: "home" });

    expect(describeTrips(await pullTrips())).toEqual(DECIDED_DAY);
  });

  it("is not suggested again when its job is merged", async () => {
    const { job, office, phone, pullTrips } = await createOfficeWithVehicle();
    const jobItem = createItem("job", { customerName: "Cafe", siteSuburb: "Williamstown" });
    await phone.pushItems(jobItem, createShiftItem({ jobId: jobItem.entityId }));
    await phone.pushItems(createDecisionItem((await pullTrips())[0], { km: 12 }));

    await office.requestConsole("POST", `/api/jobs/${jobItem.entityId}/merge`, {
      targetJobId: job.id,
    });

    expect(describeTrips(await pullTrips())).toEqual(DECIDED_DAY);
  });

  it.each([
    [{ km: null }, "Enter a distance"],
    [{ km: -1 }, "Enter a distance"],
    [{ purpose: " " }, "Say what this business trip was for."],
  ])("is refused with %j", async (changes, expectedMessage) => {
    const { outboundTrip, phone } = await createSuggestedDay();

    const [result] = await phone.pushItems(createDecisionItem(outboundTrip, changes));

    expect(result.rejection.message).toContain(expectedMessage);
  });
});
