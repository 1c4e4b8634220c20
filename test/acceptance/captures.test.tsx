import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { EMPTY_CONTACT } from "@utebook/domain/contactRules";
import { SAMPLE_CARD, SAMPLE_DOCKET } from "@utebook/domain/sampleDocuments";
import { AccessibilityInfo } from "react-native";

import { createSamplePdf } from "../../dev/samplePdf";
import { createCapture } from "../../src/entities/captures";
import { toInstant } from "../factories";
import { createErrorReply } from "../fakeServer";
import {
  enterText,
  openTab,
  pressButton,
  pressText,
  setPhoneOffline,
} from "../screens/interactions";
import { renderPairedApp, renderSampleApp, restartApp, runSync } from "../screens/renderApp";

const PHOTO = { uri: "data:image/jpeg;base64,AAAA", width: 3000, height: 4000 };
const MEGABYTE = 1024 ** 2;

async function renderTimeTab(records = {}) {
  const app = await renderPairedApp({ records, now: toInstant("10:00") });
  app.server.routes["POST /captures"] = () => ({ body: {} });
  app.phone.device.supplyPhoto(PHOTO);
  return app;
}

async function renderCaptureTab(records = {}) {
  const app = await renderTimeTab(records);
  await openTab("Capture");
  return app;
}

function createReceivedCapture(values) {
  return createCapture({
    id: "capture-1",
    capturedAt: toInstant("09:00"),
    uploadedAt: toInstant("09:01"),
    ...values,
  });
}

async function getSentRecord({ phone, server }, entity) {
  await runSync(phone);
  return server.receivedItems.findLast((item) => item.entity === entity).payload;
}

/** Has the office process the last capture, then lets the screen's poll interval pass. */
async function publishResult(app, result) {
  const capture = await getSentRecord(app, "capture");
  await runSync(app.phone);
  app.server.publishRecord("capture", {
    ...capture,
    status: "processed",
    uploadedAt: toInstant("10:00"),
    ...result,
  });
  await act(async () => app.phone.clock.advanceTime(1_500));
}

describe("a PDF", () => {
  it("acceptance 8: is refused at 25 MB with a size message", async () => {
    const { phone } = await renderCaptureTab();
    phone.services.documentPicker.pickPdf = async () => ({
      ...createSamplePdf(),
      byteCount: 25 * MEGABYTE,
      header: "%PDF-1.4",
    });

    await pressButton("Pick PDF");

    expect(screen.getByText(/That file is 25 MB, and the limit is 20 MB/)).toBeVisible();
    expect(phone.session.records.outboxItems.getValue()).toEqual([]);
  });

  it("acceptance 8: goes from Queued to Draft bill created at 2 MB", async () => {
    const app = await renderCaptureTab();
    app.phone.device.supplyDocument(createSamplePdf(2 * MEGABYTE));
    await setPhoneOffline(app.phone, true);
    await pressButton("Pick PDF");
    expect(await screen.findByText("Queued")).toBeVisible();

    await setPhoneOffline(app.phone, false);
    await publishResult(app, { bill: { ...SAMPLE_DOCKET, status: "draft" } });

    expect(await screen.findByText("Draft bill created")).toBeVisible();
    expect(app.server.requestLog).toContain("POST /captures");
  });

  it("can be discarded after the office refuses its file", async () => {
    const app = await renderCaptureTab();
    app.server.routes["POST /captures"] = () =>
      createErrorReply(415, "invalidPdf", "That file isn’t a PDF.");
    app.phone.device.supplyDocument(createSamplePdf());
    await pressButton("Pick PDF");
    await pressText("That file isn’t a PDF.");

    await pressButton("Discard");
    await pressButton("Discard docket");

    expect(await screen.findByText("Nothing captured yet")).toBeVisible();
  });

  it("is read again on Retry after a failure", async () => {
    const capture = createReceivedCapture({
      kind: "docket",
      mime: "application/pdf",
      status: "failed",
      error: "The PDF is damaged.",
    });
    const app = await renderCaptureTab({ capture: [capture] });
    await pressText("Failed");

    await pressButton("Retry");

    expect(await getSentRecord(app, "capture")).toMatchObject({ retryCount: 1 });
  });
});

