import { requireData } from "../../../dev/consoleClient";
import { openPage, pressDialogButton } from "../../console/navigation";
import { pushProvisionalJob, pushShift } from "../../console/phoneClient";
import { pressButton, test } from "../../fixtures";
import { captureConsole, capturePrintLayout } from "./capture";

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
  await page.getByRole("button", { name: "Options for" }).last().click();
  await captureConsole(page, "job-line-options");
  await page.keyboard.press("Escape");
  await pressButton(page, "Set a price");
  await captureConsole(page, "job-price");
  await pressButton(page, "Cancel");
  await pressButton(page, "Add a line");
  await pressButton(page, "Save");
  await captureConsole(page, "job-extra-line");
  await pressButton(page, "Cancel");
  await pressButton(page, "Create invoice");
  await captureConsole(page, "invoice-review");
  await page.getByLabel("Bill to").fill("Harbour View Hospitality Pty Ltd");
  await confirmInvoice(page);
  await captureConsole(page, "invoice");
  await capturePrintLayout(page, "invoice");
  await pressButton(page, "Void");
  await pressDialogButton(page, "Void invoice");
  await captureConsole(page, "invoice-void");
  await page.getByRole("link", { name: "Open job" }).click();
  await pressButton(page, "Create invoice");
  await captureConsole(page, "invoice-reissue");
  await confirmInvoice(page);
  await page.getByRole("link", { name: "Xero CSV" }).click();
  await openPage(page, "Invoices");
  await captureConsole(page, "invoices-ready");
  await page.getByText("Issued").click();
  await captureConsole(page, "invoices-issued");
  await pressButton(page, "Export to Xero");
  await captureConsole(page, "invoices-export");
  await pressDialogButton(page, "Download CSV");
  await pressButton(page, "Export to Xero");
  await page.getByLabel("already exported").waitFor();
  await captureConsole(page, "invoices-export-again");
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
  await capturePrintLayout(page, "invoice-long");
});

test("flagged hours", async ({ consolePage: page, consoleClient }) => {
  await pushShift(consoleClient, { endAt: "2024-03-04T11:30:00.000Z" });
  await pushShift(consoleClient, { jobId: await pushProvisionalJob(consoleClient) });
  await openJob(page, "Harbour View Cafe");
  await captureConsole(page, "job-flagged");
});

test("a provisional job", async ({ consolePage: page, consoleClient }) => {
  await pushShift(consoleClient, { jobId: await pushProvisionalJob(consoleClient) });
  await openPage(page, "Jobs");
  await page.getByText("To confirm").waitFor();
  await captureConsole(page, "jobs");
  await openJob(page, "Mrs Patel");
  await captureConsole(page, "job-provisional");
  await pressButton(page, "Merge Mrs Patel");
  await captureConsole(page, "job-merge");
  await page.getByRole("textbox", { name: "Merge into" }).click();
  await captureConsole(page, "job-merge-options");
});
