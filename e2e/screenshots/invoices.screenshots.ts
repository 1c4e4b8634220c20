import { requireData } from "../../dev/consoleClient";
import { openPage, pressDialogButton } from "../console/navigation";
import { pushProvisionalJob, pushShift } from "../console/phoneClient";
import { pressButton, test } from "../fixtures";
import { captureConsole } from "./capture";

function savePdf(page, name) {
  return page.pdf({ path: `build/screenshots/console/${name}.pdf`, preferCSSPageSize: true });
}

async function openJob(page, customerName) {
  await openPage(page, "Jobs");
  await page.getByRole("link", { name: customerName }).click();
  await page.getByRole("heading", { name: "Hours" }).waitFor();
}

async function confirmInvoice(page) {
  await pressDialogButton(page, "Create invoice");
  await page.getByRole("heading", { name: "Tax invoice" }).waitFor();
}

test("a job and its invoice", async ({ consolePage: page }) => {
  await openJob(page, "Harbour View Cafe");
  await captureConsole(page, "job");
  await pressButton(page, "Set a price");
  await captureConsole(page, "job-price");
  await pressButton(page, "Cancel");
  await pressButton(page, "Add a line");
  await pressButton(page, "Save");
  await captureConsole(page, "job-extra-line");
  await pressButton(page, "Cancel");
  await pressButton(page, "Create invoice");
  await captureConsole(page, "invoice-review");
  await confirmInvoice(page);
  await captureConsole(page, "invoice");
  await savePdf(page, "invoice");
  await pressButton(page, "Void");
  await pressDialogButton(page, "Void invoice");
  await captureConsole(page, "invoice-void");
  await openPage(page, "Invoices");
  await captureConsole(page, "invoices-ready");
  await page.getByText("Issued").click();
  await captureConsole(page, "invoices-issued");
  await pressButton(page, "Export to Xero");
  await captureConsole(page, "invoices-export");
  await pressDialogButton(page, "Close");
  await openPage(page, "Settings");
  await captureConsole(page, "settings");
  await pressButton(page, "Change password");
  await captureConsole(page, "settings-password");
});

test("a long invoice", async ({ consolePage: page, consoleClient }) => {
  const customerName = "The Owners Corporation of the Old Williamstown Woollen Mills, Plan 402118";
  const job = await requireData(consoleClient.POST("/api/jobs", { body: { customerName } }));
  await pushShift(consoleClient, { jobId: job.id, endAt: "2024-03-04T11:30:00.000Z" });
  await pushShift(consoleClient, { jobId: job.id, endAt: null });
  for (let index = 1; index <= 60; index += 1) {
    const description = `Unit ${index}: ${"replace and test the isolation valve. ".repeat(1 + (index % 4))}`;
    await consoleClient.POST("/api/jobs/{id}/extra-lines", {
      params: { path: { id: job.id } },
      body: { description, qty: index / 8, priceCents: 123_455, isDiscount: index === 60 },
    });
  }
  await openJob(page, customerName);
  await captureConsole(page, "job-long");
  await pressButton(page, "Create invoice");
  await confirmInvoice(page);
  await page.emulateMedia({ colorScheme: "dark" });
  await savePdf(page, "invoice-long");
});

test("a provisional job", async ({ consolePage: page, consoleClient }) => {
  await pushShift(consoleClient, { jobId: await pushProvisionalJob(consoleClient) });
  await openJob(page, "Mrs Patel");
  await captureConsole(page, "job-provisional");
});

test.describe("a new office", () => {
  test.use({ isSeeded: false });

  test("the empty pages", async ({ page, server }) => {
    await page.request.post(`${server.consoleUrl}/api/setup`, {
      data: {
        businessName: "Ace Plumbing",
        computerName: "Front desk",
        password: "a long password",
      },
    });
    await page.request.post(`${server.consoleUrl}/api/jobs`, {
      data: { customerName: "Corner Cafe" },
    });
    await page.goto(`${server.consoleUrl}/invoices`);
    await captureConsole(page, "invoices-ready-empty");
    await page.getByText("Issued").click();
    await captureConsole(page, "invoices-issued-empty");
    await openJob(page, "Corner Cafe");
    await captureConsole(page, "job-empty");
    await page.getByRole("link", { name: "Go to Settings" }).click();
    await page.getByLabel("ABN").fill("11223493504");
    await pressButton(page, "Save settings");
    await captureConsole(page, "settings-invalid");
    await page.getByRole("link", { name: "Back to the job" }).click();
    await captureConsole(page, "settings-unsaved");
  });
});
