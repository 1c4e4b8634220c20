import { expectNoSeriousViolations } from "../axe";
import { expect, pressButton, test } from "../fixtures";
import { listPageNames, openPage } from "./navigation";
import { pushProvisionalJob, pushShift, WORK_DATE } from "./phoneClient";
import { uploadPriceFile } from "./priceFiles";

/** Each entry is a sidebar page, a link on it, and text that the linked page shows once loaded. */
const LINKED_PAGES = [
  ["Timesheets", "Export", "Everyone"],
  ["Jobs", "Harbour View Cafe", "Ready to invoice"],
  ["Bills", "Stony Creek Hardware", "Save draft"],
  ["Vehicles", "Log book for Hilux", "Business use"],
  ["Workers", "Details of Jo Tran", "Super fund"],
];

async function expectNoViolations(page, readyText) {
  await page.getByText(readyText).first().waitFor();
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
  await expectNoSeriousViolations(page, readyText, (colorScheme) =>
    expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme),
  );
}

test.describe.configure({ timeout: 300_000 });

test("every sidebar page passes axe", async ({ consolePage: page, consoleClient }) => {
  await pushShift(consoleClient, { endAt: null });
  await pushProvisionalJob(consoleClient);
  await page.getByText("No finish yet").waitFor();

  for (const pageName of await listPageNames(page)) {
    await openPage(page, pageName);
    await expectNoViolations(page, pageName);
  }
});

test("every other page passes axe", async ({ consolePage: page }) => {
  for (const [pageName, linkName, readyText] of LINKED_PAGES) {
    await openPage(page, pageName);
    await page.getByRole("link", { name: linkName }).click();
    await expectNoViolations(page, readyText);
  }

  await openPage(page, "Invoices");
  await page.getByText("Issued", { exact: true }).click();
  await expectNoViolations(page, "3 invoices");

  await page.getByRole("link", { name: "Invoice 2040" }).click();
  await expectNoViolations(page, "Tax invoice");

  await openPage(page, "Catalogues");
  await uploadPriceFile(page, "Altona Gas", "Part No,Description,Price\nGR20,Gas regulator,59");
  await expectNoViolations(page, "Price you pay");

  await Promise.all([page.waitForEvent("load"), pressButton(page, "Sign out")]);
  await expectNoViolations(page, "Password");
});

test("drawers, forms and the pairing code pass axe", async ({
  consolePage: page,
  consoleClient,
  server,
}) => {
  await pushShift(consoleClient, { endAt: "2024-03-04T11:30:00.000Z" });
  await page.goto(`${server.consoleUrl}/timesheets?date=${WORK_DATE}`);
  await pressButton(page, "Review 1 shift");
  await expectNoViolations(page, "Unusually long.");

  await pressButton(page, "Correct");
  await expectNoViolations(page, "Correct shift");

  await pressButton(page, "Calendar");
  await expectNoViolations(page, /^March 2024$/);

  await page.goto(`${server.consoleUrl}/jobs/${await pushProvisionalJob(consoleClient)}`);
  await pressButton(page, "Merge Mrs Patel");
  await page.getByRole("textbox", { name: "Merge into" }).fill("J-");
  await expectNoViolations(page, "Altona Bowls Club");

  await page.goto(`${server.consoleUrl}/phones`);
  await page.getByLabel("Worker").selectOption("Sam Carter");
  await expectNoViolations(page, "Waiting for the phone.");

  await openPage(page, "Workers");
  await pressButton(page, "Add a worker");
  await pressButton(page, "Save");
  await expectNoViolations(page, "Enter an hourly rate");
});
