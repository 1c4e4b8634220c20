import { parsePairingCode } from "@utebook/domain/pairingCode";
import { formatDocketLines, SAMPLE_DOCKET } from "@utebook/domain/sampleDocuments";

import { requestPairingCode } from "../../../dev/consoleClient";
import { createPdf, drawLines } from "../../../server/test/createPdf";
import { createItem } from "../../../server/test/syncItems";
import { pairApiClient } from "../../../test/phoneApiClient";
import { openPage, pressDialogButton } from "../../console/navigation";
import { createPhoneClient } from "../../console/phoneClient";
import { pressButton, test } from "../../fixtures";
import { captureConsole } from "./capture";

/** Sends the sample docket, titled as a credit note, as a PDF from Sam Carter's phone. */
async function uploadCreditNote(consoleClient) {
  const lines = formatDocketLines(SAMPLE_DOCKET).map((line) =>
    line.replace("TAX INVOICE", "CREDIT NOTE"),
  );
  const pdf = createPdf([{ operations: drawLines(lines, 105, 110, { font: "mono", size: 20 }) }]);
  const file = {
    fileName: "credit.pdf",
    mimeType: "application/pdf",
    uri: `data:application/pdf;base64,${pdf.toString("base64")}`,
  };
  const item = createItem("capture", {
    kind: "docket",
    mime: file.mimeType,
    fileCount: 1,
    documentName: file.fileName,
    capturedAt: new Date().toISOString(),
    jobId: null,
    isPaidByWorker: false,
    jobChangeCount: 0,
    retryCount: 0,
  });
  const { code } = parsePairingCode(await requestPairingCode(consoleClient, "Sam Carter"));
  const phone = await pairApiClient(code);
  await phone.pushItems([item]);
  await phone.uploadCapture({ id: item.entityId }, [file]);
}

test("checking bills", async ({ consolePage: page }) => {
  await openPage(page, "Bills");
  await captureConsole(page, "bills");
  await page.getByRole("link", { name: "Kororoit Equipment Hire" }).click();
  await captureConsole(page, "bill-duplicate");
  await pressButton(page, "Compare duplicate");
  await captureConsole(page, "bill-comparison");
  await pressDialogButton(page, "Discard this draft");
  await page.getByText("1 of 1 to check").waitFor();
  await captureConsole(page, "bill-draft");
  await page.getByLabel("Total").fill("");
  await pressButton(page, "Approve");
  await page.getByText("Enter the total.").waitFor();
  await captureConsole(page, "bill-invalid");
});

test("approved bills", async ({ consolePage: page }) => {
  await openPage(page, "Bills");
  await page.getByText("Approved", { exact: true }).click();
  await pressButton(page, "Export 1 bill to Xero");
  await captureConsole(page, "bills-export");
  await pressDialogButton(page, "Download CSV");
  await page.getByRole("link", { name: "Kororoit Equipment Hire" }).click();
  await captureConsole(page, "bill-approved");
});

test("a credit note", async ({ consolePage: page, consoleClient }) => {
  await uploadCreditNote(consoleClient);
  await openPage(page, "Bills");
  await page.getByRole("link", { name: SAMPLE_DOCKET.supplierName }).click();
  await page.getByRole("heading", { name: "Draft credit" }).waitFor();
  await captureConsole(page, "bill-credit");
  await page.getByText("Credit the customer").click();
  await pressButton(page, "Approve");
  await page.getByRole("heading", { name: "Draft bill" }).waitFor();
  await openPage(page, "Jobs");
  await page.getByRole("link", { name: "Harbour View Cafe" }).click();
  await page.getByRole("button", { name: "Options for Credit from" }).waitFor();
  await captureConsole(page, "job-credit");
  await page.getByRole("button", { name: "Options for Credit from" }).click();
  await page.getByRole("menuitem", { name: "Edit" }).click();
  await captureConsole(page, "job-credit-edit");
  await pressDialogButton(page, "Save");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await openPage(page, "Bills");
  await page.getByRole("radiogroup").getByText("Approved").click();
  await page.getByRole("link", { name: SAMPLE_DOCKET.supplierName }).click();
  await captureConsole(page, "bill-credit-approved");
});

test("contacts", async ({ consolePage: page, consoleClient }) => {
  const phone = await createPhoneClient(consoleClient);
  await phone.pushRecord("cardContact", {
    name: "D. Kovac",
    company: "",
    role: "",
    phones: ["0491 570 313"],
    email: "",
  });
  await openPage(page, "Contacts");
  await captureConsole(page, "contacts");
  await pressButton(page, "Edit Dean Kovac");
  await captureConsole(page, "contact-form");
  await pressDialogButton(page, "Cancel");
  await page.getByLabel("Search contacts").fill("Geelong");
  await captureConsole(page, "contacts-no-match");
});