describe("a scanned docket", () => {
  it("is sent in four taps", async () => {
    await renderTimeTab();

    await openTab("Capture");
    await pressButton("Scan docket");
    await pressButton("Take photo");
    await pressButton("Send to office");

    expect(await screen.findByText("Docket, 1 page")).toBeVisible();
  });

  it("says so when an unfinished scan cannot be read", async () => {
    const { phone } = await renderCaptureTab();
    phone.services.logError = jest.fn();
    jest.spyOn(phone.services.storage, "multiGet").mockRejectedValueOnce(new Error("SQLITE_IOERR"));

    await pressButton("Scan docket");

    expect(await screen.findByText(/The docket scanner couldn’t open/)).toBeVisible();
  });

  it("announces a rotation", async () => {
    await renderCaptureTab();
    await pressButton("Scan docket");
    await pressButton("Take photo");

    await pressButton("Rotate page");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Page 1 of 1, rotated 90 degrees",
    );
  });

  it("keeps its edits and options when the app is killed", async () => {
    const app = await renderCaptureTab();
    const exportJpeg = jest.spyOn(app.phone.services.imageEditor, "exportJpeg");
    await pressButton("Scan docket");
    await pressButton("Take photo");
    await pressButton("Rotate page");
    await act(async () =>
      fireEvent(screen.getByLabelText("Crop, top left corner"), "accessibilityAction", {
        nativeEvent: { actionName: "increment" },
      }),
    );
    await pressText("I paid for this");

    await restartApp(app.phone, "/capture");
    await pressButton("Finish docket, 1 page so far");
    await pressButton("Send to office");

    expect(exportJpeg).toHaveBeenCalledWith(PHOTO.uri, {
      rotationDegrees: 90,
      crop: { left: 0.05, top: 0.05, right: 1, bottom: 1 },
    });
    expect(await getSentRecord(app, "capture")).toMatchObject({ isPaidByWorker: true });
  });

  it("offers no eleventh page", async () => {
    await renderCaptureTab();
    await pressButton("Scan docket");
    await pressButton("Take photo");

    for (let pageCount = 1; pageCount < 10; pageCount++) {
      await pressButton("Add page");
      await pressButton("Take photo");
    }

    expect(await screen.findByText("Page 10 of 10")).toBeVisible();
    expect(screen.queryByLabelText("Add page")).toBeNull();
  });

  it("is stored from a file, not a data URL, when it is the sample", async () => {
    const { phone } = await renderSampleApp("/captures/docket");
    phone.services.imageEditor.exportJpeg = async () => ({ ...PHOTO, uri: "file:///sample.jpg" });
    const importFile = jest.spyOn(phone.services.files, "importFile");

    await pressButton("Use sample docket");

    expect(importFile).toHaveBeenCalledWith("file:///sample.jpg", expect.any(String));
  });

  it("passes through every status in sample mode", async () => {
    const { phone } = await renderSampleApp("/capture");
    await pressButton("Scan docket");
    await pressButton("Use sample docket");

    await pressButton("Send to office");

    for (const status of ["Queued", "Sent"]) {
      expect(await screen.findByText(status)).toBeVisible();
      await act(async () => phone.clock.advanceTime(2_000));
    }
    expect(await screen.findAllByText("Draft bill created")).toHaveLength(2);
  });
});

