import { TEST_PASSWORD } from "../../../dev/consoleClient";
import { listPageNames, openPage } from "../../console/navigation";
import { pressButton, test } from "../../fixtures";
import { captureConsole } from "./capture";

async function setUpOffice(page, server) {
  await page.request.post(`${server.consoleUrl}/api/setup`, {
    data: { businessName: "Ace Plumbing", computerName: "Front desk", password: TEST_PASSWORD },
  });
  await page.goto(server.consoleUrl);
}

test.use({ isSeeded: false });

test("set-up", async ({ page, server }) => {
  await page.goto(server.consoleUrl);
  await page.getByLabel("Business name").waitFor();
  await captureConsole(page, "setup");
  await pressButton(page, "Finish set-up");
  await captureConsole(page, "setup-invalid");
});

test("every sidebar page, empty", async ({ page, server }) => {
  await setUpOffice(page, server);
  for (const pageName of await listPageNames(page)) {
    await openPage(page, pageName);
    await captureConsole(page, `${pageName.toLowerCase()}-empty`);
  }
});

test("the other pages, empty", async ({ page, server }) => {
  await page.route("**/api/backups/status", (route) => route.fulfill({ json: { problem: null } }));
  await setUpOffice(page, server);
  await page.getByText("Nothing is waiting").waitFor();
  await captureConsole(page, "today-no-tasks");
  await openPage(page, "Timesheets");
  await page.getByRole("link", { name: "Export" }).click();
  await captureConsole(page, "payroll-empty");
  await openPage(page, "Invoices");
  await page.getByText("Issued").click();
  await captureConsole(page, "invoices-issued-empty");

  await openPage(page, "Workers");
  await pressButton(page, "Add a worker");
  await page.getByLabel("Name").fill("Ash Nguyen");
  await page.getByLabel("Hourly rate").fill("40");
  await captureConsole(page, "worker-form");
  await pressButton(page, "Save");
  await page.getByRole("link", { name: "Details of Ash Nguyen" }).click();
  await captureConsole(page, "worker-empty");

  await openPage(page, "Vehicles");
  await pressButton(page, "Add a vehicle");
  await pressButton(page, "Save");
  await captureConsole(page, "vehicle-form-invalid");
  await page.getByLabel("Make").fill("Ford");
  await page.getByLabel("Model").fill("Ranger");
  await page.getByLabel("Registration").fill("1AB 2CD");
  await pressButton(page, "Save");
  await page.getByRole("link", { name: "Log book for Ranger" }).click();
  await captureConsole(page, "log-book-empty");
  await page.getByText("Readings", { exact: true }).click();
  await captureConsole(page, "readings-empty");

  await openPage(page, "Jobs");
  await pressButton(page, "New job");
  await page.getByLabel("Customer").fill("Corner Cafe");
  await captureConsole(page, "job-form");
  await pressButton(page, "Cancel");
  await captureConsole(page, "job-form-unsaved");
  await pressButton(page, "Keep editing");
  await pressButton(page, "Save");
  await page.getByRole("link", { name: "Corner Cafe" }).click();
  await captureConsole(page, "job-empty");
  await page.getByRole("link", { name: "Go to Settings" }).click();
  await page.getByLabel("ABN").fill("11223493504");
  await pressButton(page, "Save settings");
  await captureConsole(page, "settings-invalid");
  await page.getByRole("link", { name: "Back to the job" }).click();
  await captureConsole(page, "settings-unsaved");
});
