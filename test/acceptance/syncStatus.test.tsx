import { screen, waitFor } from "@testing-library/react-native";
import { formatPairingCode } from "@utebook/domain/pairingCode";
import { AccessibilityInfo } from "react-native";

import { savePhoto } from "../../src/photos/savePhoto";
import { createRunningShift, toInstant } from "../factories";
import { createErrorReply } from "../fakeServer";
import { pressButton, pressText, scanCode } from "../screens/interactions";
import { renderPairedApp, runSync } from "../screens/renderApp";

/** Clocks off at 16:00 after `arrangeServer` has decided how the office answers. */
async function renderAfterClockOff(arrangeServer) {
  const app = await renderPairedApp({
    records: { shift: [createRunningShift()] },
    now: toInstant("16:00"),
  });
  arrangeServer(app.server);
  app.server.requestLog.length = 0;
  await pressButton("Clock off");
  await runSync(app.phone);
  return app;
}

describe("sync status", () => {
  it("acceptance 12: halts with the re-pair message for a different certificate", async () => {
    const { server } = await renderAfterClockOff((server) => server.setFault("wrongCertificate"));

    expect(screen.getByText("This computer's identity changed; pair again")).toBeVisible();
    expect(server.requestLog).toEqual([]);
  });

  it("lists what is waiting while the computer is unreachable", async () => {
    await renderAfterClockOff((server) => server.setFault("unreachable"));

    await pressButton("Sync status, 1 not sent");

    expect(screen.getByText("8.00 h · J-1042 · Harbour View Cafe")).toBeVisible();
  });

  it("says why an upload failed while the records synced", async () => {
    const { phone, server } = await renderPairedApp({ initialUrl: "/sync" });
    server.routes["PUT /photos/:id"] = () => createErrorReply(507, "diskFull", "The disk is full.");

    await savePhoto(phone.session, phone.services, "data:image/jpeg;base64,AAAA");

    expect(await screen.findByText("A photo or PDF didn’t send")).toBeVisible();
    expect(screen.getByText(/The disk is full/)).toBeVisible();
  });

  it("sends waiting work on Retry", async () => {
    const { server } = await renderAfterClockOff((server) => server.setFault("unreachable"));
    await pressButton("Sync status, 1 not sent");
    server.setFault(null);

    await pressButton("Retry");

    expect(await screen.findByText("Connected")).toBeVisible();
    expect(server.receivedItems).toHaveLength(1);
  });

  it("announces that the computer is reachable again", async () => {
    const { phone, server } = await renderAfterClockOff((server) => server.setFault("unreachable"));
    server.setFault(null);

    await runSync(phone);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Connected to the office",
    );
  });

  it.each(["locked", "shiftTooLong"])(
    "keeps the worker's values after a rejection as %s",
    async (reason) => {
      await renderAfterClockOff((server) => server.rejectItems({ reason, message: "Refused." }));

      await pressButton("Review");

      expect(screen.getByText("Refused.")).toBeVisible();
      expect(screen.getByText("08:00 – 16:00 · 0:00 break")).toBeVisible();
    },
  );

  it("resolves a conflict with Keep mine", async () => {
    const { server } = await renderAfterClockOff((server) =>
      server.rejectItems({ reason: "conflict", message: "Refused." }),
    );
    await pressButton("Review");
    server.rejectItems(null);

    await pressButton("Keep mine");
    await pressButton("Back");

    expect(await screen.findByLabelText(/^Mon 11, .*finish 16:00.*, hours 8.00$/)).toBeVisible();
  });

  it("sends unsent work after a revoked phone pairs again", async () => {
    const { phone, server } = await renderAfterClockOff((server) =>
      server.setFault("unauthorized"),
    );
    expect(screen.getByText("This phone is no longer paired")).toBeVisible();
    server.setFault(null);

    await pressButton("Pair again");
    await scanCode(phone, formatPairingCode(server.pairingCode));

    expect(await screen.findByRole("button", { name: "Sync status" })).toBeVisible();
    expect(server.receivedItems).toMatchObject([{ payload: { endAt: toInstant("16:00") } }]);
  });

  it("warns a revoked phone with nothing unsent that a restored office may lack its work", async () => {
    const { phone, server } = await renderPairedApp();
    server.setFault("unauthorized");

    await runSync(phone);

    expect(screen.getByText(/may hold the only copy of your work/)).toBeVisible();
  });

  it("discards unsent work only after a second confirmation", async () => {
    const { phone } = await renderAfterClockOff((server) => server.setFault("unreachable"));
    await pressButton("Sync status, 1 not sent");
    await pressText("Unpair this phone");
    await pressButton("Unpair and discard it");
    expect(await phone.services.storage.getAllKeys()).not.toEqual([]);

    await pressButton("Discard and unpair");

    await waitFor(async () => expect(await phone.services.storage.getAllKeys()).toEqual([]));
  });
});
