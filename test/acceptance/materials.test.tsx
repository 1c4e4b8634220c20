import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { materialLineEntity } from "../../src/entities/materials";
import { SAMPLE_CATALOGUE_RECORD } from "../../src/sample/sampleMaterials";
import { CAFE_JOB, createRunningShift } from "../factories";
import {
  enterText,
  pressButton,
  pressRadio,
  pressText,
  scanCode,
  setPhoneOffline,
  setPhoneTime,
} from "../screens/interactions";
import { renderPairedApp, renderSampleApp, runSync } from "../screens/renderApp";

const BALL_VALVE_BARCODE = "9312345000012";
const TEMPERING_VALVE_BARCODE = "9312345000043";
const UNKNOWN_BARCODE = "9312345678907";

async function renderJob() {
  const app = await renderPairedApp({
    records: { catalogue: [SAMPLE_CATALOGUE_RECORD] },
    initialUrl: `/job/${CAFE_JOB.id}`,
  });
  await runSync(app.phone);
  return app;
}

async function renderScanner() {
  const app = await renderJob();
  await pressButton("Add material");
  return app;
}

describe("the scanner", () => {
  it("acceptance 5: prices a scan from the offline cache and updates the total", async () => {
    const { phone } = await renderScanner();
    await setPhoneOffline(phone, true);

    await scanCode(phone, BALL_VALVE_BARCODE, "ean13");
    expect(await screen.findByText("$14.50 each ex GST, as of last sync")).toBeVisible();
    await enterText("Quantity", "3");
    await pressButton("Done");

    expect(await screen.findByRole("button", { name: "3 × $14.50" })).toHaveTextContent(/\$43\.50/);
  });

  it("acceptance 6: saves an unknown barcode with a photo and no price", async () => {
    const { phone, server } = await renderScanner();
    server.routes["PUT /photos/:id"] = () => ({ status: 204 });
    phone.device.supplyPhoto({ uri: "data:image/jpeg;base64,AAAA", width: 4, height: 3 });

    await scanCode(phone, UNKNOWN_BARCODE, "ean13");
    expect(await screen.findByText("Not in catalogues, take a photo?")).toBeVisible();
    await pressButton("Photo instead");
    await screen.findByRole("button", { name: "Retake" });
    await enterText("Description", "Brass elbow");
    await pressButton("Add to job");
    await screen.findByText("Added Brass elbow");
    await runSync(phone);
    await runSync(phone);

    const { payload } = server.receivedItems.at(-1);
    expect(payload).toMatchObject({ barcode: "09312345678907", unitPriceCents: null });
    expect(server.requestLog).toContain(`PUT /photos/${payload.photoId}`);
  });

  it("increments the same line when a product is scanned again", async () => {
    const { phone } = await renderScanner();

    await scanCode(phone, BALL_VALVE_BARCODE);
    await setPhoneTime(phone, "08:01");
    await scanCode(phone, `]C1010${BALL_VALVE_BARCODE}`);
    await pressButton("Done");

    expect(await screen.findByText("2 × $14.50")).toBeVisible();
  });

  it("keeps the stepped quantity, not 1.2, when 1,200 is typed", async () => {
    const { phone } = await renderScanner();
    await scanCode(phone, BALL_VALVE_BARCODE);
    await pressButton("Increase quantity");

    await enterText("Quantity", "1,20");
    await enterText("Quantity", "1,200");

    expect(screen.getByText("Is that 1200 or 1.2? Type the one you mean.")).toBeVisible();
    expect(phone.session.records.listRecords(materialLineEntity)).toMatchObject([{ qty: 2 }]);
  });

  it("keeps a match on screen when its label also has a serial number", async () => {
    const { phone } = await renderScanner();

    await scanCode(phone, BALL_VALVE_BARCODE, "ean13");
    await scanCode(phone, "SN-004417", "code128");

    expect(screen.getByText("In catalogue")).toBeVisible();
  });

  it("does not add a part that is outside the preview", async () => {
    const { phone } = await renderScanner();
    const hiddenCode = { text: TEMPERING_VALVE_BARCODE, format: "ean13", isVisible: false };
    await scanCode(phone, BALL_VALVE_BARCODE);

    await act(async () => phone.device.scannedCode.setValue(hiddenCode));

    expect(phone.session.records.listRecords(materialLineEntity)).toMatchObject([
      { sku: "BV15-L" },
    ]);
  });

  it("lets the worker choose between suppliers", async () => {
    const { phone } = await renderScanner();

    await scanCode(phone, TEMPERING_VALVE_BARCODE);
    await pressButton("Choose from 2 suppliers");
    await pressRadio(/Westgate Trade Centre/);

    expect(await screen.findByText("$91.25 each ex GST, as of last sync")).toBeVisible();
  });

  it("adds an item by search when the camera is denied", async () => {
    const { phone } = await renderJob();
    phone.device.setCameraPermission("blocked");

    await pressButton("Add material");
    await screen.findByText("The camera is turned off");
    await pressButton("Search");
    await enterText("Search catalogues", "tube 15mm");
    await pressText("Copper tube 15 mm");
    await enterText("Quantity", "2.5");

    expect(screen.getByText("$34.88")).toBeVisible();
  });

  it("opens in one tap while clocked on, and adds each product with none", async () => {
    const { phone } = await renderPairedApp({
      records: { catalogue: [SAMPLE_CATALOGUE_RECORD], shift: [createRunningShift()] },
    });
    await runSync(phone);

    await pressButton("Scan part");
    await scanCode(phone, BALL_VALVE_BARCODE);
    await scanCode(phone, TEMPERING_VALVE_BARCODE);

    await screen.findByText(/^2 items added/);
    expect(phone.session.records.listRecords(materialLineEntity)).toMatchObject([
      { jobId: CAFE_JOB.id, sku: "BV15-L" },
      { jobId: CAFE_JOB.id, sku: "TV20" },
    ]);
  });

  it("announces each scan", async () => {
    const { phone } = await renderScanner();
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();

    for (const barcode of [UNKNOWN_BARCODE, "036000291452", BALL_VALVE_BARCODE]) {
      await scanCode(phone, barcode);
    }

    expect(announce.mock.calls).toEqual([
      ["Not in catalogues, take a photo?"],
      ["Not in catalogues, take a photo?"],
      ["Ball valve 15 mm, lever handle, 1 × $14.50"],
    ]);
  });

  it("announces the number of search results", async () => {
    await renderScanner();
    await pressButton("Search");

    await enterText("Search catalogues", "tempering");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("2 results");
  });

  it("does not count a photographed product again when it is still in view", async () => {
    const { phone } = await renderScanner();
    await scanCode(phone, UNKNOWN_BARCODE);
    await pressButton("Photo instead");
    await enterText("Description", "Brass elbow");
    await setPhoneTime(phone, "08:01");
    await pressButton("Add to job");

    await scanCode(phone, UNKNOWN_BARCODE);

    expect(await screen.findByLabelText("Quantity")).toHaveDisplayValue("1");
  });

  it("describes a photo with the words of a search that found nothing", async () => {
    await renderScanner();
    await pressButton("Search");
    await enterText("Search catalogues", "Gutter guard");
    await screen.findByText("Nothing matches");

    await pressButton("Take a photo");

    expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Gutter guard");
  });

  it("asks before discarding a photo form that Android reopened", async () => {
    await renderPairedApp({
      initialUrl: `/material/photo?jobId=${CAFE_JOB.id}&description=Gutter&qty=2`,
    });

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeVisible();
  });

  it("prices 8 of a sample barcode at $12.50 per 100 as $1.00", async () => {
    await renderSampleApp();

    await pressButton("Clock on");
    await pressButton("Scan part");
    await pressButton("Saddle clip");
    await enterText("Quantity", "8");

    expect(screen.getByText("$12.50 per 100 ex GST, as of last sync")).toBeVisible();
    expect(screen.getByText("$1.00")).toBeVisible();
  });
});
