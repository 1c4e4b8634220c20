import { expect, it } from "vitest";

import { createOfficeWithShift } from "../../test/officeShifts";
import { addWorker, approveWeek } from "../../test/testOffice";

async function createOfficeWithExport(displayName = "Sam Carter") {
  const fixture = await createOfficeWithShift();
  const { requestConsole } = fixture.office;
  await requestConsole("PATCH", `/api/workers/${fixture.worker.id}`, { displayName });
  await approveWeek(fixture.office);
  await requestConsole("POST", "/api/payroll/exports", { toDate: "2027-01-17" });
  return {
    ...fixture,
    downloadLines: async (format) =>
      (await requestConsole("GET", `/api/payroll/exports/1/${format}`)).body.split("\r\n"),
    saveSettings: (settings) => requestConsole("PUT", "/api/payroll/settings", settings),
  };
}

it("writes CSV with a byte-order mark", async () => {
  const { downloadLines, job } = await createOfficeWithExport();

  expect(await downloadLines("csv")).toEqual([
    "\uFEFFWorker,Employee ID,Date,Payroll category,Hours,Base rate,Job,Customer,Correction",
    `Sam Carter,,11/01/2027,Base Hourly,8.00,42.50,${job.number},Harbour View Cafe,`,
    "",
  ]);
});

it("writes a correction with the details of the original line", async () => {
  const { office, correctShift, job } = await createOfficeWithExport();
  await correctShift({ endTime: "17:00" });
  await office.requestConsole("POST", "/api/payroll/exports", { toDate: "2027-01-17" });

  const { body } = await office.requestConsole("GET", "/api/payroll/exports/2/csv");

  expect(body.split("\r\n")[1]).toBe(
    `Sam Carter,,11/01/2027,Base Hourly,0.50,42.50,${job.number},Harbour View Cafe,Yes`,
  );
});

it("writes MYOB's timesheet format", async () => {
  const { downloadLines, job } = await createOfficeWithExport();

  expect(await downloadLines("myob")).toEqual([
    "{}",
    "Employee Co./Last Name\tEmployee First Name\tPayroll Category\tJob\tCustomer Co./Last Name\tCustomer First Name\tNotes\tDate\tUnits\tEmployee Card ID",
    `Carter\tSam\tBase Hourly\t\t\t\t${job.number} Harbour View Cafe\t11/01/2027\t8.00\t`,
    "",
  ]);
});

it("downloads the same hours after the shift is voided", async () => {
  const { downloadLines, voidShift } = await createOfficeWithExport();
  const expectedLines = await downloadLines("csv");

  await voidShift();

  expect(await downloadLines("csv")).toEqual(expectedLines);
});

it("uses the category names and employee ids that were set after the export", async () => {
  const { downloadLines, saveSettings, worker } = await createOfficeWithExport();

  await saveSettings({
    categories: [{ category: "ordinary", name: "Ordinary Hours" }],
    employees: [{ workerId: worker.id, employeeId: "007" }],
  });

  expect((await downloadLines("csv"))[1]).toMatch(/^Sam Carter,007,11\/01\/2027,Ordinary Hours,/);
});

it("keeps a name that looks like a formula as text", async () => {
  const { downloadLines } = await createOfficeWithExport("=1+1");

  expect((await downloadLines("csv"))[1]).toMatch(/^"'=1\+1",/);
});

it("refuses one employee id for two workers", async () => {
  const { office, worker, saveSettings } = await createOfficeWithExport();
  const workers = [worker, await addWorker(office, { displayName: "Jo Tran" })];

  const response = await saveSettings({
    categories: [],
    employees: workers.map(({ id }) => ({ workerId: id, employeeId: "E1" })),
  });

  expect(response.json().fieldErrors).toEqual({
    "employees.1.employeeId": "Another worker has this ID.",
  });
});
