import { expect, pressButton, test } from "../fixtures";
import { pressDialogButton } from "./navigation";

test.use({ consolePath: "/workers" });

test("saves a worker’s rate and week start", async ({ consolePage: page }) => {
  await pressButton(page, "Edit Sam Carter");

  await page.getByLabel("Hourly rate").fill("$45.1");
  await page.getByLabel("Week starts on").selectOption("Thursday");
  await pressButton(page, "Save");

  await expect(page.getByText("$45.10 an hour · week starts Thursday")).toBeVisible();
});

test("keeps the form’s values when the server does not answer", async ({ consolePage: page }) => {
  await pressButton(page, "Add a worker");
  await page.getByLabel("Name").fill("Ash Nguyen");
  await page.getByLabel("Hourly rate").fill("40");
  await page.route("**/api/**", (route) => route.abort());

  await pressButton(page, "Save");

  await expect(page.getByRole("dialog")).toContainText("Utebook Office isn’t answering.");
  await expect(page.getByLabel("Name")).toHaveValue("Ash Nguyen");
});

test("asks before discarding a changed form", async ({ consolePage: page }) => {
  await pressButton(page, "Add a worker");
  await page.getByLabel("Name").fill("Ash Nguyen");

  await page.keyboard.press("Escape");

  await expect(page.getByRole("button", { name: "Keep editing" })).toBeFocused();
});

test("restores an archived worker", async ({ consolePage: page }) => {
  await pressButton(page, "Archive Sam Carter");
  await pressDialogButton(page, "Archive");

  await pressButton(page, "Restore Sam Carter");

  await expect(page.getByRole("list", { name: "Current workers" })).toContainText("Sam Carter");
});
