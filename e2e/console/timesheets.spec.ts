import { expect, pressButton, test } from "../fixtures";
import { pressDialogButton } from "./navigation";
import { pushShift, WORK_DATE } from "./phoneClient";

test.beforeEach(({ consolePage, server }) =>
  consolePage.goto(`${server.consoleUrl}/timesheets?date=${WORK_DATE}`),
);

test("shows a synced shift in its day’s drawer", async ({ page, consoleClient }) => {
  await pushShift(consoleClient);

  await page.getByRole("button", { name: "Sam Carter, Mon 4 Mar" }).click();

  await expect(page.getByRole("dialog").getByRole("link")).toHaveText("J-1042 · Harbour View Cafe");
  await expect(page.getByRole("definition")).toHaveText(["08:00", "16:30", "0:30", "8.00 h"]);
});

test("locks an approved week", async ({ page, consoleClient }) => {
  await pushShift(consoleClient);

  await pressButton(page, "Approve Sam Carter");

  await expect(page.getByRole("row", { name: "Sam Carter" })).toContainText("Locked");
});

test("offers approval again after unlocking", async ({ page, consoleClient }) => {
  await pushShift(consoleClient);
  await pressButton(page, "Approve Sam Carter");

  await pressButton(page, "Unlock Sam Carter");

  await expect(page.getByRole("button", { name: "Approve Sam Carter" })).toBeVisible();
});

test("asks before approving a flagged shift", async ({ page, consoleClient }) => {
  await pushShift(consoleClient, { endAt: "2024-03-04T11:30:00.000Z" });

  await pressButton(page, "Approve Sam Carter");
  await expect(page.getByRole("dialog")).toContainText("Unusually long.");
  await pressDialogButton(page, "Approve anyway");

  await expect(page.getByRole("row", { name: "Sam Carter" })).toContainText("Locked");
});

test("gives each week start its own grid", async ({ page, consoleClient }) => {
  await pushShift(consoleClient);

  await consoleClient.POST("/api/workers", {
    body: { displayName: "Ash Nguyen", payRateCents: 4000, weekStartsOn: 0 },
  });

  await expect(page.getByRole("table", { name: "3–9 March" })).toContainText("Ash Nguyen");
  await expect(page.getByRole("table", { name: "4–10 March" })).toContainText("Sam Carter");
});

test("notes a phone that last synced over a day ago", async ({ page, consoleClient, server }) => {
  await pushShift(consoleClient);
  await page.clock.setFixedTime(Date.now() + 25 * 60 * 60_000);

  await page.goto(`${server.consoleUrl}/timesheets`);

  await expect(page.getByText("Sam Carter’s phone last synced")).toContainText("may be incomplete");
});

test("keeps the week in the URL", async ({ page }) => {
  await pressButton(page, "Next week");

  await expect(page).toHaveURL(/\/timesheets\?date=2024-03-11$/);
});
