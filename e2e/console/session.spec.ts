import { TEST_PASSWORD } from "../../dev/consoleClient";
import { expect, pressButton, test } from "../fixtures";
import { openPage } from "./navigation";

async function submitSetup(page, passwordConfirmation) {
  await page.getByLabel("Business name").fill("Test Plumbing");
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
  await page.getByLabel("Confirm password").fill(passwordConfirmation);
  await pressButton(page, "Finish set-up");
}

test.describe("a new office", () => {
  test.use({ isSeeded: false });
  test.beforeEach(({ page, server }) => page.goto(server.consoleUrl));

  test("refuses a password confirmation that differs", async ({ page }) => {
    await submitSetup(page, "something else");

    await expect(page.getByText("The passwords don’t match.")).toBeVisible();
  });

  test("guides the owner from a first worker and job to a pairing code", async ({ page }) => {
    await submitSetup(page, TEST_PASSWORD);

    await pressButton(page, "Add a worker");
    await page.getByLabel("Name").fill("Ash Nguyen");
    await page.getByLabel("Hourly rate").fill("40");
    await pressButton(page, "Save");
    await pressButton(page, "Add a job");
    await page.getByLabel("Customer").fill("Corner Cafe");
    await pressButton(page, "Save");

    await expect(page.getByText("2 of 3 done")).toBeVisible();
    await page.getByRole("link", { name: "Pair a phone" }).click();
    await expect(page.getByRole("button", { name: "Copy code" })).toBeVisible();
    await openPage(page, "Jobs");
    await expect(page.getByRole("link", { name: "Corner Cafe" })).toBeVisible();
  });
});

test("signs in at the requested page", async ({ page, server }) => {
  await page.goto(`${server.consoleUrl}/workers`);

  await page.getByLabel("Password").fill(TEST_PASSWORD);
  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Workers");
});

test("signs out of every tab", async ({ consolePage: page, context }) => {
  const otherPage = await context.newPage();
  await otherPage.goto(page.url());
  await otherPage.getByRole("navigation").waitFor();

  await pressButton(page, "Sign out");

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Sign in");
  await expect(otherPage.getByRole("navigation", { includeHidden: true })).toHaveCount(0);
});

test("keeps a form’s values when the session expires", async ({ consolePage: page, context }) => {
  await openPage(page, "Workers");
  await pressButton(page, "Add a worker");
  await page.getByLabel("Name").fill("Ash Nguyen");

  await context.clearCookies();
  await expect(page.getByRole("dialog", { name: "Add a worker" })).toBeHidden();
  await page.getByLabel("Password").fill(TEST_PASSWORD);
  await pressButton(page, "Sign in");

  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Ash Nguyen");
});
