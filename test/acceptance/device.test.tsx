import { act, screen } from "@testing-library/react-native";
import { formatPairingCode } from "@utebook/domain/pairingCode";

import { createRunningShift } from "../factories";
import { moveComputer } from "../moveComputer";
import { enterText, openTab, pressButton, pressText, scanCode } from "../screens/interactions";
import {
  renderApp,
  renderPairedApp,
  restartApp,
  runSync,
  startScreenPhone,
  startScreenServer,
} from "../screens/renderApp";

async function submitAddress(text) {
  await pressText("Type the computer’s address");
  await enterText("Network address", text);
  await pressButton("Connect");
}

async function renderSyncWithMovedComputer() {
  const app = await renderPairedApp({ initialUrl: "/sync" });
  moveComputer(app.phone, "127.0.0.2");
  await runSync(app.phone);
  return app;
}

async function renderClockedOn(notificationPermission, initialUrl?) {
  const { phone } = await renderPairedApp({
    records: { shift: [createRunningShift()] },
    initialUrl,
  });
  await act(async () => phone.device.setNotificationPermission(notificationPermission));
  return phone;
}

async function listScheduledIds(phone) {
  await act(() => phone.runtime.reminders.waitUntilIdle());
  return [...phone.device.scheduledNotifications.keys()];
}

describe("typing the computer's address", () => {
  it("resumes sync", async () => {
    await renderSyncWithMovedComputer();

    await submitAddress(" 127,0,0,2 ");

    expect(await screen.findByText("Connected")).toBeVisible();
  });

  it.each([
    ["127.0.0", /^Enter four numbers/],
    ["127.0.0.3", /^Nothing answered there/],
    ["127.0.0.2", /^A different computer has that address/],
  ])("refuses %s with %s", async (text, expectedError) => {
    const { phone, server } = await renderSyncWithMovedComputer();
    server.setFault("wrongCertificate");

    await submitAddress(text);

    expect(await screen.findByText(expectedError)).toBeVisible();
    expect(phone.runtime.pairingStore.pairing.getValue().addresses).toEqual(["127.0.0.1"]);
  });

  it("completes a pairing that could not reach the computer", async () => {
    const server = await startScreenServer();
    const phone = await startScreenPhone();
    moveComputer(phone, "127.0.0.2");
    await renderApp(phone);
    await pressButton("Pair with computer");
    await scanCode(phone, formatPairingCode(server.pairingCode));
    await act(async () => phone.clock.advanceTime(10_000));

    await submitAddress("127.0.0.2");

    expect(await screen.findByRole("button", { name: "Clock on" })).toBeVisible();
  });
});

describe("reminders", () => {
  it("are offered when the worker is first clocked on", async () => {
    const phone = await renderClockedOn("requestable");

    await pressButton("Turn on reminders");

    expect(await listScheduledIds(phone)).toEqual(["longShift"]);
  });

  it("are not offered before there is anything to remind about", async () => {
    const { phone } = await renderPairedApp();

    await act(async () => phone.device.setNotificationPermission("requestable"));

    expect(screen.queryByText("Turn on reminders")).toBeNull();
  });

  it("are not offered twice", async () => {
    const phone = await renderClockedOn("requestable");
    await pressButton("No thanks");

    await restartApp(phone);

    expect(screen.queryByText("Turn on reminders")).toBeNull();
  });

  it("each have a switch", async () => {
    const phone = await renderClockedOn("granted", "/sync");

    await pressText("Still clocked on");

    expect(screen.getByRole("switch", { name: "Still clocked on" })).not.toBeChecked();
    expect(await listScheduledIds(phone)).toEqual([]);
  });

  it("lead to Settings when notifications are blocked", async () => {
    const phone = await renderClockedOn("blocked", "/sync");

    await pressButton("Open settings");

    expect(phone.services.system.openSettings).toHaveBeenCalledTimes(1);
  });

  it("open Sync status when a tap on unsent work launches the app", async () => {
    const phone = await renderClockedOn("granted");
    jest
      .spyOn(phone.services.notifications, "subscribeToTaps")
      .mockImplementationOnce((listener) => listener("unsentWork"));

    await restartApp(phone);

    expect(await screen.findByText("Paired with")).toBeVisible();
  });

  it("open the clock from a tap on a long shift", async () => {
    const phone = await renderClockedOn("granted");
    await openTab("Jobs");
    await pressButton("Sync status");

    await act(async () => phone.device.tappedNotificationId.setValue("longShift"));

    expect(await screen.findByRole("button", { name: "Clock off" })).toBeVisible();
  });
});
