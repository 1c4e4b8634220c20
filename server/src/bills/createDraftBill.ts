import { eq } from "drizzle-orm";

import { updateCapture } from "../captures/store";
import type { CaptureRow } from "../captures/tables";
import type { OfficeContext } from "../context";
import { runInTransaction } from "../database/database";
import type { DocketFields } from "../extraction/docket/parseDocket";
import { listOpenInvoiceableJobs } from "../jobs/store";
import { getSettings } from "../settings/service";
import { toMatchKey } from "./duplicates";
import { bills, billSuppliers } from "./tables";

function removeSign(cents: number | null = null): number | null {
  return cents && Math.abs(cents);
}

/** Creates a docket's bill from whichever fields were read, and marks the capture as processed. */
export function createDraftBill(
  { database, getCurrentTime }: OfficeContext,
  capture: CaptureRow,
  fields: Partial<DocketFields> = {},
): void {
  const abn = fields.abn ?? "";
  const invoiceNumber = fields.invoiceNumber ?? "";
  const supplier = database.select().from(billSuppliers).where(eq(billSuppliers.abn, abn)).get();
  const jobId =
    listOpenInvoiceableJobs(database).find((job) => job.number === fields.jobNumber)?.id ??
    capture.jobId;
  const hasJobConflict = capture.jobId !== null && capture.jobId !== jobId;
  runInTransaction(database, () => {
    database
      .insert(bills)
      .values({
        id: capture.id,
        status: "draft",
        supplierName: supplier?.supplierName ?? fields.supplierName ?? "",
        abn,
        invoiceNumber,
        invoiceKey: toMatchKey(invoiceNumber),
        invoiceDate: fields.invoiceDate,
        subtotalCents: removeSign(fields.subtotalCents),
        gstCents: removeSign(fields.gstCents),
        totalCents: removeSign(fields.totalCents),
        isCredit: (fields.totalCents ?? 0) < 0,
        terms: supplier?.terms ?? "onReceipt",
        accountCode: supplier?.accountCode ?? getSettings(database).xeroPurchasesAccountCode,
        isChargedToCustomer: false,
        doubtfulFields: [
          ...(fields.doubtfulFields ?? []).filter((name) => !supplier || name !== "supplierName"),
          ...(hasJobConflict ? ["jobId"] : []),
        ],
        createdAt: getCurrentTime(),
      })
      .run();
    updateCapture(database, capture.id, { status: "processed", jobId });
  });
}
