import { EMPTY_CONTACT } from "@utebook/domain/contactRules";
import { SAMPLE_DOCKET } from "@utebook/domain/sampleDocuments";

import { createSamplePdf } from "../../dev/samplePdf";
import { createCapture } from "../../src/entities/captures";
import { CAFE_JOB, createShift, toInstant } from "../../test/factories";
import { createErrorReply } from "../../test/fakeServer";
import { dragCropHandle, scanSampleCard } from "../captureSteps";
import { callPreviewControl, openTab, pressButton, pressRow } from "../fixtures";
import { capturePhone, setPhoneTime } from "./capture";
import { failStorageWrites, pairWithRecords, test } from "./fakeOffice";

const LONG_BILL = {
  status: "draft",
  supplierName: "Western Suburbs Plumbing, Drainage and Gas Supplies Co-operative Ltd",
  invoiceNumber: "WSPDG-2027-000088213-REV-B",
  invoiceDate: null,
  gstCents: 1_171_750,
  totalCents: 12_889_250,
};

function createProcessedCapture(id, values) {
  const capturedAt = toInstant("09:00");
  return createCapture({
    id,
    kind: "docket",
    status: "processed",
    capturedAt,
    uploadedAt: capturedAt,
    ...values,
  });
}

test("a docket for a job with no number", async ({ phonePage, server }) => {
  await pairWithRecords(phonePage, server, {
    job: [{ ...CAFE_JOB, number: "", customerName: "Mrs Kowalski" }],
    shift: [createShift()],
  });
  await pressButton(phonePage, "Clock on");
  await openTab(phonePage, "Capture");
  await pressButton(phonePage, "Scan docket");
  await pressButton(phonePage, "Take photo");
  await phonePage.getByText("Page 1 of 1").waitFor();
  await capturePhone(phonePage, "docket-unnumbered-job");
});

test("captures in sample mode", async ({ phonePage }) => {
  await setPhoneTime(phonePage, "13:05");
  await pressButton(phonePage, "Try with sample data");
  await pressButton(phonePage, "Clock on");
  await openTab(phonePage, "Capture");
  await capturePhone(phonePage, "capture");

  await pressButton(phonePage, "Scan docket");
  await capturePhone(phonePage, "docket-camera");
  await pressButton(phonePage, "Take photo");
  await pressButton(phonePage, "Add page");
  await pressButton(phonePage, "Use sample docket");
  await dragCropHandle(phonePage, "top left", 26, 26);
  await dragCropHandle(phonePage, "bottom right", -26, -26);
  await capturePhone(phonePage, "docket-crop");
  await pressButton(phonePage, "Rotate page");
  await phonePage.getByRole("checkbox", { name: "I paid for this" }).click();
  await capturePhone(phonePage, "docket-rotated");
  await pressButton(phonePage, "Close");
  await capturePhone(phonePage, "capture-unfinished");

  for (const [status, name] of [
    ["Draft bill created", "docket-draft"],
    ["Bill approved", "docket-approved"],
    ["Failed", "docket-failed"],
    ["Check details", "card-result"],
  ]) {
    await phonePage.getByRole("button", { name: status }).click();
    await capturePhone(phonePage, name);
    await pressButton(phonePage, "Back");
  }

  await pressButton(phonePage, "Scan business card");
  await capturePhone(phonePage, "card-camera");
  await callPreviewControl(phonePage, "setCameraPermission", "blocked");
  await capturePhone(phonePage, "card-camera-denied");
});

