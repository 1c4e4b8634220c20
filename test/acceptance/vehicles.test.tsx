import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { readingEntity, tripEntity } from "../../src/entities/vehicles";
import { createRunningShift, toInstant, WORKER } from "../factories";
import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  pressText,
  selectOption,
  setPhoneTime,
} from "../screens/interactions";
import { renderPairedApp, renderSampleApp, restartApp } from "../screens/renderApp";
import { createReading, createTrip, HILUX, TRANSIT } from "../vehicleFactories";

function renderVehicleTab(records = {}) {
  return renderPairedApp({
    initialUrl: "/vehicle",
    now: toInstant("10:00"),
    records: {
      vehicle: [HILUX, TRANSIT],
      vehicleAssignment: [{ id: WORKER.id, vehicleId: HILUX.id, startLocation: "depot" }],
      odometerReading: [createReading()],
      ...records,
    },
  });
}

const listReadings = (phone) => phone.session.records.listRecords(readingEntity);
const listTrips = (phone) => phone.session.records.listRecords(tripEntity);

async function saveOdometer(text) {
  await enterText("Odometer (km)", text);
  await pressButton("Save reading");
}

describe("the odometer", () => {
  it("acceptance 9: warns about a lower reading and saves it only with a note", async () => {
    const { phone } = await renderVehicleTab();
    await pressButton("Log odometer");

    await saveOdometer("8460");
    await pressButton("Save with note");

    expect(await screen.findByText("New vehicle/odometer replaced?")).toBeVisible();
    expect(screen.getByText("Add a note to save a lower reading.")).toBeVisible();
    expect(listReadings(phone)).toHaveLength(1);

    await enterText("Note", "Instrument cluster replaced");
    await pressButton("Save with note");

    expect(await screen.findByLabelText("8,460 km")).toBeVisible();
    expect(listReadings(phone)[1]).toMatchObject({ km: 8460, note: "Instrument cluster replaced" });
  });

  it("announces the warning about a lower reading", async () => {
    await renderVehicleTab();
    await pressButton("Log odometer");

    await saveOdometer("8460");

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      "New vehicle/odometer replaced?",
      { queue: true },
    );
  });

  it("asks before saving 1999105 after 198900", async () => {
    const { phone } = await renderVehicleTab();
    await pressButton("Log odometer");

    await saveOdometer("1999105");

    expect(await screen.findByText("Is 1,999,105 km right?")).toBeVisible();
    expect(listReadings(phone)).toHaveLength(1);
  });

  it("corrects a saved 1999105 to 199105", async () => {
    const { phone } = await renderVehicleTab();
    await pressButton("Log odometer");
    await saveOdometer("1999105");
    await pressButton("Save anyway");

    await pressButton("Edit last reading");
    await saveOdometer("199105");

    expect(await screen.findByLabelText("199,105 km")).toBeVisible();
    expect(listReadings(phone).map((reading) => reading.km)).toEqual([198900, 199105]);
  });

  it("lists the vehicles for a worker who has no usual one", async () => {
    await renderVehicleTab({ vehicleAssignment: [] });

    await pressText("Hilux · 1QZ 4KD");

    expect(await screen.findByLabelText("198,900 km")).toBeVisible();
  });

  it("remembers the chosen vehicle after a restart", async () => {
    const { phone } = await renderVehicleTab();
    await selectOption("Vehicle", "Transit · 2BN 7RW");

    await restartApp(phone, "/vehicle");

    expect(await screen.findByLabelText("Vehicle, Transit · 2BN 7RW")).toBeVisible();
  });
});

