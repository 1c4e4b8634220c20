import { TEST_PASSWORD } from "../../dev/consoleClient";
import { openPage } from "../console/navigation";
import { pushShift } from "../console/phoneClient";
import { pressButton, test } from "../fixtures";
import { captureConsole } from "./capture";

test.describe("a new office", () => {
  test.use({ isSeeded: false });

  test("set-up and empty pages", async ({ page, server }) => {
    await page.goto(server.consoleUrl);
    await page.getByLabel("Business name").fill("Westgate Plumbing");
    await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
    await page.getByLabel("Confirm password").fill(TEST_PASSWORD);
    await captureConsole(page, "setup");
    await pressButton(page, "Finish set-up");
    await page.getByText("First steps").waitFor();
    await captureConsole(page, "today-empty");
    await openPage(page, "Phones");
    await captureConsole(page, "phones-empty");
    await openPage(page, "Timesheets");
    await captureConsole(page, "timesheets-empty");
    await page.getByRole("link", { name: "Export" }).click();
    await captureConsole(page, "payroll-empty");
  });
});

test("sign-in", async ({ page, server }) => {
  await page.goto(server.consoleUrl);
  await page.getByLabel("Password").waitFor();
  await captureConsole(page, "sign-in");
});

test("Today and Phones", async ({ consolePage: page, consoleClient }) => {
  const startDate = new Date();
  await pushShift(consoleClient, {
    workDate: startDate.toLocaleDateString("en-CA", { timeZone: "Australia/Sydney" }),
    startAt: startDate.toISOString(),
    endAt: null,
    breaks: [],
  });
  await page.getByText("Synced today").waitFor();
  await captureConsole(page, "today");
  await openPage(page, "Phones");
  await page.getByLabel("Worker").selectOption("Jo Tran");
  await captureConsole(page, "phones");
});
