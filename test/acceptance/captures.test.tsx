import { act, fireEvent, screen } from "@testing-library/react-native";
import { SAMPLE_DOCKET } from "@utebook/domain/sampleDocuments";
import { AccessibilityInfo } from "react-native";

import { createSamplePdf } from "../../dev/samplePdf";
import { createErrorReply } from "../fakeServer";
import {
  createReceivedCapture,
  getSentRecord,
  PHOTO,
  publishResult,
  renderCaptureTab,
  renderTimeTab,
} from "../screens/captures";
import { openTab, pressButton, pressText, setPhoneOffline } from "../screens/interactions";
import { renderSampleApp, restartApp } from "../screens/renderApp";

const MEGABYTE = 1024 ** 2;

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
