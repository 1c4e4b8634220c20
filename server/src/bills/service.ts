import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";

import { getCapture, getCaptureReference, updateCapture } from "../captures/store";
import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { createFieldError, RequestError } from "../http/errors";
import { getCanonicalJob } from "../jobs/store";
import { addOfficeMaterialLine, removeOfficeMaterialLine } from "../materials/service";
import { publishEdit } from "../sync/recordVersions";
import { toMatchKey } from "./duplicates";
import type { ApprovedFields, BillFields } from "./schemas";
import { getBill, getSignedCents, toBill, updateBill } from "./store";
import { saveSupplierDefaults } from "./suppliers";
import type { BillRow } from "./tables";

function getDraftBill(database: Database, billId: string): BillRow {
  const bill = getBill(database, billId);
  if (bill.status !== "draft") {
    throw new RequestError(409, {
      code: "billNotDraft",
      message: `This bill has already been ${bill.status}.`,
    });
  }
  return bill;
}

/** Saves a draft. A doubtful field stays marked until its value changes. */
export function saveDraftBill(database: Database, billId: string, fields: BillFields): void {
  const draft = getDraftBill(database, billId);
  const bill = toBill(database, draft);
  const oldValues: Record<string, unknown> = bill;
  const newValues: Record<string, unknown> = fields;
  const isUnchanged = (name: string): boolean => oldValues[name] === newValues[name];
  const { jobId, isPaidByWorker, ...columns } = fields;
  runInTransaction(database, () => {
    updateCapture(database, billId, {
      jobId: jobId && getCanonicalJob(database, jobId).id,
      isPaidByWorker,
    });
    // Every edit from the phone carries this field, so an older one would undo the change.
    if (isPaidByWorker !== bill.isPaidByWorker) {
      publishEdit(database, getCaptureReference(getCapture(database, billId)));
    }
    updateBill(database, billId, {
      ...columns,
      invoiceKey: toMatchKey(fields.invoiceNumber),
      doubtfulFields: draft.doubtfulFields.filter(isUnchanged),
      inheritedFields: draft.inheritedFields.filter(isUnchanged),
    });
  });
}

/** Adds the bill's cost to its job and returns the new line's id. */
function chargeToCustomer(context: OfficeContext, fields: ApprovedFields): string {
  const { jobId, supplierName, invoiceNumber, isCredit } = fields;
  if (jobId === null || !getCanonicalJob(context.database, jobId).isBillable) {
    throw createFieldError("jobId", "Choose a customer’s job to charge.");
  }
  const description = `${isCredit ? "Credit" : "Materials"} from ${supplierName} ${invoiceNumber}`;
  return addOfficeMaterialLine(context, {
    jobId,
    supplierName,
    description: description.slice(0, MAX_DESCRIPTION_LENGTH).trim(),
    unitPriceCents: getSignedCents(fields, fields.subtotalCents),
  }).id;
}

export function approveBill(context: OfficeContext, billId: string, fields: ApprovedFields): void {
  const { database } = context;
  runInTransaction(database, () => {
    saveDraftBill(database, billId, fields);
    updateBill(database, billId, {
      status: "approved",
      decidedAt: context.getCurrentTime(),
      doubtfulFields: [],
      materialLineId: fields.isChargedToCustomer ? chargeToCustomer(context, fields) : null,
    });
    if (fields.abn !== "") {
      saveSupplierDefaults(database, fields);
    }
  });
}

export function discardBill({ database, getCurrentTime }: OfficeContext, billId: string): void {
  const { id } = getDraftBill(database, billId);
  updateBill(database, id, { status: "discarded", decidedAt: getCurrentTime() });
}

/** Reverts a bill to a draft and removes its line from the job. Throws a 409 once that is invoiced. */
export function reopenBill(context: OfficeContext, billId: string): void {
  const { database } = context;
  const { materialLineId } = getBill(database, billId);
  runInTransaction(database, () => {
    if (materialLineId !== null) {
      removeOfficeMaterialLine(context, materialLineId);
    }
    updateBill(database, billId, {
      status: "draft",
      decidedAt: null,
      materialLineId: null,
      exportId: null,
      exportedAt: null,
    });
  });
}
