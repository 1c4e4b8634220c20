import { readFile } from "node:fs/promises";

import { expect, pressButton, test } from "../fixtures";
import { openPage, pressDialogButton } from "./navigation";
import { pushShift, WORK_DATE } from "./phoneClient";

test.use({ consolePath: `/timesheets?date=${WORK_DATE}` });

test("unlocks a week after confirmation", async ({ consolePage: page, consoleClient }) => {
  await pushShift(consoleClient);
  await pressButton(page, "Approve Sam Carter");

  await pressButton(page, "Unlock Sam Carter");
  await pressDialogButton(page, "Unlock");

  await expect(page.getByRole("button", { name: "Approve Sam Carter" })).toBeVisible();
});

test("asks before approving a flagged shift", async ({ consolePage: page, consoleClient }) => {
  await pushShift(consoleClient, { endAt: "2024-03-04T11:30:00.000Z" });

  await pressButton(page, "Approve Sam Carter");
  await expect(page.getByRole("dialog")).toContainText("Unusually long.");
  await pressDialogButton(page, "Approve anyway");

  await expect(page.getByRole("row", { name: "Sam Carter" })).toContainText("Locked");
});

test("notes a phone that last synced over a day ago", async ({
  consolePage: page,
  consoleClient,
  server,
}) => {
  await pushShift(consoleClient);
  await page.clock.setFixedTime(Date.now() + 25 * 60 * 60_000);

  await page.goto(`${server.consoleUrl}/timesheets`);

  await expect(page.getByText("Sam Carter’s phone last synced")).toContainText("may be incomplete");
});

test("goes back two weeks on a double click", async ({ consolePage: page }) => {
  await page.getByRole("button", { name: "Previous week" }).dblclick();

  await expect(page).toHaveURL(/\/timesheets\?date=2024-02-19$/);
});

test("adds a shift to an empty week", async ({ consolePage: page }) => {
  await pressButton(page, "Add shift");
  await page.getByLabel("Worker", { exact: true }).selectOption("Jo Tran");
  await page.getByRole("textbox", { name: "Job" }).fill("J-1042");
  await page.getByRole("option", { name: "J-1042" }).click();
  await page.getByLabel("Start").fill("10pm");
  await page.getByLabel("Finish").fill("02:00");
  await page.getByLabel("Reason").fill("Flat phone");
  await pressDialogButton(page, "Save");

  await expect(page.getByRole("button", { name: "Jo Tran, Mon 4 Mar" })).toHaveText("4.00");
});

test("leads from Today to finishing a shift left running", async ({
  consolePage: page,
  consoleClient,
}) => {
  await pushShift(consoleClient, { endAt: null });
  await openPage(page, "Today");

  await page.getByRole("list", { name: "Clocked on" }).getByRole("link").click();
  await pressButton(page, "Review 1 shift");
  await pressButton(page, "Finish shift");
  await page.getByLabel("Finish", { exact: true }).fill("16:30");
  await page.getByLabel("Reason").fill("Forgot to clock off");
  await pressDialogButton(page, "Save");

  await expect(page.getByText("Nothing left to check")).toBeVisible();
});

test("exports marked overtime in its own category", async ({
  consolePage: page,
  consoleClient,
}) => {
  await pushShift(consoleClient);
  await page.getByRole("button", { name: "Sam Carter, total" }).click();
  await page.getByLabel("Time and a half").pressSequentially("1.05");
  await pressDialogButton(page, "Save");
  await pressButton(page, "Approve Sam Carter");

  await page.getByRole("link", { name: "Export" }).click();
  await pressButton(page, "Create export");
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("link", { name: "Download export 2 as MYOB" }).click();

  const text = await readFile(await (await downloadEvent).path(), "utf8");
  expect(text).toContain("Overtime (1.5x)\t\t\t\tJ-1042 Harbour View Cafe\t04/03/2024\t1.05");
});

test("fits the week grid in a window 1024 px wide", async ({
  consolePage: page,
  consoleClient,
}) => {
  await pushShift(consoleClient, { endAt: "2024-03-04T11:30:00.000Z" });

  await page.setViewportSize({ width: 1024, height: 1100 });

  await expect(page.getByRole("table")).toBeInViewport({ ratio: 1 });
});

test("keeps the job list inside a window at 200% zoom", async ({ consolePage: page }) => {
  await page.setViewportSize({ width: 680, height: 450 });
  await pressButton(page, "Add shift");

  await page.getByRole("textbox", { name: "Job" }).click();
  await expect(page.getByRole("listbox").getByRole("option").first()).toBeInViewport();
  await page.keyboard.press("ArrowUp");

  await expect(page.getByRole("listbox").getByRole("option").last()).toBeInViewport();
});
