import { readFile } from "node:fs/promises";

import { requireData } from "../../dev/consoleClient";
import { expect, pressButton, test } from "../fixtures";
import { openPage, pressDialogButton } from "./navigation";
import { pushShift } from "./phoneClient";

/** Opens a new job that has one 8 hour shift. */
async function openWorkedJob(page, consoleClient) {
  const job = await requireData(
    consoleClient.POST("/api/jobs", { body: { customerName: "Corner Cafe" } }),
  );
  await pushShift(consoleClient, { jobId: job.id });
  await openPage(page, "Invoices");
  await page.getByRole("link", { name: "Corner Cafe" }).click();
}

async function downloadCsv(page) {
  const downloadEvent = page.waitForEvent("download");
  await pressDialogButton(page, "Download CSV");
  const download = await downloadEvent;
  return readFile(await download.path(), "utf8");
}

test("invoices the previewed total", async ({ consolePage: page, consoleClient }) => {
  await openWorkedJob(page, consoleClient);
  await pressButton(page, "Add a line");
  await page.getByLabel("Description").fill("Camera hire");
  await page.getByLabel("Quantity").fill("1.5");
  await page.getByLabel("Price (ex GST)").fill("80");
  await pressButton(page, "Save");
  await expect(page.getByRole("status", { name: "Total" })).toHaveText("$1,100.00");

  await pressButton(page, "Create invoice");
  await pressDialogButton(page, "Create invoice");

  await expect(page.getByRole("article")).toContainText("Total inc GST$1,100.00");
});

test("returns from an invoice to the search that found it", async ({ consolePage: page }) => {
  await openPage(page, "Invoices");
  await page.getByText("Issued").click();
  await page.getByLabel("Search invoices").fill("J-10");
  await page
    .getByRole("link", { name: /^Invoice \d/ })
    .first()
    .click();

  await page.getByRole("link", { name: "Back", exact: true }).click();

  await expect(page.getByLabel("Search invoices")).toHaveValue("J-10");
});

test("invoices a change made during the review only after showing it", async ({
  consolePage: page,
  consoleClient,
}) => {
  await openWorkedJob(page, consoleClient);
  await pressButton(page, "Create invoice");
  await consoleClient.PATCH("/api/settings", { body: { chargeOutRateCents: 12_000 } });

  await pressDialogButton(page, "Create invoice");
  await expect(page.getByRole("dialog")).toContainText("nothing was invoiced");

  await pressDialogButton(page, "Show the latest lines");
  await pressDialogButton(page, "Create invoice");
  await expect(page.getByRole("article")).toContainText("Total inc GST$1,056.00");
});

test("exports invoices to Xero again when the checkbox includes them", async ({
  consolePage: page,
}) => {
  await openPage(page, "Invoices");
  await pressButton(page, "Export to Xero");
  await downloadCsv(page);
  await pressButton(page, "Export to Xero");
  await page.getByLabel("From").fill("1/1/24");
  await page.keyboard.press("Tab");

  await page.getByLabel("Include 3 invoices that you’ve already exported").check();

  expect(await downloadCsv(page)).toContain("Harbour View Cafe");
});

test("keeps the selection across a visit to Settings", async ({
  consolePage: page,
  consoleClient,
}) => {
  await consoleClient.PATCH("/api/settings", { body: { abn: "" } });
  await openWorkedJob(page, consoleClient);
  await page.getByRole("checkbox", { name: "Sam Carter" }).uncheck();

  await page.getByRole("link", { name: "Go to Settings" }).click();
  await page.getByLabel("ABN").fill("11 223 491 505");
  await pressButton(page, "Save settings");

  await expect(page.getByRole("checkbox", { name: "Sam Carter" })).not.toBeChecked();
});
