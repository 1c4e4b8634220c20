import { randomUUID } from "node:crypto";

import { toThousandths } from "@utebook/domain/quantity";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { RequestError } from "../http/errors";
import { getCanonicalJob } from "../jobs/store";
import { publishEdit } from "../sync/recordVersions";
import {
  deleteMaterialLine,
  findMaterialLine,
  getMaterialLineReference,
  listJobMaterialLines,
  saveMaterialLineState,
  upsertMaterialLine,
} from "./store";
import type { MaterialLineRow } from "./tables";

interface OfficeLineFields {
  jobId: string;
  description: string;
  /** The cost ex GST, before markup. Negative for a supplier's credit. */
  unitPriceCents: number;
  supplierName: string;
}

export function requireUninvoiced(line: { description: string; invoiceId: string | null }): void {
  if (line.invoiceId !== null) {
    const message = `“${line.description}” is on an invoice. Void that invoice first.`;
    throw new RequestError(409, { code: "lineInvoiced", message });
  }
}

/** Adds a line of quantity 1 that every phone can read and none can change. */
export function addOfficeMaterialLine(
  { database, getCurrentTime }: OfficeContext,
  fields: OfficeLineFields,
): MaterialLineRow {
  const line: MaterialLineRow = {
    ...fields,
    id: randomUUID(),
    jobId: getCanonicalJob(database, fields.jobId).id,
    barcode: null,
    photoId: null,
    qtyThousandths: toThousandths(1),
    unit: "",
    unitsPerPrice: 1,
    sku: "",
    isPricedByOffice: true,
    addedByWorkerId: null,
    addedAt: getCurrentTime(),
    invoiceId: null,
  };
  runInTransaction(database, () => {
    upsertMaterialLine(database, line);
    publishEdit(database, getMaterialLineReference(line));
  });
  return line;
}

/** Removes a line from the office and the phones, if it still exists. Throws a 409 once invoiced. */
export function removeOfficeMaterialLine({ database }: OfficeContext, lineId: string): void {
  const line = findMaterialLine(database, lineId);
  if (!line) {
    return;
  }
  requireUninvoiced(line);
  runInTransaction(database, () => {
    deleteMaterialLine(database, lineId);
    publishEdit(database, getMaterialLineReference(line));
  });
}

export function moveJobMaterialLines(
  database: Database,
  sourceJobId: string,
  targetJobId: string,
): void {
  for (const line of listJobMaterialLines(database, sourceJobId)) {
    saveMaterialLineState(database, { ...line, jobId: targetJobId });
  }
}
