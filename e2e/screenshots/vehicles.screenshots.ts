import { addDays } from "@utebook/domain/localDate";

import { toInstant } from "../../test/factories";
import { createErrorReply } from "../../test/fakeServer";
import { createReading, createTrip, HILUX, TRANSIT } from "../../test/vehicleFactories";
import { callPreviewControl, openTab, pressButton, pressRow } from "../fixtures";
import { capturePhone, setPhoneTime } from "./capture";
import { CONFLICT, failStorageWrites, pairWithRecords, test } from "./fakeOffice";
import { ODOMETER_SHAPES, supplyDrawnPhoto } from "./photos";

const LONG_TRIP = createTrip({
  date: "2027-01-13",
  fromLabel: "Melbourne International Airport Business Park",
  toLabel: "Koo Wee Rup North",
  km: null,
  purpose: "Job J-1051, Williamstown North Primary School Parents and Friends Association Inc.",
});

test.describe("in sample mode", () => {
  test.beforeEach(async ({ phonePage }) => {
    await setPhoneTime(phonePage, "07:00");
    await pressButton(phonePage, "Try with sample data");
    await openTab(phonePage, "Vehicle");
  });

  test("trips and the log book", async ({ phonePage }) => {
    await capturePhone(phonePage, "vehicle");
    await phonePage.getByLabel("Confirm Depot to").click();
    await capturePhone(phonePage, "trip-confirm");
    await pressButton(phonePage, "Confirm trip");
    await phonePage.getByLabel("Reject Williamstown to").click();
    await capturePhone(phonePage, "vehicle-no-trips");
    await phonePage.getByText("Log book").click();
    await capturePhone(phonePage, "log-book");
    await phonePage.getByText("Depot to Williamstown").first().click();
    await capturePhone(phonePage, "trip-edit");
    await pressButton(phonePage, "Back");
    await pressButton(phonePage, "Add a trip");
    await pressButton(phonePage, "Save trip");
    await capturePhone(phonePage, "trip-invalid");
  });

  test("the odometer", async ({ phonePage }) => {
    await pressButton(phonePage, "Log odometer");
    await phonePage.getByLabel("Odometer (km)").fill("8460");
    await pressButton(phonePage, "Save reading");
    await capturePhone(phonePage, "odometer-lower");
    await pressButton(phonePage, "Fix the number");
    await phonePage.getByLabel("Odometer (km)").fill("1999105");
    await pressButton(phonePage, "Save reading");
    await capturePhone(phonePage, "odometer-jump");
    await pressButton(phonePage, "Save anyway");
    await capturePhone(phonePage, "vehicle-long-reading");
    await phonePage.getByRole("switch").check();
    await openTab(phonePage, "Time");
    await pressButton(phonePage, "Clock on");
    await pressButton(phonePage, "Not now");
    await setPhoneTime(phonePage, "11:00");
    await pressButton(phonePage, "Clock off");
    await phonePage.getByLabel("Odometer (km)").waitFor();
    await capturePhone(phonePage, "odometer-clock-off");
  });

  test("a vehicle with nothing logged", async ({ phonePage }) => {
    await phonePage.getByLabel("Vehicle, Hilux").click();
    await capturePhone(phonePage, "vehicle-select");
    await phonePage.getByText("Transit").click();
    await phonePage.getByText("Log book", { exact: true }).click();
    await capturePhone(phonePage, "log-book-empty");
  });
});

test("a phone with no vehicles, then no usual one", async ({ phonePage, server }) => {
  await pairWithRecords(phonePage, server);
  await openTab(phonePage, "Vehicle");
  await capturePhone(phonePage, "vehicle-empty");
  [HILUX, TRANSIT].forEach((vehicle) => server.publishRecord("vehicle", vehicle));
  await pressButton(phonePage, "Sync now");
  await phonePage.getByText("Which one are you driving?").waitFor();
  await capturePhone(phonePage, "vehicle-unchosen");
});

test("a reading with a photo that is pending, then rejected", async ({ phonePage, server }) => {
  await pairWithRecords(phonePage, server, {
    vehicle: [HILUX],
    odometerReading: [createReading()],
  });
  await callPreviewControl(phonePage, "setOffline", true);
  await openTab(phonePage, "Vehicle");
  await pressButton(phonePage, "Log odometer");
  await phonePage.getByLabel("Odometer (km)").fill("199105");
  await supplyDrawnPhoto(phonePage, ODOMETER_SHAPES);
  await phonePage.getByText("Add a photo").click();
  await capturePhone(phonePage, "odometer-photo");
  await pressButton(phonePage, "Save reading");
  await capturePhone(phonePage, "vehicle-offline");
  server.rejectItems(CONFLICT);
  await callPreviewControl(phonePage, "setOffline", false);
  await pressButton(phonePage, "Edit last reading");
  await phonePage.getByText(CONFLICT.message).waitFor();
  await capturePhone(phonePage, "odometer-rejected");
});

test("a photo that the office rejects", async ({ phonePage, server }) => {
  server.routes["PUT /photos/:id"] = () =>
    createErrorReply(415, "unsupportedFile", "That file isn’t a photo that the office can open.");
  await pairWithRecords(phonePage, server, { vehicle: [HILUX] });
  await openTab(phonePage, "Vehicle");
  await pressButton(phonePage, "Log odometer");
  await phonePage.getByLabel("Odometer (km)").fill("199105");
  await supplyDrawnPhoto(phonePage, ODOMETER_SHAPES);
  await phonePage.getByText("Add a photo").click();
  await phonePage.getByText("Add a photo").waitFor({ state: "detached" });
  await pressButton(phonePage, "Save reading");
  await pressButton(phonePage, "Review");
  await capturePhone(phonePage, "sync-rejected-upload");
});

test("long text and hundreds of trips", async ({ phonePage, server }) => {
  const dates = Array.from({ length: 300 }, (_, index) => addDays("2027-01-12", -index));
  const trips = dates.map((date, index) =>
    createTrip({ date, decision: index < 12 ? "pending" : "business" }),
  );
  await pairWithRecords(phonePage, server, {
    vehicle: [{ ...HILUX, model: "Hilux SR5 Extra Cab with service body" }],
    trip: [
      LONG_TRIP,
      { ...LONG_TRIP, id: "confirmed", decision: "business", km: 1204.5 },
      ...trips,
    ],
    odometerReading: dates.map((date, index) =>
      createReading({ date, at: toInstant("06:40", date), km: 198_900 - 40 * index }),
    ),
  });
  await openTab(phonePage, "Vehicle");
  await capturePhone(phonePage, "vehicle-many-trips");
  await pressButton(phonePage, "Confirm all");
  await capturePhone(phonePage, "trips-confirm-all");
  await pressButton(phonePage, "Check each one");
  await pressRow(phonePage, "Log book");
  await capturePhone(phonePage, "log-book-many");
  await pressButton(phonePage, "Back");
  await pressRow(phonePage, "Confirm Melbourne");
  await phonePage.getByLabel("Distance (km)").fill("96.5");
  await failStorageWrites(phonePage);
  await pressButton(phonePage, "Confirm trip");
  await capturePhone(phonePage, "trip-save-failed");
});
