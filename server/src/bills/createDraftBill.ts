import { and, eq, isNull } from "drizzle-orm";

import { updateCapture } from "../captures/store";
import type { CaptureRow } from "../captures/tables";
import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import type { DocketFields } from "../extraction/docket/parseDocket";
import { type JobRow, jobs } from "../jobs/tables";
import { getSettings } from "../settings/service";
import { toMatchKey } from "./duplicates";
import { bills, billSuppliers } from "./tables";

/** Returns the jobs that a number printed on a docket can select. */
export function listOpenJobs(database: Database): JobRow[] {
  return database
    .select()
    .from(jobs)
    .where(and(isNull(jobs.closedAt), eq(jobs.isProvisional, false), eq(jobs.isBillable, true)))
    .all();
}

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
    listOpenJobs(database).find((job) => job.number === fields.jobNumber)?.id ?? capture.jobId;
  const isJobDoubtful = capture.jobId !== null && capture.jobId !== jobId;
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
          ...(isJobDoubtful ? ["jobId"] : []),
        ],
        createdAt: getCurrentTime(),
      })
      .run();
    updateCapture(database, capture.id, { status: "processed", jobId });
  });
}
