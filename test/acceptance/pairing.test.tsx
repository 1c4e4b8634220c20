import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";
import { formatPairingCode } from "@utebook/domain/pairingCode";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";

import { createSamplePdf } from "../../dev/samplePdf";
import { createErrorReply } from "../fakeServer";
import {
  openTab,
  pressButton,
  scanCode,
  setPhoneOffline,
  setPhoneTime,
} from "../screens/interactions";
import {
  renderApp,
  renderPairedApp,
  renderSampleApp,
  restartApp,
  runSync,
  startScreenPhone,
  startScreenServer,
} from "../screens/renderApp";

async function renderWelcome() {
  const phone = await startScreenPhone();
  await renderApp(phone);
  return phone;
}

async function renderPairing(cameraPermission = "granted") {
  const server = await startScreenServer();
  const phone = await renderWelcome();
  phone.device.setCameraPermission(cameraPermission);
  await pressButton("Pair with computer");
  return { phone, server, codeText: formatPairingCode(server.pairingCode) };
}

describe("sample mode", () => {
  it("acceptance 1: shows a sample week with totals on a Monday morning", async () => {
    await renderWelcome();

    await pressButton("Try with sample data");

    expect(await screen.findByText("Sample business")).toBeVisible();
    expect(screen.getByText("1.50 h")).toBeVisible();
    expect(screen.getByText("$63.75")).toBeVisible();
  });

  it("acceptance 1: returns to Welcome and wipes the sample data on Exit", async () => {
    const { phone } = await renderSampleApp();

    await pressButton("Exit");

    expect(await screen.findByRole("button", { name: "Try with sample data" })).toBeVisible();
    expect(await phone.services.storage.getAllKeys()).toEqual([]);
  });

  it("withdraws an Undo on Exit", async () => {
    const { phone } = await renderSampleApp();
    await pressButton("Clock on");
    await setPhoneTime(phone, "09:00");
    await pressButton("Clock off");
    await screen.findByRole("button", { name: "Undo" });

    await pressButton("Exit");

    await screen.findByRole("button", { name: "Try with sample data" });
    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  it("drops the evaluator's changes on Reset", async () => {
    await renderSampleApp();
    await pressButton("Clock on");

    await pressButton("Reset");
    await pressButton("Reset sample data");

    expect(await screen.findByRole("button", { name: "Clock on" })).toBeVisible();
  });

  it("is still open after a restart", async () => {
    const { phone } = await renderSampleApp();

    await restartApp(phone);

    expect(screen.getByText("Sample business")).toBeVisible();
  });
});

describe("pairing", () => {
  it("opens Time after a scan", async () => {
    const { phone, codeText } = await renderPairing();

    await scanCode(phone, codeText);

    expect(await screen.findByRole("button", { name: "Clock on" })).toBeVisible();
  });

  it("names the computer and worker while connecting", async () => {
    const { phone, server, codeText } = await renderPairing();
    server.setFault("slow");

    await scanCode(phone, codeText);

    expect(screen.getAllByText(/Connecting…|Front office iMac|Sam Carter/)).toHaveLength(3);
  });

  it("accepts a pasted code when the camera is denied", async () => {
    const { phone, codeText } = await renderPairing("blocked");
    phone.services.system.readClipboard.mockResolvedValue(codeText);

    await pressButton("Paste");
    await pressButton("Connect");

    expect(await screen.findByRole("button", { name: "Clock on" })).toBeVisible();
  });

  it("shows the camera on return from Settings", async () => {
    const { phone } = await renderPairing("blocked");
    phone.services.system.openSettings.mockImplementation(async () =>
      phone.device.setCameraPermission("granted"),
    );

    await pressButton("Open settings");

    expect(await screen.findByLabelText("Camera view")).toBeVisible();
  });

  it("explains a foreign code, on screen and to a screen reader", async () => {
    const { phone } = await renderPairing();

    await scanCode(phone, "WIFI:S:Office;;");

    expect(screen.getByText(/That isn’t a Utebook code/)).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expect.stringContaining("That isn’t a Utebook code"),
      { queue: true },
    );
  });

  it("restarts a camera that did not start on Retry", async () => {
    const { phone } = await renderPairing();
    const failedView = await screen.findByLabelText("Camera view");
    await act(async () => phone.device.failCamera());
    expect(screen.getByText(/The camera didn’t start/)).toBeVisible();

    await pressButton("Retry");

    expect(failedView).not.toBeOnTheScreen();
    expect(screen.getByText("Point at the code")).toBeVisible();
  });

  it("asks before pairing as another worker while a file is unsent", async () => {
    const { phone, server } = await renderPairedApp();
    server.routes["POST /captures"] = () => createErrorReply(500, "internal");
    phone.device.supplyDocument(createSamplePdf(1_024));
    await openTab("Capture");
    await pressButton("Pick PDF");
    await runSync(phone);
    await act(async () => router.navigate("/pair"));

    await scanCode(phone, formatPairingCode({ ...server.pairingCode, workerId: randomUUID() }));

    expect(screen.getByText("1 change not sent yet")).toBeVisible();
  });

  it.each([
    [410, "expiredCode", "That code has expired"],
    [409, "usedCode", "That code has been used"],
  ])("explains status %i, %s", async (status, code, expectedTitle) => {
    const { phone, server, codeText } = await renderPairing();
    server.routes["POST /pairing"] = () => createErrorReply(status, code);

    await scanCode(phone, codeText);

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it("gives troubleshooting steps when nothing answers for 10 seconds", async () => {
    const { phone, codeText } = await renderPairing();
    await setPhoneOffline(phone, true);
    await scanCode(phone, codeText);

    await act(async () => phone.clock.advanceTime(10_000));

    expect(await screen.findByText("Join the office Wi-Fi")).toBeVisible();
  });
});
