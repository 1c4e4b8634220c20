import { requestPairingCode } from "../../dev/consoleClient";
import { callPreviewControl, pressButton, pressRow, scanPairingCode, test } from "../fixtures";
import { capturePhone } from "./capture";

test("a camera that fails to start", async ({ phonePage }) => {
  await pressButton(phonePage, "Pair with computer");
  await phonePage.getByLabel("Camera view").waitFor();
  await callPreviewControl(phonePage, "failCamera");
  await capturePhone(phonePage, "pairing-camera-failed");
});

test("entering a code", async ({ phonePage }) => {
  await phonePage.getByRole("heading", { name: "Utebook" }).waitFor();
  await capturePhone(phonePage, "welcome");
  await pressButton(phonePage, "Pair with computer");
  await capturePhone(phonePage, "pairing-scanner");
  await callPreviewControl(phonePage, "scanCode", "WIFI:S:Office;;");
  await capturePhone(phonePage, "pairing-foreign-code");
  await pressButton(phonePage, "Paste the code instead");
  await pressButton(phonePage, "Connect");
  await capturePhone(phonePage, "pairing-paste-empty");
  await callPreviewControl(phonePage, "setCameraPermission", "blocked");
  await capturePhone(phonePage, "pairing-camera-denied");
});

test("an unreachable computer", async ({ phonePage, consoleClient }) => {
  await callPreviewControl(phonePage, "setOffline", true);
  // Pairing retries until a deadline, which a fixed time never reaches.
  await phonePage.clock.setFixedTime(Date.now());
  await scanPairingCode(phonePage, await requestPairingCode(consoleClient, "Sam Carter"));
  await capturePhone(phonePage, "pairing-connecting");
  await phonePage.clock.setSystemTime(Date.now() + 10_000);
  await phonePage.getByText("Computer not reachable").waitFor();
  await capturePhone(phonePage, "pairing-unreachable");
  await pressRow(phonePage, "Type the computer’s address");
  await capturePhone(phonePage, "address-empty");
  await phonePage.getByLabel("Network address").fill("127.0.0.1");
  await phonePage.keyboard.press("Enter");
  await capturePhone(phonePage, "address-unreachable");
});

test("a used code", async ({ phonePage, consoleClient }) => {
  const codeText = await requestPairingCode(consoleClient, "Sam Carter");
  await scanPairingCode(phonePage, codeText);
  await pressButton(phonePage, "Sync status");
  await pressRow(phonePage, "Unpair this phone");
  await capturePhone(phonePage, "sync-unpair");
  await pressButton(phonePage, "Unpair");
  await scanPairingCode(phonePage, codeText);
  await phonePage.getByText("Use a new code").waitFor();
  await capturePhone(phonePage, "pairing-used-code");
});
