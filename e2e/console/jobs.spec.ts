import { expect, pressButton, test } from "../fixtures";
import { openPage, pressDialogButton } from "./navigation";
import { pushProvisionalJob } from "./phoneClient";

test.use({ consolePath: "/jobs" });

test("saves a distance in kilometres", async ({ consolePage: page }) => {
  await page.getByRole("link", { name: "Northcote Dental" }).click();
  await pressButton(page, "Edit");
  await expect(page.getByLabel("Customer")).toBeFocused();

  await page.getByLabel("Distance from depot").pressSequentially("12.05");
  await pressButton(page, "Save");

  await expect(page.getByText("12.05 km")).toBeVisible();
});

test("asks before the browser's Back button discards a changed dialog", async ({
  consolePage: page,
}) => {
  await openPage(page, "Workers");
  await openPage(page, "Jobs");
  await pressButton(page, "New job");
  await page.getByLabel("Customer").fill("Corner Cafe");

  await page.evaluate(() => history.back());
  await pressButton(page, "Keep editing");

  await expect(page.getByLabel("Customer")).toHaveValue("Corner Cafe");
});

test("searches as the owner types", async ({ consolePage: page }) => {
  await page.getByLabel("Search jobs").pressSequentially("williamstown cafe");

  await expect(page.getByLabel("Search jobs")).toHaveValue("williamstown cafe");
  await expect(page.getByRole("rowheader").getByRole("link")).toHaveText(["Harbour View Cafe"]);
});

test("shows the jobs after the first 25 on the next page", async ({
  consolePage: page,
  consoleClient,
}) => {
  for (let index = 0; index < 17; index += 1) {
    await consoleClient.POST("/api/jobs", { body: { customerName: `Customer ${index}` } });
  }

  await pressButton(page, "Go to next page");

  await expect(page.getByRole("rowheader")).toHaveCount(2);
});

test("reopens a closed job", async ({ consolePage: page }) => {
  await page.getByRole("link", { name: "Harbour View Cafe" }).click();
  await pressButton(page, "Close job");
  await pressDialogButton(page, "Close job");

  await pressButton(page, "Reopen job");

  await expect(page.getByText("Open", { exact: true })).toBeVisible();
});

test("prices an unpriced material, with the markup added", async ({ consolePage: page }) => {
  await page.getByRole("link", { name: "Harbour View Cafe" }).click();
  await pressButton(page, "Set a price");

  await page.getByLabel("Cost price").fill("6.50");
  await page.getByLabel("Add its barcode to the catalogue").check();
  await pressButton(page, "Save");

  await expect(page.getByText("2 each × $7.80")).toBeVisible();
});

test.describe("a provisional job", () => {
  test.beforeEach(({ consoleClient }) => pushProvisionalJob(consoleClient));

  test("names the worker who added it", async ({ consolePage: page }) => {
    await expect(page.getByRole("row", { name: "Mrs Patel" })).toContainText("by Sam Carter");
  });

  test("redirects to the job that it is merged into", async ({ consolePage: page }) => {
    await page.getByRole("link", { name: "Mrs Patel" }).click();
    await page.getByRole("heading", { name: "Mrs Patel" }).waitFor();

    await pressButton(page, "Merge Mrs Patel");
    await page.getByRole("textbox", { name: "Merge into" }).fill("bowls");
    await page.getByRole("option", { name: "Altona Bowls Club" }).click();
    await pressDialogButton(page, "Merge job");

    await expect(page.getByRole("heading", { level: 1 })).toHaveText("Altona Bowls Club");
  });
});