test("captures offline", async ({ phonePage, server }) => {
  await pairWithRecords(phonePage, server);
  await openTab(phonePage, "Capture");
  await capturePhone(phonePage, "capture-empty");
  await callPreviewControl(phonePage, "setOffline", true);
  await scanSampleCard(phonePage);
  await capturePhone(phonePage, "card-offline");
  await pressButton(phonePage, "Type it now");
  await pressButton(phonePage, "Save contact");
  await capturePhone(phonePage, "card-typed");
  await phonePage.getByLabel("Name").fill("Priya Raman");
  await phonePage.getByLabel("Phone", { exact: true }).fill("0491 570 313");
  await pressButton(phonePage, "Save contact");
  await pressButton(phonePage, "Pick PDF");
  await pressButton(phonePage, "Details");
  await phonePage.getByRole("button", { name: /^(Add job|Job,)/ }).click();
  await phonePage.getByRole("button", { name: /Northcote Dental/ }).click();
  await phonePage.getByText("Which job is it for?").waitFor({ state: "detached" });
  await capturePhone(phonePage, "docket-queued");
  await pressButton(phonePage, "Back");
  await capturePhone(phonePage, "capture-offline");
});

test("a card that the office is reading", async ({ phonePage, server }) => {
  server.routes["POST /captures"] = () => new Promise(() => {});
  await pairWithRecords(phonePage, server);
  await openTab(phonePage, "Capture");
  await scanSampleCard(phonePage);
  await capturePhone(phonePage, "card-loading");
  await pressButton(phonePage, "Type it now");
  await phonePage.getByLabel("Name").fill("Priya Raman");
  await callPreviewControl(phonePage, "setContactsPermission", "blocked");
  await pressButton(phonePage, "Save contact");
  await capturePhone(phonePage, "card-contacts-denied");
  await pressRow(phonePage, "Priya Raman");
  await phonePage.getByText("Contacts are turned off").waitFor({ state: "hidden" });
  await capturePhone(phonePage, "card-saved");
});

test("uploads to a full office computer", async ({ phonePage, server }) => {
  const message = "The office computer’s disk is full. Free some space and try again.";
  server.routes["POST /captures"] = () => createErrorReply(507, "diskFull", message);
  await pairWithRecords(phonePage, server);
  await openTab(phonePage, "Capture");
  await scanSampleCard(phonePage);
  await phonePage.getByText("The card didn’t send").waitFor();
  await capturePhone(phonePage, "card-upload-failed");
  await pressButton(phonePage, "Back");
  await pressButton(phonePage, "Pick PDF");
  await pressButton(phonePage, "Details");
  await capturePhone(phonePage, "docket-upload-failed");
  await pressButton(phonePage, "Back");
  await capturePhone(phonePage, "capture-upload-failed");
  await pressButton(phonePage, "Review");
  await capturePhone(phonePage, "sync-upload-failed");
});

test("hundreds of captures, and each failure", async ({ phonePage, server }) => {
  const approvedDockets = Array.from({ length: 300 }, (_, index) =>
    createProcessedCapture(`docket-${index}`, { bill: { ...SAMPLE_DOCKET, status: "approved" } }),
  );
  const capturedAt = toInstant("10:00");
  await pairWithRecords(phonePage, server, {
    capture: [
      createProcessedCapture("long", { capturedAt, bill: LONG_BILL }),
      createProcessedCapture("unreadable", { capturedAt, kind: "card", card: EMPTY_CONTACT }),
      ...approvedDockets,
    ],
  });
  await openTab(phonePage, "Capture");
  await capturePhone(phonePage, "capture-many");
  await pressRow(phonePage, LONG_BILL.supplierName);
  await capturePhone(phonePage, "docket-long");
  await pressButton(phonePage, "Back");
  await pressRow(phonePage, "Check details");
  await capturePhone(phonePage, "card-unreadable");
  await pressButton(phonePage, "Back");
  await callPreviewControl(phonePage, "supplyDocument", createSamplePdf(25 * 1024 ** 2));
  await pressButton(phonePage, "Pick PDF");
  await capturePhone(phonePage, "pdf-too-large");
  await pressButton(phonePage, "OK");
  await pressButton(phonePage, "Scan docket");
  await pressButton(phonePage, "Take photo");
  await phonePage.getByText("Page 1 of 1").waitFor();
  await failStorageWrites(phonePage);
  await pressButton(phonePage, "Send to office");
  await phonePage.getByText("That didn’t save").waitFor();
  await capturePhone(phonePage, "docket-save-failed");
});
