import { requestPairingCode } from "../../dev/consoleClient";
import { callPreviewControl, pairPhone, pressButton, scanPairingCode, test } from "../fixtures";
import { capturePhone } from "./capture";

test("reminders", async ({ phonePage, consoleClient }) => {
  await pairPhone(phonePage, consoleClient);
  await callPreviewControl(phonePage, "setNotificationPermission", "requestable");
  await pressButton(phonePage, "Clock on");
  await capturePhone(phonePage, "reminders-offer");
  await pressButton(phonePage, "No thanks");
  await phonePage.getByLabel("Sync status").click();
  await capturePhone(phonePage, "sync-connected");
  await callPreviewControl(phonePage, "setNotificationPermission", "blocked");
  await callPreviewControl(phonePage, "setOffline", true);
  await phonePage.getByRole("switch", { name: "Work not sent" }).click();
  await capturePhone(phonePage, "reminders-blocked");
});

test("typing an address", async ({ phonePage, consoleClient }) => {
  await callPreviewControl(phonePage, "setOffline", true);
  await scanPairingCode(phonePage, await requestPairingCode(consoleClient, "Sam Carter"));
  await phonePage.getByText("Type the computer’s address").click();
  await capturePhone(phonePage, "address-empty");
  await phonePage.getByLabel("Network address").fill("127.0.0.1");
  await pressButton(phonePage, "Connect");
  await capturePhone(phonePage, "address-unreachable");
});
