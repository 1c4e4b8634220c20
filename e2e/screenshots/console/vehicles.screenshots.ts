import { openPage, pressDialogButton } from "../../console/navigation";
import { pressButton, test } from "../../fixtures";
import { captureConsole, capturePrintLayout } from "./capture";

test("a log book and its readings", async ({ consolePage: page }) => {
  await openPage(page, "Vehicles");
  await captureConsole(page, "vehicles");
  await page.getByRole("link", { name: "Log book for Hilux" }).click();
  await page.getByRole("table").waitFor();
  await captureConsole(page, "log-book");
  await capturePrintLayout(page, "log-book");

  await page.getByText("Readings", { exact: true }).click();
  await pressButton(page, "Add a reading");
  await page.getByLabel("Odometer (km)").fill("12");
  await page.getByLabel("Note").fill("Instrument cluster replaced");
  await captureConsole(page, "reading-form");
  await pressDialogButton(page, "Save");
  await page.getByText("Odometer went down").waitFor();
  await captureConsole(page, "readings");
});