describe("trips", () => {
  async function renderAfterConfirmAll() {
    const homeTrip = createTrip({ legIndex: 2, toLocationId: `home:${WORKER.id}` });
    const app = await renderVehicleTab({
      trip: [createTrip(), createTrip({ legIndex: 1 }), homeTrip],
    });
    await pressButton("Confirm all");
    await pressButton("Confirm 2 trips");
    await screen.findByText("2 trips confirmed");
    return app;
  }

  it("confirms a suggested trip in three taps", async () => {
    const { phone } = await renderPairedApp({
      records: { vehicle: [HILUX], trip: [createTrip()] },
    });

    await openTab("Vehicle");
    await pressButton(/^Confirm Depot to Williamstown/);
    await pressButton("Confirm trip");

    await screen.findByText("Trip confirmed");
    expect(listTrips(phone)).toMatchObject([{ decision: "business", km: 11.4 }]);
  });

  it("confirms every complete trip at once", async () => {
    const { phone } = await renderAfterConfirmAll();

    expect(listTrips(phone).map((trip) => trip.decision)).toEqual([
      "business",
      "business",
      "pending",
    ]);
  });

  it("undoes Confirm all", async () => {
    const { phone } = await renderAfterConfirmAll();

    await pressButton("Undo");

    await waitFor(() =>
      expect(listTrips(phone).map((trip) => trip.decision)).toEqual([
        "pending",
        "pending",
        "pending",
      ]),
    );
  });

  it("counts a confirmed trip towards business use", async () => {
    const closingReading = createReading({ km: 198919, at: toInstant("16:00", "2027-01-08") });
    await renderVehicleTab({
      trip: [createTrip()],
      odometerReading: [createReading(), closingReading],
    });

    await pressButton(/^Confirm Depot to Williamstown/);
    await pressButton("Confirm trip");
    await pressText("60% business · last 12 weeks");

    expect(await screen.findByText("11.4 km of 19 km on the odometer")).toBeVisible();
  });

  it("asks for the distance of a trip that has none", async () => {
    const { phone } = await renderVehicleTab({ trip: [createTrip({ km: null })] });

    await pressButton(/^Confirm Depot/);
    await pressButton("Confirm trip");

    expect(await screen.findByText("Enter a distance above 0 and up to 5,000 km.")).toBeVisible();
    expect(listTrips(phone)).toMatchObject([{ decision: "pending" }]);
  });

  it("brings a rejected trip back with Undo", async () => {
    const { phone } = await renderVehicleTab({ trip: [createTrip()] });
    await pressButton(/^Reject Depot/);
    await screen.findByText("No trips to confirm");

    await pressButton("Undo");

    expect(await screen.findByText("Trips to confirm")).toBeVisible();
    expect(listTrips(phone)).toMatchObject([{ decision: "pending" }]);
  });

  it("announces each rejection and its Undo", async () => {
    const { phone } = await renderVehicleTab({
      trip: [createTrip(), createTrip({ fromLabel: "Altona" })],
    });
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressButton(/^Reject Depot/);
    await setPhoneTime(phone, "10:00:02");
    await pressButton(/^Reject Altona/);

    expect(announce.mock.calls).toEqual([
      ["Trip rejected, Undo available"],
      ["Trip rejected, Undo available"],
    ]);
  });

  it("adds a trip that was not suggested", async () => {
    const { phone } = await renderVehicleTab();

    await pressText("Add a trip");
    await enterText("From", "Home");
    await enterText("To", "Torquay");
    await pressRadio("Private");
    await enterText("Distance (km)", "96.5");
    await pressButton("Save trip");

    await screen.findByText("Trip saved");
    expect(listTrips(phone)).toMatchObject([
      {
        date: "2027-01-11",
        toLabel: "Torquay",
        km: 96.5,
        decision: "private",
        vehicleId: HILUX.id,
      },
    ]);
  });

  it("suggests a trip from a new shift in sample mode", async () => {
    await renderSampleApp();
    await pressButton(/^Change job/);
    await pressText("Northcote Dental");
    await pressButton("Clock on");

    await openTab("Vehicle");

    expect(await screen.findByLabelText("Williamstown to Northcote")).toBeOnTheScreen();
  });
});

describe("asking for the odometer", () => {
  async function renderWithPrompt(shifts) {
    const { phone } = await renderVehicleTab({ shift: shifts });
    const promptSwitch = await screen.findByRole("switch", { name: "Ask for the odometer" });
    await act(async () => fireEvent.press(promptSwitch));
    await openTab("Time");
    return phone;
  }

  const advanceOneSecond = (phone) => act(async () => phone.clock.advanceTime(1_000));

  it("opens the form at the day's first clock-on", async () => {
    const phone = await renderWithPrompt([]);

    await pressButton("Clock on");
    await pressText("Harbour View Cafe");
    await advanceOneSecond(phone);

    expect(await screen.findByLabelText("Odometer (km)")).toBeVisible();
  });

  it("keeps the clock-off's Undo, which closes the form", async () => {
    const phone = await renderWithPrompt([createRunningShift()]);
    await pressButton("Clock off");
    await advanceOneSecond(phone);
    await screen.findByLabelText("Odometer (km)");

    await pressButton("Undo");

    await waitFor(() => expect(screen.queryByLabelText("Odometer (km)")).toBeNull());
    expect(screen.getByRole("button", { name: "Clock off" })).toBeVisible();
  });

  it("does not open the form on a job switch", async () => {
    const phone = await renderWithPrompt([createRunningShift()]);

    await pressButton(/^(Change|Switch) job/);
    await pressText("Northcote Dental");
    await screen.findByText("Switched to Northcote Dental");
    await advanceOneSecond(phone);

    expect(screen.queryByLabelText("Odometer (km)")).toBeNull();
  });
});
