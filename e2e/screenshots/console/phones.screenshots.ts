import { openPage, pressDialogButton } from "../../console/navigation";
import { pushShift, redeemPairingCode } from "../../console/phoneClient";
import { pressButton, test } from "../../fixtures";
import { captureConsole } from "./capture";

test("Today, with a worker clocked on", async ({ consolePage: page, consoleClient }) => {
  const startDate = new Date();
  await pushShift(consoleClient, {
    workDate: startDate.toLocaleDateString("en-CA", { timeZone: "Australia/Sydney" }),
    startAt: startDate.toISOString(),
    endAt: null,
    breaks: [],
  });
  await page.getByText("Synced today").waitFor();
  await captureConsole(page, "today");
});

test("pairing and revoking", async ({ consolePage: page }) => {
  await openPage(page, "Phones");
  await page.getByLabel("Worker").selectOption("Sam Carter");
  await redeemPairingCode(await page.getByLabel("Pairing code").inputValue());
  await page.getByRole("heading", { name: "Phone paired" }).waitFor();
  await captureConsole(page, "phones-paired");
  await pressButton(page, "Revoke Sam Carter’s iPhone");
  await captureConsole(page, "phones-revoke");
  await pressDialogButton(page, "Cancel");
  await page.getByLabel("Worker").selectOption("Jo Tran");
  await captureConsole(page, "phones");
  await pressButton(page, "Can’t connect?");
  await captureConsole(page, "phones-troubleshooting");
  await pressDialogButton(page, "Close");
  await page.clock.setFixedTime(Date.now() + 11 * 60_000);
  await page.getByText("This code has expired").waitFor();
  await captureConsole(page, "phones-code-expired");
});
