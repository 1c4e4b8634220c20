import { requestPairingCode } from "../../dev/consoleClient";
import {
  callPreviewControl,
  openTab,
  pairPhone,
  pressButton,
  scanPairingCode,
  test,
} from "../fixtures";
import { capturePhone, setPhoneTime } from "./capture";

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

test("a phone with no vehicles", async ({ consoleClient, phonePage }) => {
  const { data: vehicles } = await consoleClient.GET("/api/vehicles");
  for (const { id } of vehicles) {
    await consoleClient.PUT("/api/vehicles/{id}/archived", {
      params: { path: { id } },
      body: { isArchived: true },
    });
  }
  await scanPairingCode(phonePage, await requestPairingCode(consoleClient, "Lee Okafor"));
  await openTab(phonePage, "Vehicle");
  await capturePhone(phonePage, "vehicle-empty");
});

test("a reading with a photo", async ({ consoleClient, phonePage }) => {
  await pairPhone(phonePage, consoleClient);
  await openTab(phonePage, "Vehicle");
  await pressButton(phonePage, "Log odometer");
  const odometerInput = phonePage.getByLabel("Odometer (km)");
  await odometerInput.fill("12");
  await phonePage.getByLabel("Note", { exact: true }).fill("Instrument cluster replaced");
  const photo = await odometerInput.screenshot({ type: "jpeg" });
  const uri = `data:image/jpeg;base64,${photo.toString("base64")}`;
  await callPreviewControl(phonePage, "supplyPhoto", { uri, width: 560, height: 120 });
  await phonePage.getByText("Add a photo").click();
  await capturePhone(phonePage, "odometer-photo");
});
