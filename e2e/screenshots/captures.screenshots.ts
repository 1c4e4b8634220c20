import { TEST_PASSWORD } from "../../dev/consoleClient";
import { dragCropHandle, scanSampleCard } from "../captureSteps";
import { openPage, pressDialogButton } from "../console/navigation";
import { callPreviewControl, openTab, pairPhone, pressButton, test } from "../fixtures";
import { captureConsole, capturePhone, setPhoneTime } from "./capture";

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

test("captures with an office", async ({ phonePage, consolePage, consoleClient }) => {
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
  await callPreviewControl(phonePage, "setOffline", false);
  await phonePage.getByText("Draft bill created").waitFor({ timeout: 120_000 });

  await openPage(consolePage, "Bills");
  await captureConsole(consolePage, "bills");
  await consolePage.getByRole("link", { name: "Bayside Plumbing Supplies" }).click();
  await captureConsole(consolePage, "bill-draft");
  await openPage(consolePage, "Bills");
  await consolePage.getByRole("link", { name: "Kororoit Equipment Hire" }).click();
  await captureConsole(consolePage, "bill-duplicate");
  await pressButton(consolePage, "Compare duplicate");
  await captureConsole(consolePage, "bill-comparison");
  await pressDialogButton(consolePage, "Discard this draft");
  await consolePage.getByText("2 of 2 to check").waitFor();
  await consolePage.getByLabel("Total").fill("");
  await pressButton(consolePage, "Approve");
  await consolePage.getByText("Enter the total.").waitFor();
  await captureConsole(consolePage, "bill-invalid");
  await consolePage.getByRole("navigation").getByRole("link", { name: "Bills" }).click();
  await pressDialogButton(consolePage, "Discard");
  await consolePage.getByText("Approved", { exact: true }).click();
  await consolePage.getByRole("link", { name: "Kororoit Equipment Hire" }).click();
  await captureConsole(consolePage, "bill-approved");
  await openPage(consolePage, "Contacts");
  await captureConsole(consolePage, "contacts");
  await pressButton(consolePage, "Edit Priya Raman");
  await captureConsole(consolePage, "contact-edit");
});

test.describe("a new office", () => {
  test.use({ isSeeded: false });

  test("has no bills or contacts", async ({ page, server }) => {
    await page.request.post(`${server.consoleUrl}/api/setup`, {
      data: { businessName: "New Plumbing", computerName: "Front desk", password: TEST_PASSWORD },
    });
    await page.goto(server.consoleUrl);
    await openPage(page, "Bills");
    await captureConsole(page, "bills-empty");
    await openPage(page, "Contacts");
    await captureConsole(page, "contacts-empty");
  });
});
