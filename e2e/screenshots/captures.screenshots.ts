import { dragCropHandle, scanSampleCard } from "../captureSteps";
import { callPreviewControl, openTab, pairPhone, pressButton, test } from "../fixtures";
import { capturePhone, setPhoneTime } from "./capture";

test("captures in sample mode", async ({ phonePage }) => {
  await setPhoneTime(phonePage, "13:05");
  await pressButton(phonePage, "Try with sample data");
  await pressButton(phonePage, "Clock on");
  await openTab(phonePage, "Capture");
  await capturePhone(phonePage, "capture");

  await pressButton(phonePage, "Scan docket");
  await capturePhone(phonePage, "docket-camera");
  await pressButton(phonePage, "Take photo");
  await pressButton(phonePage, "Add page");
  await pressButton(phonePage, "Use sample docket");
  await dragCropHandle(phonePage, "top left", 26, 26);
  await dragCropHandle(phonePage, "bottom right", -26, -26);
  await capturePhone(phonePage, "docket-crop");
  await pressButton(phonePage, "Rotate page");
  await phonePage.getByRole("checkbox", { name: "I paid for this" }).click();
  await capturePhone(phonePage, "docket-rotated");
  await pressButton(phonePage, "Close");
  await capturePhone(phonePage, "capture-unfinished");

  for (const [status, name] of [
    ["Draft bill created", "docket-draft"],
    ["Bill approved", "docket-approved"],
    ["Failed", "docket-failed"],
    ["Check details", "card-result"],
  ]) {
    await phonePage.getByRole("button", { name: status }).click();
    await capturePhone(phonePage, name);
    await pressButton(phonePage, "Back");
  }

  await callPreviewControl(phonePage, "setCameraPermission", "blocked");
  await pressButton(phonePage, "Scan business card");
  await capturePhone(phonePage, "card-camera-denied");
});

test("captures with an office", async ({ phonePage, consoleClient }) => {
  await pairPhone(phonePage, consoleClient);
  await openTab(phonePage, "Capture");
  await capturePhone(phonePage, "capture-empty");
  await callPreviewControl(phonePage, "setOffline", true);
  await scanSampleCard(phonePage);
  await capturePhone(phonePage, "card-offline");
  await pressButton(phonePage, "Type it now");
  await pressButton(phonePage, "Save contact");
  await capturePhone(phonePage, "card-typed");
  await phonePage.getByLabel("Name").fill("Priya Raman");
  await phonePage.getByLabel("Phone", { exact: true }).fill("0491 570 313");
  await pressButton(phonePage, "Save contact");
  await pressButton(phonePage, "Pick PDF");
  await pressButton(phonePage, "Details");
  await phonePage.getByRole("button", { name: /^(Add job|Job,)/ }).click();
  await phonePage.getByRole("button", { name: /Northcote Dental/ }).click();
  await capturePhone(phonePage, "docket-queued");
  await pressButton(phonePage, "Back");
  await capturePhone(phonePage, "capture-offline");
});
