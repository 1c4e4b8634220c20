import { and, eq, isNull } from "drizzle-orm";

import { getPdfUrl, listPageUrls } from "../captures/files";
import { getCapture, getCaptureReference } from "../captures/store";
import { type Database, runInTransaction } from "../database/database";
import { defineFind } from "../database/statements";
import { requireRow } from "../http/errors";
import { getJob } from "../jobs/store";
import { publishState } from "../sync/recordVersions";
import { getWorker } from "../workers/service";
import type { Bill } from "./schemas";
import { type BillRow, bills } from "./tables";

export const IS_UNEXPORTED = and(eq(bills.status, "approved"), isNull(bills.exportId));

export const findBill = defineFind(bills, [bills.id]);

export function getBill(database: Database, billId: string): BillRow {
  return requireRow(findBill(database, billId), "bill");
}

/** Saves `changes` and publishes them to the phone that sent the docket. */
export function updateBill(database: Database, billId: string, changes: Partial<BillRow>): void {
  runInTransaction(database, () => {
    database.update(bills).set(changes).where(eq(bills.id, billId)).run();
    publishState(database, getCaptureReference(getCapture(database, billId)));
  });
}

export function getSignedCents({ isCredit }: Pick<BillRow, "isCredit">, cents: number): number {
  return isCredit ? -cents : cents;
}

export function toBill(database: Database, row: BillRow): Bill {
  const capture = getCapture(database, row.id);
  return {
    ...row,
    jobId: capture.jobId,
    jobNumber: capture.jobId && getJob(database, capture.jobId).number,
    workerName: getWorker(database, capture.workerId).displayName,
    isPaidByWorker: capture.isPaidByWorker,
    capturedAt: capture.capturedAt,
    pageUrls: listPageUrls(capture),
    pdfUrl: getPdfUrl(capture),
  };
}
