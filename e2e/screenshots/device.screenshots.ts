import { callPreviewControl, pairPhone, pressButton, test } from "../fixtures";
import { capturePhone } from "./capture";

/** Runs in the page, whose storage is IndexedDB. */
function failStorageMethod(methodName) {
  IDBObjectStore.prototype[methodName] = () => {
    throw new Error(`Simulated failure of ${methodName}`);
  };
}

test("reminders", async ({ phonePage, consoleClient }) => {
  await pairPhone(phonePage, consoleClient);
  await callPreviewControl(phonePage, "setNotificationPermission", "requestable");
  await pressButton(phonePage, "Clock on");
  await capturePhone(phonePage, "reminders-offer");
  await pressButton(phonePage, "No thanks");
  await phonePage.getByLabel("Sync status").click();
  await capturePhone(phonePage, "sync-connected");
  await callPreviewControl(phonePage, "setNotificationPermission", "blocked");
  await phonePage.getByRole("switch", { name: "Work not sent" }).click();
  await capturePhone(phonePage, "reminders-blocked");
});

test("storage failures", async ({ phonePage }) => {
  await pressButton(phonePage, "Try with sample data");
  await phonePage.getByRole("heading", { name: "Time" }).waitFor();
  await phonePage.evaluate(failStorageMethod, "put");
  await pressButton(phonePage, "Clock on");
  await capturePhone(phonePage, "time-save-failed");
  await phonePage.addInitScript(failStorageMethod, "get");
  await phonePage.reload();
  await phonePage.getByText("Try again", { exact: true }).waitFor();
  await capturePhone(phonePage, "load-failed");
});
