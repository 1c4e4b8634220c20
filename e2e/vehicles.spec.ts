import { readFile } from "node:fs/promises";

import { openPage } from "./console/navigation";
import {
  callPreviewControl,
  expect,
  openTab,
  pairPhone,
  pressButton,
  setPhoneDateTime,
  test,
} from "./fixtures";

// A Monday that is always later than the seeded shifts, so its trips come first on the phone.
const WORK_DATE = "2099-06-01";

async function saveOdometer(phonePage, km) {
  await phonePage.getByLabel("Odometer (km)").fill(km);
  await pressButton(phonePage, "Save reading");
  await phonePage.getByLabel("Odometer (km)").waitFor({ state: "detached" });
}

test("a shift becomes a confirmed trip in the office's log book", async ({
  consoleClient,
  consolePage,
  phonePage,
}) => {
  await test.step("the worker has Utebook ask for the odometer", async () => {
    await pairPhone(phonePage, consoleClient);
    await openTab(phonePage, "Vehicle");
    await phonePage.getByRole("switch", { name: "Ask for the odometer" }).check();
    await openTab(phonePage, "Time");
  });

  await test.step("the worker clocks a shift, with a reading at each end", async () => {
    await setPhoneDateTime(phonePage, WORK_DATE, "07:00");
    await phonePage.getByLabel("Change job").click();
    await phonePage.getByLabel("Search jobs").fill("Northcote");
    await phonePage.getByText("Northcote Dental").click();
    await pressButton(phonePage, "Clock on");
    await saveOdometer(phonePage, "200100");
    await setPhoneDateTime(phonePage, WORK_DATE, "11:00");
    await pressButton(phonePage, "Clock off");
    await saveOdometer(phonePage, "200140");
  });

  await test.step("the office suggests the trip and the worker confirms it", async () => {
    await openTab(phonePage, "Vehicle");
    const confirmButton = phonePage.getByRole("button", { name: "Confirm Depot to Northcote" });
    await expect(async () => {
      await callPreviewControl(phonePage, "enterForeground");
      await expect(confirmButton).toBeVisible({ timeout: 1_000 });
    }).toPass();
    await confirmButton.click();
    await phonePage.getByLabel("Distance (km)").fill("19.6");
    await pressButton(phonePage, "Confirm trip");
    await expect(confirmButton).toBeHidden();
  });

  await test.step("the log book and its CSV hold the trip", async () => {
    await openPage(consolePage, "Vehicles");
    await consolePage.getByRole("link", { name: "Log book for Hilux" }).click();
    await consolePage.getByLabel("From", { exact: true }).fill(WORK_DATE);
    await consolePage.getByLabel("To", { exact: true }).fill("2099-08-23");
    await expect(consolePage.getByRole("row", { name: "1 Jun 2099" })).toContainText(
      /Depot to Northcote 19.6 km · Job J-1044, Northcote Dental.*200,100.*200,140/,
    );
    await expect(consolePage.getByRole("group", { name: "Business use" })).toContainText("49%");

    const downloadEvent = consolePage.waitForEvent("download");
    await consolePage.getByRole("link", { name: "Download CSV" }).click();
    const csvText = await readFile(await (await downloadEvent).path(), "utf8");
    expect(csvText).toContain("01/06/2099,01/06/2099,200100,200140,40,19.6,0,");
  });
});
