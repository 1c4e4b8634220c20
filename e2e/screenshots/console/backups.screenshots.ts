import { mkdir, rm } from "node:fs/promises";
import path from "node:path";

import { TEST_PASSWORD } from "../../../dev/consoleClient";
import { startTestServer } from "../../../test/testServer";
import { openPage, pressDialogButton } from "../../console/navigation";
import { createPhoneClient } from "../../console/phoneClient";
import { pressButton, test } from "../../fixtures";
import { captureConsole } from "./capture";

test("making backups", async ({ consolePage: page, server }) => {
  const driveDirectory = path.join(server.dataDirectory, "USB drive");
  await mkdir(path.join(driveDirectory, "Quotes"), { recursive: true });
  await openPage(page, "Backups");
  await pressButton(page, "Choose a folder");
  await page.getByLabel("Folder", { exact: true }).fill(server.dataDirectory);
  await pressDialogButton(page, "USB drive");
  await captureConsole(page, "backups-location");
  await pressDialogButton(page, "Back up here");
  await page.getByText("Made by you").waitFor();
  await captureConsole(page, "backups");
  await page.getByRole("list", { name: "Backups" }).getByRole("button").first().click();
  await captureConsole(page, "backups-restore");
  await pressDialogButton(page, "Cancel");

  await rm(driveDirectory, { recursive: true });
  await pressButton(page, "Back up now");
  await page.getByText("The last backup failed").waitFor();
  await captureConsole(page, "backups-failed");
  await openPage(page, "Today");
  await captureConsole(page, "backups-failed-today");
});

test("backups after a password change", async ({ consolePage: page, server }) => {
  await page.request.post(`${server.consoleUrl}/api/backups`);
  await page.request.put(`${server.consoleUrl}/api/password`, {
    data: { currentPassword: TEST_PASSWORD, newPassword: "copper pipe elbow" },
  });
  await page.request.post(`${server.consoleUrl}/api/backups`);
  await openPage(page, "Backups");
  await page.getByText("Needs an old password").waitFor();
  await captureConsole(page, "backups-old-password");
});

test("restoring on a new computer", async ({ page, server, consoleClient }) => {
  await createPhoneClient(consoleClient);
  await consoleClient.POST("/api/backups");
  const newServer = await startTestServer();
  try {
    await page.goto(newServer.consoleUrl);
    await pressButton(page, "Restore a backup instead");
    await page.getByLabel("Folder", { exact: true }).fill(server.dataDirectory);
    await page.getByLabel("Backup", { exact: true }).waitFor();
    await pressDialogButton(page, "Restore");
    await page.getByText("That isn’t the password").waitFor();
    await captureConsole(page, "restore-incorrect-password");
    await page.getByRole("dialog").getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
    await pressDialogButton(page, "Restore");
    await page.getByLabel("Next invoice number").waitFor();
    await captureConsole(page, "restore-confirm");
  } finally {
    await newServer.stop();
  }
});
