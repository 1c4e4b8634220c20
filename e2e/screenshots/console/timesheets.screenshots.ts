import { requireData } from "../../../dev/consoleClient";
import { openPage, pressDialogButton } from "../../console/navigation";
import { pushShift, WORK_DATE } from "../../console/phoneClient";
import { expect, pressButton, test } from "../../fixtures";
import { captureConsole, capturePrintLayout } from "./capture";

function openDay(page, name) {
  return page.getByRole("button", { name }).click();
}

async function changeWeek(page, buttonName) {
  const grid = page.getByRole("table");
  const previousLabel = await grid.getAttribute("aria-label");
  await pressButton(page, buttonName);
  await expect(grid).not.toHaveAttribute("aria-label", previousLabel);
}

test.beforeEach(async ({ consolePage: page }) => {
  await openPage(page, "Timesheets");
  await changeWeek(page, "Previous week");
});

test("reviewing a week", async ({ page }) => {
  await pressButton(page, "Approve Jo Tran");
  await captureConsole(page, "timesheets");
  await capturePrintLayout(page, "timesheets");
  await page.getByRole("button", { name: "Jo Tran, Mon" }).press("ArrowRight");
  await captureConsole(page, "timesheets-keyboard");
  await pressButton(page, "Unlock Jo Tran");
  await captureConsole(page, "timesheets-unlock");
  await pressDialogButton(page, "Cancel");
  await pressButton(page, "Approve Lee Okafor");
  await captureConsole(page, "timesheets-approve-flagged");
  await pressDialogButton(page, "Cancel");
  await pressButton(page, "Mark overtime for Lee Okafor");
  await page.getByLabel("Time and a half, Wed").fill("2");
  await captureConsole(page, "timesheets-overtime");
});

test("changing shifts", async ({ page }) => {
  await openDay(page, "Lee Okafor, Wed");
  await captureConsole(page, "shift-flagged");
  await pressButton(page, "Correct");
  await page.getByLabel("Finish").fill("16:30");
  await page.getByLabel("Reason").fill("Forgot to clock off");
  await captureConsole(page, "shift-correct");
  await pressButton(page, "Calendar");
  await captureConsole(page, "shift-calendar");
  await page.keyboard.press("Escape");
  await pressDialogButton(page, "Save");
  await pressButton(page, "History");
  await captureConsole(page, "shift-history");
  await pressButton(page, "Void");
  await page.getByLabel("Reason").fill("At trade school that day");
  await captureConsole(page, "shift-void");
  await pressButton(page, "Void shift");
  await captureConsole(page, "shift-voided");
  await pressButton(page, "Add a shift");
  await pressDialogButton(page, "Save");
  await captureConsole(page, "shift-add-errors");
});

test("exporting", async ({ page, consoleClient }) => {
  const id = await pushShift(consoleClient);
  const timesheets = await requireData(
    consoleClient.GET("/api/timesheets", { params: { query: { date: WORK_DATE } } }),
  );
  const shifts = timesheets.flatMap((timesheet) => timesheet.shifts);
  await consoleClient.POST("/api/shifts/approve", { body: { shifts } });
  await consoleClient.POST("/api/payroll/exports", { body: { toDate: WORK_DATE } });
  await consoleClient.POST("/api/shifts/{id}/void", {
    params: { path: { id } },
    body: { receivedAt: shifts[0].receivedAt, reason: "Entered twice" },
  });

  await changeWeek(page, "Previous week");
  await captureConsole(page, "timesheets-locked");
  await changeWeek(page, "Next week");
  await page.getByRole("link", { name: "Export" }).click();
  await page.getByText("Changes to earlier exports").waitFor();
  await captureConsole(page, "payroll");
  await pressButton(page, "Create export");
  await captureConsole(page, "payroll-exported");
  await pressButton(page, "Payroll names");
  await captureConsole(page, "payroll-names");
});
