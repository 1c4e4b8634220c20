import { updateCapture } from "../captures/store";
import type { CaptureRow } from "../captures/tables";
import type { OfficeContext } from "../context";
import { runInTransaction } from "../database/database";
import type { DocketFields } from "../extraction/docket/parseDocket";
import { listOpenInvoiceableJobs } from "../jobs/store";
import { toMatchKey } from "./duplicates";
import { findSupplier, getSupplierDefaults } from "./suppliers";
import { bills, SUPPLIER_FIELD_NAMES } from "./tables";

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
  const isCredit = fields.isCredit ?? false;
  const isNewSupplier = findSupplier(database, abn) === undefined;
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
        ...getSupplierDefaults(database, { abn, supplierName: fields.supplierName ?? "" }),
        inheritedFields: [...SUPPLIER_FIELD_NAMES],
        invoiceNumber,
        invoiceKey: toMatchKey(invoiceNumber),
        invoiceDate: fields.invoiceDate,
        subtotalCents: removeSign(fields.subtotalCents),
        gstCents: removeSign(fields.gstCents),
        totalCents: removeSign(fields.totalCents),
        isCredit,
        isChargedToCustomer: false,
        doubtfulFields: [
          ...(fields.doubtfulFields ?? []).filter(
            (name) => isNewSupplier || name !== "supplierName",
          ),
          ...(hasJobConflict ? ["jobId"] : []),
          // One misread word or dash can make a purchase look like a credit.
          ...(isCredit ? ["isCredit"] : []),
        ],
        createdAt: getCurrentTime(),
      })
      .run();
    updateCapture(database, capture.id, { status: "processed", jobId });
  });
}
