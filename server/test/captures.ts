import { SAMPLE_DOCKET } from "@utebook/domain/sampleDocuments";
import { vi } from "vitest";

import { saveExtractionResult } from "../src/captures/processCapture";
import { createItem } from "./syncItems";
import { createMultipartBody } from "./uploads";

export function createCaptureItem(overrides = {}) {
  return createItem("capture", {
    kind: "docket",
    mime: "image/jpeg",
    fileCount: 1,
    documentName: "",
    capturedAt: "2027-01-14T02:05:00.000Z",
    jobId: null,
    isPaidByWorker: false,
    jobChangeCount: 0,
    retryCount: 0,
    ...overrides,
  });
}

export function uploadCapture(phone, item, fileContents) {
  return phone.request(
    "POST",
    "/captures",
    createMultipartBody(fileContents, { id: item.entityId }),
  );
}

/** Returns the capture once it has left the extraction queue. */
export function waitForExtraction(phone, item) {
  return vi.waitUntil(
    async () => {
      const capture = (await phone.request("GET", `/captures/${item.entityId}`)).json();
      return capture.status !== "sent" && capture;
    },
    { timeout: 120_000, interval: 100 },
  );
}

/** Adds a draft bill as if `fields` had been read from a docket, without running OCR. */
export async function addDraftBill({ office, phone }, fields = {}, captureOverrides = {}) {
  const item = createCaptureItem(captureOverrides);
  await phone.pushItems(item);
  await saveExtractionResult(office.context, item.entityId, {
    docket: { ...SAMPLE_DOCKET, jobNumber: null, ...fields },
  });
  const { bill } = (await office.requestConsole("GET", `/api/bills/${item.entityId}`)).json();
  return { item, bill };
}

export function approveBill(office, bill, changes = {}) {
  return office.requestConsole("POST", `/api/bills/${bill.id}/approve`, { ...bill, ...changes });
}

export function saveDraftBill(office, bill, changes) {
  return office.requestConsole("PUT", `/api/bills/${bill.id}`, { ...bill, ...changes });
}
