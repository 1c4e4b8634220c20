import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { getInvoiceTotals, type InvoiceLine, listMissingSettings } from "@utebook/domain/invoice";
import { addDays } from "@utebook/domain/localDate";
import { eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { runInTransaction } from "../database/database";
import { RequestError, requireRow } from "../http/errors";
import { getInvoiceableJob } from "../jobs/service";
import { findMaterialLine, saveMaterialLineState } from "../materials/store";
import type { Settings } from "../settings/schemas";
import { getSettings, updateSettings } from "../settings/service";
import { findShift, saveShiftState } from "../timesheets/shiftStore";
import { setExtraLineInvoice } from "./extraLines";
import { listReadyLines, priceJob } from "./jobBilling";
import { type NewInvoice, sellerSchema } from "./schemas";
import { getInvoice } from "./store";
import { type InvoiceRow, invoices } from "./tables";

function requireInvoiceSettings(settings: Settings): void {
  const missingSettings = listMissingSettings(settings);
  if (missingSettings.length > 0) {
    const message = `Add your ${missingSettings.join(" and ")} in Settings first.`;
    throw new RequestError(409, { code: "settingsMissing", message });
  }
}

/** Returns the ready lines that the owner chose. Throws unless each equals its reviewed copy. */
function selectReviewedLines(
  readyLines: InvoiceLine[],
  reviewedLines: InvoiceLine[],
): InvoiceLine[] {
  const readyLinesById = new Map(readyLines.map((line) => [line.sourceId, line]));
  const changedLine = reviewedLines.find(
    (line) => !isDeepStrictEqual(line, readyLinesById.get(line.sourceId)),
  );
  if (changedLine) {
    const message = `“${changedLine.description}” has just changed, so nothing was invoiced. Check the lines and try again.`;
    throw new RequestError(409, { code: "lineChanged", message });
  }
  const reviewedIds = new Set(reviewedLines.map((line) => line.sourceId));
  return readyLines.filter((line) => reviewedIds.has(line.sourceId));
}

/** Locks the source of `line` to an invoice, or releases it when `invoiceId` is null. */
function setSourceInvoice(
  context: OfficeContext,
  line: InvoiceLine,
  invoiceId: string | null,
): void {
  const { database } = context;
  if (line.kind === "labour") {
    const shift = requireRow(findShift(database, line.sourceId), "shift");
    saveShiftState(context, { ...shift, invoiceId }, invoiceId ? "invoiced" : "invoiceVoided");
  } else if (line.kind === "material") {
    const materialLine = requireRow(findMaterialLine(database, line.sourceId), "line");
    saveMaterialLineState(database, { ...materialLine, invoiceId });
  } else {
    setExtraLineInvoice(database, line.sourceId, invoiceId);
  }
}

/** Issues an invoice under the next number and locks the work that it charges for. */
export function createInvoice(context: OfficeContext, input: NewInvoice): InvoiceRow {
  const { database } = context;
  const job = getInvoiceableJob(database, input.jobId);
  const settings = getSettings(database);
  requireInvoiceSettings(settings);
  const lines = selectReviewedLines(listReadyLines(priceJob(context, job, settings)), input.lines);
  const totals = getInvoiceTotals(lines);
  if (totals.totalCents < 0) {
    const message = "The total is below zero. Make the discount smaller, or choose more lines.";
    throw new RequestError(400, { code: "negativeTotal", message });
  }
  const invoice: InvoiceRow = {
    ...input,
    ...totals,
    id: randomUUID(),
    number: settings.nextInvoiceNumber,
    jobNumber: job.number,
    jobDescription: job.description,
    siteAddress: [job.siteAddress, job.siteSuburb].filter(Boolean).join(", "),
    dueDate: addDays(input.issueDate, settings.paymentTermsDays),
    markupBasisPoints: settings.markupBasisPoints,
    createdAt: context.getCurrentTime(),
    voidedAt: null,
    seller: sellerSchema.parse(settings),
    lines,
  };
  runInTransaction(database, () => {
    database.insert(invoices).values(invoice).run();
    updateSettings(database, { nextInvoiceNumber: invoice.number + 1 });
    for (const line of lines) {
      setSourceInvoice(context, line, invoice.id);
    }
  });
  return invoice;
}

/** Releases an invoice's work to be invoiced again. The invoice keeps its number. */
export function voidInvoice(context: OfficeContext, invoiceId: string): InvoiceRow {
  const { database } = context;
  const invoice = getInvoice(database, invoiceId);
  if (invoice.voidedAt !== null) {
    return invoice;
  }
  const voidedAt = context.getCurrentTime();
  runInTransaction(database, () => {
    database.update(invoices).set({ voidedAt }).where(eq(invoices.id, invoiceId)).run();
    for (const line of invoice.lines) {
      setSourceInvoice(context, line, null);
    }
  });
  return { ...invoice, voidedAt };
}
