import { callPreviewControl, openTab, pressButton, test } from "../fixtures";
import { capturePhone, setPhoneTime } from "./capture";

async function openSampleJob(phonePage, customerName) {
  await setPhoneTime(phonePage, "14:12");
  await pressButton(phonePage, "Try with sample data");
  await openTab(phonePage, "Jobs");
  await phonePage.getByRole("button", { name: new RegExp(`^${customerName}`) }).click();
}

test("scanning", async ({ phonePage }) => {
  await openSampleJob(phonePage, "Harbour View Cafe");
  await pressButton(phonePage, "Add material");
  await capturePhone(phonePage, "scanner-ready");
  await pressButton(phonePage, "Tempering valve");
  await pressButton(phonePage, "Increase quantity");
  await capturePhone(phonePage, "scanner-match");
  await pressButton(phonePage, "Choose from 2 suppliers");
  await capturePhone(phonePage, "scanner-suppliers");
  await phonePage.getByRole("button", { name: /Westgate/ }).click();
  await pressButton(phonePage, "Remove");
  await pressButton(phonePage, "Unknown part");
  await capturePhone(phonePage, "scanner-no-match");
  await pressButton(phonePage, "Photo instead");
  await phonePage.getByLabel("Description").fill("Chrome cover plate");
  await capturePhone(phonePage, "material-photo");
  await pressButton(phonePage, "Add to job");
  await pressButton(phonePage, "Close");
  await capturePhone(phonePage, "job-detail");
  await phonePage.getByRole("button", { name: /Copper tube/ }).click();
  await capturePhone(phonePage, "material-edit");
  await pressButton(phonePage, "Back");
  await phonePage.getByRole("button", { name: /Invoiced/ }).click();
  await capturePhone(phonePage, "material-invoiced");
  await pressButton(phonePage, "Back");
  await phonePage.getByText("$41.85").hover();
  const { y } = await phonePage.getByText("$41.85").boundingBox();
  await phonePage.mouse.down();
  await phonePage.mouse.move(150, y + 10, { steps: 10 });
  await phonePage.mouse.up();
  await phonePage.getByRole("button", { name: "Undo" }).waitFor();
  await capturePhone(phonePage, "material-undo");
  await pressButton(phonePage, "Undo");
  await phonePage.getByRole("button", { name: /Copper tube/ }).click();
  await phonePage.getByLabel("Quantity", { exact: true }).fill("0");
  await capturePhone(phonePage, "material-invalid-quantity");
});

test("searching without the camera", async ({ phonePage }) => {
  await openSampleJob(phonePage, "Altona Bowls Club");
  await capturePhone(phonePage, "job-detail-empty");
  await pressButton(phonePage, "Clock on");
  await pressButton(phonePage, "Back");
  await openTab(phonePage, "Time");
  await capturePhone(phonePage, "time-scan-part");
  await callPreviewControl(phonePage, "setCameraPermission", "blocked");
  await pressButton(phonePage, "Scan part");
  await capturePhone(phonePage, "scanner-denied");
  await pressButton(phonePage, "Search");
  await phonePage.getByLabel("Search catalogues").fill("gutter");
  await capturePhone(phonePage, "catalogue-no-results");
  await phonePage.getByLabel("Search catalogues").fill("15mm");
  await capturePhone(phonePage, "catalogue-search");
});
