import { addDays, getLocalDate } from "@utebook/domain/localDate";

import { requireData } from "../../../dev/consoleClient";
import { createPhoneClient, pushShift, WORK_DATE } from "../../console/phoneClient";
import { pressButton, test } from "../../fixtures";
import { captureConsole } from "./capture";

test("exporting a week that has not ended", async ({
  consolePage: page,
  consoleClient,
  server,
}) => {
  await pushShift(consoleClient);
  const timesheets = await requireData(
    consoleClient.GET("/api/timesheets", { params: { query: { date: WORK_DATE } } }),
  );
  const shifts = timesheets.flatMap((timesheet) => timesheet.shifts);
  await consoleClient.POST("/api/shifts/approve", { body: { shifts } });
  const weekEndDate = addDays(getLocalDate(new Date()), 2);
  await page.goto(`${server.consoleUrl}/timesheets/export?date=${weekEndDate}`);
  await page.getByRole("table").waitFor();
  await captureConsole(page, "payroll-last-week");
  await page.getByText("This week", { exact: true }).click();
  await captureConsole(page, "payroll-this-week");
  await pressButton(page, "Create export");
  await captureConsole(page, "payroll-future-date");
  await pressButton(page, "Cancel");
  await page.getByLabel("Pay period ends").clear();
  await page.keyboard.press("Tab");
  await page.getByText("Enter a date").waitFor();
  await captureConsole(page, "payroll-no-date");
});

test("undecided leave in the pay period", async ({ consolePage: page, consoleClient, server }) => {
  const phone = await createPhoneClient(consoleClient);
  await phone.pushRecord("leaveRequest", {
    kind: "timeOff",
    type: "personal",
    fromDate: WORK_DATE,
    toDate: WORK_DATE,
    centihours: 760,
    note: "",
    status: "sent",
    requestedAt: "2024-03-03T20:00:00.000Z",
  });
  await page.goto(`${server.consoleUrl}/timesheets/export`);
  await page.getByRole("link", { name: "Review leave" }).waitFor();
  await captureConsole(page, "payroll-undecided-leave");
});
