import { requestPairingCode } from "../dev/consoleClient";

/** Calls one of the preview's controls, as its side panel does. */
export function callPreviewControl(phonePage, name, argument?) {
  return phonePage.evaluate(
    ([name, argument]) => window.previewControls[name](argument),
    [name, argument],
  );
}

export function waitForPaint(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Sets the phone's clock to `time` (`HH:mm`) on `date`, in Australian Eastern Standard Time. */
export function setPhoneDateTime(phonePage, date, time) {
  return phonePage.clock.setSystemTime(`${date}T${time}:00+10:00`);
}

export function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Presses the first row whose text contains `text`. */
export function pressRow(phonePage, text) {
  return phonePage.getByRole("button", { name: text }).first().click();
}

export function openTab(phonePage, name) {
  return phonePage.getByRole("tab", { name, exact: true }).click();
}

export async function scanPairingCode(phonePage, codeText) {
  await pressButton(phonePage, "Pair with computer");
  await phonePage.getByLabel("Camera view").waitFor();
  await callPreviewControl(phonePage, "scanCode", codeText);
}

/** Pairs the phone as the seeded worker Sam Carter and waits for the Time tab. */
export async function pairPhone(phonePage, consoleClient) {
  await scanPairingCode(phonePage, await requestPairingCode(consoleClient, "Sam Carter"));
  await phonePage.getByRole("heading", { name: "Time" }).waitFor();
}
