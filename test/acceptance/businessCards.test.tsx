import { act, screen, waitFor } from "@testing-library/react-native";
import { EMPTY_CONTACT } from "@utebook/domain/contactRules";
import { SAMPLE_CARD } from "@utebook/domain/sampleDocuments";

import { createErrorReply } from "../fakeServer";
import {
  createReceivedCapture,
  getSentRecord,
  publishResult,
  renderCaptureTab,
} from "../screens/captures";
import { enterText, pressButton, pressText, setPhoneOffline } from "../screens/interactions";
import { renderSampleApp, runSync } from "../screens/renderApp";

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
