import { randomUUID } from "node:crypto";

import { openPage, pressDialogButton } from "../../console/navigation";
import { createPhoneClient, WORK_DATE } from "../../console/phoneClient";
import { pressButton, test } from "../../fixtures";
import { captureConsole, capturePrintLayout } from "./capture";

test("a log book and its readings", async ({ consolePage: page }) => {
  await openPage(page, "Vehicles");
  await captureConsole(page, "vehicles");
  await page.getByRole("link", { name: "Log book for Hilux" }).click();
  await page.getByRole("table").waitFor();
  await captureConsole(page, "log-book");
  await capturePrintLayout(page, "log-book");
  await page.getByLabel("To", { exact: true }).fill("3/25/27");
  await page.getByRole("button", { name: "Calendar" }).first().click();
  await captureConsole(page, "log-book-invalid-date");
  await page.keyboard.press("Escape");

  await page.getByText("Readings", { exact: true }).click();
  await pressButton(page, "Add a reading");
  await page.getByLabel("Odometer (km)").fill("12");
  await page.getByLabel("Note").fill("Instrument cluster replaced");
  await captureConsole(page, "reading-form");
  await pressDialogButton(page, "Save");
  await page.getByText("Odometer went down").waitFor();
  await captureConsole(page, "readings");
});

test("merging an unknown vehicle", async ({ consolePage: page, consoleClient }) => {
  const phone = await createPhoneClient(consoleClient);
  await phone.pushRecord("odometerReading", {
    vehicleId: randomUUID(),
    km: 84213,
    at: "2024-03-04T00:00:00.000Z",
    date: WORK_DATE,
    note: "",
    photoId: null,
  });
  await openPage(page, "Vehicles");
  await page.getByRole("button", { name: "Merge" }).waitFor();
  await captureConsole(page, "vehicles-unknown");
  await pressButton(page, "Merge");
  await page.getByLabel("Merge into").selectOption({ index: 1 });
  await captureConsole(page, "vehicle-merge");
});
