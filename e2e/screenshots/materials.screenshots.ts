import { SAMPLE_CATALOGUE_RECORD } from "../../src/sample/sampleMaterials";
import { CAFE_JOB, toInstant } from "../../test/factories";
import { createErrorReply } from "../../test/fakeServer";
import { createMaterialLine } from "../../test/materialFactories";
import { callPreviewControl, openTab, pressButton, pressRow } from "../fixtures";
import { capturePhone, setPhoneTime } from "./capture";
import { CONFLICT, failStorageWrites, pairWithRecords, test } from "./fakeOffice";
import { COVER_PLATE_SHAPES, supplyDrawnPhoto } from "./photos";

const LONG_JOB = {
  ...CAFE_JOB,
  customerName: "Williamstown North Primary School Parents and Friends Association Inc.",
  siteAddress: "Building C, Level 2, 133–147 Melbourne Road",
  customerPhone: "(03) 5550 0142",
  description: "Replace the canteen’s hot water unit. Sign in at the front office first.",
};
const LONG_LINE = createMaterialLine({
  description: "Continuous flow gas hot water unit 26 L/min, natural gas, preset 50 °C, external",
  qty: 12.125,
  unitPriceCents: 189_950,
  addedAt: toInstant("09:00"),
});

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
  await phonePage.getByRole("radio", { name: /Westgate/ }).click();
  await pressButton(phonePage, "Unknown part");
  await capturePhone(phonePage, "scanner-no-match");
  await supplyDrawnPhoto(phonePage, COVER_PLATE_SHAPES);
  await pressButton(phonePage, "Photo instead");
  await phonePage.getByLabel("Description").fill("Chrome cover plate");
  await capturePhone(phonePage, "material-photo");
  await pressButton(phonePage, "Add to job");
  await pressButton(phonePage, "Close");
  await phonePage.getByText("Added Chrome cover plate").waitFor({ state: "hidden" });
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
  await callPreviewControl(phonePage, "setCameraPermission", "blocked");
  await pressButton(phonePage, "Scan part");
  await capturePhone(phonePage, "scanner-denied");
  await pressButton(phonePage, "Search");
  await capturePhone(phonePage, "catalogue-blank");
  await phonePage.getByLabel("Search catalogues").fill("gutter");
  await capturePhone(phonePage, "catalogue-no-results");
  await phonePage.getByLabel("Search catalogues").fill("15mm");
  await capturePhone(phonePage, "catalogue-search");
});

test("a job with long text and hundreds of lines", async ({ phonePage, server }) => {
  const otherLines = Array.from({ length: 300 }, (_, index) =>
    createMaterialLine({ qty: index + 1 }),
  );
  await pairWithRecords(phonePage, server, {
    job: [LONG_JOB],
    materialLine: [LONG_LINE, ...otherLines],
  });
  await openTab(phonePage, "Jobs");
  await pressRow(phonePage, LONG_JOB.customerName);
  await capturePhone(phonePage, "job-detail-long");
  await phonePage.mouse.wheel(0, 450);
  await capturePhone(phonePage, "job-detail-many-lines");
  await pressRow(phonePage, LONG_LINE.description);
  await capturePhone(phonePage, "material-long");
});

test("a job with no number, and an ambiguous quantity", async ({ phonePage, server }) => {
  await pairWithRecords(phonePage, server, {
    job: [{ ...CAFE_JOB, number: "", customerName: "Mrs Kowalski" }],
    catalogue: [SAMPLE_CATALOGUE_RECORD],
  });
  await openTab(phonePage, "Jobs");
  await pressRow(phonePage, "Mrs Kowalski");
  await pressButton(phonePage, "Add material");
  await phonePage.getByLabel("Camera view").waitFor();
  await callPreviewControl(phonePage, "scanCode", "9312345000012");
  await phonePage.getByLabel("Quantity", { exact: true }).fill("1,200");
  await capturePhone(phonePage, "scanner-ambiguous-quantity");
});

test("a line that is pending, then rejected", async ({ phonePage, server }) => {
  await pairWithRecords(phonePage, server, { materialLine: [createMaterialLine()] });
  await callPreviewControl(phonePage, "setOffline", true);
  await openTab(phonePage, "Jobs");
  await pressRow(phonePage, "Harbour View Cafe");
  await pressRow(phonePage, "Thread tape");
  await pressButton(phonePage, "Increase quantity");
  await pressButton(phonePage, "Save");
  await capturePhone(phonePage, "job-detail-pending");
  server.rejectItems(CONFLICT);
  server.publishRecord("job", { ...CAFE_JOB, status: "closed" });
  await callPreviewControl(phonePage, "setOffline", false);
  await phonePage.getByText("The office has closed this job.").waitFor();
  await capturePhone(phonePage, "job-detail-rejected");
  await pressRow(phonePage, "Thread tape");
  await capturePhone(phonePage, "material-rejected");
});

test("a catalogue that is still loading, on a full phone", async ({ phonePage, server }) => {
  server.routes["GET /catalogue"] = () => createErrorReply(500, "internal");
  await pairWithRecords(phonePage, server, { catalogue: [SAMPLE_CATALOGUE_RECORD] });
  await openTab(phonePage, "Jobs");
  await pressRow(phonePage, "Harbour View Cafe");
  await pressButton(phonePage, "Add material");
  await capturePhone(phonePage, "scanner-catalogue-loading");
  await supplyDrawnPhoto(phonePage, COVER_PLATE_SHAPES);
  await pressButton(phonePage, "Photo instead");
  await phonePage.getByText("Retake").waitFor();
  await phonePage.getByLabel("Description").fill("Chrome cover plate");
  await failStorageWrites(phonePage);
  await pressButton(phonePage, "Add to job");
  await capturePhone(phonePage, "material-save-failed");
});
