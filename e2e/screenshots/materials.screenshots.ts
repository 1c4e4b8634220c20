import { uploadPriceFile } from "../console/priceFiles";
import { callPreviewControl, openTab, pressButton, test } from "../fixtures";
import { captureConsole, capturePhone, setPhoneTime } from "./capture";

const PRICE_FILE = `Altona Gas and Water,,,,,
Part No,Description,UOM,Price inc GST,Per,EAN
GR20,Gas regulator 20 mm,EA,$64.90,1,9312345000302
GH12,"Gas hose 1,200 mm, braided",EA,$38.50,1,9.31235E+12
CL20,Pipe clip 20 mm,EA,$16.50,100,9312345000319
PE25,Poly gas pipe 25 mm,MT,$4.95,1,
SP01,Special order,EA,POA,1,
`;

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

test("the console's catalogues", async ({ consolePage }) => {
  await consolePage.getByRole("navigation").getByRole("link", { name: "Catalogues" }).click();
  await captureConsole(consolePage, "catalogues");
  await pressButton(consolePage, "Update prices of Westgate Trade Centre");
  await captureConsole(consolePage, "price-file-upload");
  await pressButton(consolePage, "Cancel");
  for (const supplierName of ["Bayside Plumbing Supplies", "Westgate Trade Centre"]) {
    await pressButton(consolePage, `Remove ${supplierName}`);
    await pressButton(consolePage, "Remove");
  }
  await captureConsole(consolePage, "catalogues-empty");
  await uploadPriceFile(consolePage, "Altona Gas and Water", PRICE_FILE);
  await captureConsole(consolePage, "price-file-preview");
  await pressButton(consolePage, "Import 4 items");
  await consolePage.getByText("This list has 4 items").waitFor();
  await captureConsole(consolePage, "price-file-report");
});