describe("a business card", () => {
  async function scanCard() {
    await pressButton("Scan business card");
    await pressButton("Take photo");
  }

  it("is saved, as corrected, to the phone's contacts and the books", async () => {
    const app = await renderCaptureTab();
    await scanCard();
    await publishResult(app, { card: SAMPLE_CARD });

    await enterText("Role", "Director");
    await pressButton("Save contact");

    const expected = { ...SAMPLE_CARD, role: "Director" };
    expect(await getSentRecord(app, "cardContact")).toMatchObject(expected);
    expect(app.phone.device.savedContacts).toEqual([expected]);
  });

  it("is saved to the books only, with a notice, when contacts are denied", async () => {
    const app = await renderCaptureTab({
      capture: [createReceivedCapture({ kind: "card", status: "processed", card: SAMPLE_CARD })],
    });
    app.phone.device.setContactsPermission("blocked");
    await pressText("Check details");

    await pressButton("Save contact");

    expect(await screen.findByText(/Saved to the office books only/)).toBeVisible();
    expect(await getSentRecord(app, "cardContact")).toMatchObject(SAMPLE_CARD);
    expect(app.phone.device.savedContacts).toEqual([]);
  });

  it("shows the office's values in the open form once a rejected edit is discarded", async () => {
    const capture = createReceivedCapture({ kind: "card", status: "processed", card: SAMPLE_CARD });
    const { phone, server } = await renderCaptureTab({
      capture: [capture],
      cardContact: [{ ...SAMPLE_CARD, id: capture.id, role: "Estimator" }],
    });
    server.rejectItems({ reason: "conflict", message: "This was also changed at the office." });
    await pressText("Priya Raman");
    await enterText("Role", "Director");
    await pressButton("Save changes");
    await runSync(phone);
    await pressText("Priya Raman");

    await pressButton("Review");
    await pressButton("Discard mine");
    await pressButton("Discard my change");
    await pressButton("Back");

    expect(await screen.findByLabelText("Role")).toHaveDisplayValue("Estimator");
  });

  it("says why its upload failed", async () => {
    const { server } = await renderCaptureTab();
    server.routes["POST /captures"] = () => createErrorReply(507, "diskFull", "The disk is full.");

    await scanCard();

    expect(await screen.findByText("The card didn’t send")).toBeVisible();
    expect(screen.getByText("The disk is full.")).toBeVisible();
  });

  it("is uploaded again on Retry", async () => {
    const { phone, server } = await renderCaptureTab();
    server.routes["POST /captures"] = () => createErrorReply(507, "diskFull");
    await scanCard();
    await act(() => phone.session.sync.waitUntilIdle());
    server.routes["POST /captures"] = jest.fn(() => ({ body: {} }));

    await pressButton("Retry");

    await waitFor(() => expect(server.routes["POST /captures"]).toHaveBeenCalledTimes(1));
  });

  it("opens an empty form when it cannot be read", async () => {
    const app = await renderCaptureTab();
    await scanCard();

    await publishResult(app, { card: EMPTY_CONTACT });

    expect(await screen.findByText(/This card couldn’t be read/)).toBeVisible();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  });

  it("keeps what was typed offline when the office's result arrives", async () => {
    const app = await renderCaptureTab();
    await setPhoneOffline(app.phone, true);
    await scanCard();
    await pressButton("Type it now");
    await enterText("Name", "Pri Raman");

    await setPhoneOffline(app.phone, false);
    await publishResult(app, { card: SAMPLE_CARD });
    await runSync(app.phone);

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pri Raman");
  });

  it("keeps what was typed when a rejected upload is sent again", async () => {
    const { phone, server } = await renderCaptureTab();
    const { uploadQueue } = phone.session;
    server.routes["POST /captures"] = () => createErrorReply(415, "invalidImage");
    await scanCard();
    await enterText("Name", "Pri Raman");

    await act(async () =>
      uploadQueue.uploads.getValue().forEach((upload) => uploadQueue.retryUpload(upload)),
    );

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pri Raman");
  });

  it("never reaches the phone's contacts in sample mode", async () => {
    const { phone } = await renderSampleApp("/capture");
    await pressText("Check details");

    await pressButton("Save contact");

    expect(await screen.findByText("Contact saved")).toBeVisible();
    expect(phone.device.savedContacts).toEqual([]);
  });
});
