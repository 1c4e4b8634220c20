import { openPage, pressDialogButton } from "../../console/navigation";
import { createPhoneClient } from "../../console/phoneClient";
import { pressButton, test } from "../../fixtures";
import { captureConsole } from "./capture";

test("checking bills", async ({ consolePage: page }) => {
  await openPage(page, "Bills");
  await captureConsole(page, "bills");
  await page.getByRole("link", { name: "Kororoit Equipment Hire" }).click();
  await captureConsole(page, "bill-duplicate");
  await pressButton(page, "Compare duplicate");
  await captureConsole(page, "bill-comparison");
  await pressDialogButton(page, "Discard this draft");
  await page.getByText("1 of 1 to check").waitFor();
  await captureConsole(page, "bill-draft");
  await page.getByLabel("Total").fill("");
  await pressButton(page, "Approve");
  await page.getByText("Enter the total.").waitFor();
  await captureConsole(page, "bill-invalid");
});

test("approved bills", async ({ consolePage: page }) => {
  await openPage(page, "Bills");
  await page.getByText("Approved", { exact: true }).click();
  await pressButton(page, "Export 1 bill to Xero");
  await captureConsole(page, "bills-export");
  await pressDialogButton(page, "Download CSV");
  await page.getByRole("link", { name: "Kororoit Equipment Hire" }).click();
  await captureConsole(page, "bill-approved");
});

test("contacts", async ({ consolePage: page, consoleClient }) => {
  const phone = await createPhoneClient(consoleClient);
  await phone.pushRecord("cardContact", {
    name: "D. Kovac",
    company: "",
    role: "",
    phones: ["0491 570 313"],
    email: "",
  });
  await openPage(page, "Contacts");
  await captureConsole(page, "contacts");
  await pressButton(page, "Edit Dean Kovac");
  await captureConsole(page, "contact-form");
  await pressDialogButton(page, "Cancel");
  await page.getByLabel("Search contacts").fill("Geelong");
  await captureConsole(page, "contacts-no-match");
});
