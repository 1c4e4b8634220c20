import { requestPairingCode } from "../../dev/consoleClient";
import { openPage, pressDialogButton } from "../console/navigation";
import {
  callPreviewControl,
  openTab,
  pairPhone,
  pressButton,
  scanPairingCode,
  test,
} from "../fixtures";
import { captureConsole, capturePhone, setPhoneTime } from "./capture";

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

test("vehicles in the office", async ({ consoleClient, consolePage: page, phonePage }) => {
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

  await openPage(page, "Vehicles");
  await captureConsole(page, "vehicles");
  await pressButton(page, "Add a vehicle");
  await pressDialogButton(page, "Save");
  await captureConsole(page, "vehicle-form");
  await pressDialogButton(page, "Cancel");
  await page.getByRole("link", { name: "Log book for Hilux" }).click();
  await page.getByRole("table").waitFor();
  await captureConsole(page, "log-book");
  await page.pdf({
    path: "build/screenshots/console/log-book.pdf",
    format: "A4",
    margin: { top: "1cm", right: "1cm", bottom: "1cm", left: "1cm" },
  });
  await page.getByLabel("From", { exact: true }).fill("2024-01-01");
  await page.getByLabel("To", { exact: true }).fill("2024-01-31");
  await captureConsole(page, "log-book-empty");

  await pressButton(phonePage, "Save with note");
  await page.getByText("Readings", { exact: true }).click();
  await page.getByAltText("Photo of Odometer").waitFor();
  await captureConsole(page, "odometer-readings");
  await pressButton(page, "Correct 12 km");
  await captureConsole(page, "odometer-reading-form");
});
