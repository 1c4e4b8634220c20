import { TEST_PASSWORD } from "../../dev/consoleClient";
import { expect, pressButton, test } from "../fixtures";
import { openPage, pressDialogButton } from "./navigation";

test("backs up, restores and confirms", async ({ consolePage: page, consoleClient }) => {
  await page.getByRole("link", { name: "Choose another drive for backups" }).click();
  await pressButton(page, "Back up now");
  const backupRow = page.getByRole("listitem").filter({ hasText: "Made by you" });
  await backupRow.waitFor();
  await consoleClient.PATCH("/api/settings", { body: { computerName: "Renamed later" } });

  await backupRow.getByRole("button", { name: "Restore" }).click();
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
  await pressDialogButton(page, "Restore");
  await page.getByLabel("Next invoice number").fill("5001");
  await expect(page.getByText("could be billed or paid twice")).toBeVisible();
  await pressButton(page, "Confirm and start syncing");

  await openPage(page, "Settings");
  await expect(page.getByLabel("Computer name")).toHaveValue("Front office iMac");
  await expect(page.getByLabel("Next invoice number")).toHaveValue("5001");
});
