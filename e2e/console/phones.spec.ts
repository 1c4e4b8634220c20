import { expect, pressButton, test } from "../fixtures";
import { openPage, pressDialogButton } from "./navigation";
import { createPhoneClient, redeemPairingCode } from "./phoneClient";

async function showPairingCode(page) {
  await page.getByLabel("Worker").selectOption("Sam Carter");
  return page.getByLabel("Pairing code").inputValue();
}

test.use({ consolePath: "/phones" });

test("pairs the worker whom a notice names", async ({ consolePage: page }) => {
  await openPage(page, "Workers");
  await page.getByRole("link", { name: "Pair Jo Tran’s phone" }).click();

  await redeemPairingCode(await page.getByLabel("Pairing code").inputValue());

  await expect(page.getByRole("alert")).toContainText("Jo Tran’s iPhone now syncs");
});

test("copies the code", async ({ consolePage: page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const codeText = await showPairingCode(page);

  await pressButton(page, "Copy code");

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(codeText);
});

test("offers a new code after the code expires", async ({ consolePage: page }) => {
  await showPairingCode(page);

  await page.clock.setFixedTime(Date.now() + 11 * 60_000);

  await expect(page.getByRole("button", { name: "Show a new code" })).toBeVisible();
});

test("revokes a phone after confirmation", async ({ consolePage: page, consoleClient }) => {
  await createPhoneClient(consoleClient);

  await pressButton(page, "Revoke Sam Carter’s iPhone");
  await pressDialogButton(page, "Revoke");

  await expect(page.getByRole("heading", { name: "No phones paired" })).toBeVisible();
});
