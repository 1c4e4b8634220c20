import { AxeBuilder } from "@axe-core/playwright";

import { expect, pressButton, test } from "../fixtures";
import { openPage } from "./navigation";
import { pushProvisionalJob, pushShift, WORK_DATE } from "./phoneClient";

async function expectNoViolations(page, readyText) {
  await page.getByText(readyText).first().waitFor();
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => ["serious", "critical"].includes(impact))).toEqual([]);
  }
}

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("Timesheets passes axe", async ({ consolePage: page, consoleClient, server }) => {
  await pushShift(consoleClient, { endAt: "2024-03-04T11:30:00.000Z" });
  await page.goto(`${server.consoleUrl}/timesheets?date=${WORK_DATE}`);
  await expectNoViolations(page, "Hours by job");

  await pressButton(page, "Review 1 shift");
  await expectNoViolations(page, "Unusually long.");

  await pressButton(page, "Correct");
  await expectNoViolations(page, "Correct shift");
});

test("Today and Payroll export pass axe", async ({ consolePage: page, consoleClient, server }) => {
  await pushShift(consoleClient, { endAt: null });
  await expectNoViolations(page, "No finish yet");

  await page.goto(`${server.consoleUrl}/timesheets/export`);
  await expectNoViolations(page, "Everyone");
});

test("Jobs passes axe", async ({ consolePage: page, consoleClient }) => {
  await pushProvisionalJob(consoleClient);
  await openPage(page, "Jobs");
  await expectNoViolations(page, "Mrs Patel");

  await page.getByRole("link", { name: "Mrs Patel" }).click();
  await expectNoViolations(page, "Site address");

  await pressButton(page, "Merge Mrs Patel");
  await page.getByRole("textbox", { name: "Merge into" }).fill("J-");
  await expectNoViolations(page, "Altona Bowls Club");
});

test("Workers passes axe", async ({ consolePage: page }) => {
  await openPage(page, "Workers");
  await expectNoViolations(page, "Current workers");

  await pressButton(page, "Add a worker");
  await pressButton(page, "Save");
  await expectNoViolations(page, "Enter the worker’s name.");
});

test("Phones passes axe", async ({ consolePage: page }) => {
  await openPage(page, "Phones");
  await page.getByLabel("Worker").selectOption("Sam Carter");
  await expectNoViolations(page, "Waiting for the phone.");
});

test("sign-in passes axe", async ({ page, server }) => {
  await page.goto(server.consoleUrl);
  await expectNoViolations(page, "Password");
});
