import { getShiftCentihours } from "@utebook/domain/hours";
import type { InvoiceLine } from "@utebook/domain/invoice";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { getJob, toJob } from "../jobs/store";
import type { JobRow } from "../jobs/tables";
import { listJobMaterialLines, toMaterialLine } from "../materials/store";
import { getLastSyncTimes } from "../phones/service";
import { getPhotoUrl } from "../photos/store";
import type { Settings } from "../settings/schemas";
import { getSettings } from "../settings/service";
import type { ShiftRow } from "../timesheets/tables";
import { getWorker, listWorkers } from "../workers/service";
import type { BillingItem, JobBilling } from "./billingSchemas";
import { listExtraLines } from "./extraLines";
import { listDisplayedShifts } from "./jobShifts";
import { listLabourFlags } from "./labourFlags";
import { createExtraLine, createLabourLine, createMarkedUpLine } from "./lines";
import { listJobInvoices } from "./store";
import type { InvoiceRow } from "./tables";
import { isWaived } from "./waivers";

type PricedShift = ShiftRow & Omit<JobBilling["labour"][number], "flags">;

interface PricedJob extends Omit<JobBilling, "job" | "settings" | "workerSyncs" | "labour"> {
  labour: PricedShift[];
}

interface BillingScope {
  database: Database;
  job: JobRow;
  settings: Settings;
  /** The items on the job's invoices that are not void, keyed by source id. */
  invoicedItems: Map<string, BillingItem>;
}

function indexInvoicedItems(invoices: InvoiceRow[]): Map<string, BillingItem> {
  const items = new Map<string, BillingItem>();
  for (const { id, number, lines } of invoices.filter((invoice) => invoice.voidedAt === null)) {
    for (const line of lines) {
      items.set(line.sourceId, { status: "invoiced", line, invoice: { id, number } });
    }
  }
  return items;
}

/** `status` applies unless the line's source is invoiced or waived. */
function createItem(
  scope: BillingScope,
  line: InvoiceLine,
  status: BillingItem["status"],
): BillingItem {
  return (
    scope.invoicedItems.get(line.sourceId) ?? {
      status: isWaived(scope.database, line.sourceId) ? "waived" : status,
      line,
      invoice: null,
    }
  );
}

function listLabourItems(scope: BillingScope, rows: ShiftRow[], now: string): PricedShift[] {
  return rows.map((row) => {
    const shift = {
      ...row,
      workerName: getWorker(scope.database, row.workerId).displayName,
      centihours: row.endAt === null ? 0 : getShiftCentihours(row, now),
    };
    const line = createLabourLine(shift, scope.settings.chargeOutRateCents ?? 0);
    return { ...shift, ...createItem(scope, line, row.endAt === null ? "running" : "ready") };
  });
}

function listMaterialItems(scope: BillingScope): JobBilling["materials"] {
  return listJobMaterialLines(scope.database, scope.job.id).map((row) => {
    const material = toMaterialLine(scope.database, row);
    const line = createMarkedUpLine(material, scope.settings.markupBasisPoints);
    return {
      ...createItem(scope, line, row.unitPriceCents === null ? "unpriced" : "ready"),
      material,
      photoUrl: getPhotoUrl(scope.database, row.photoId),
    };
  });
}

function listWorkerSyncs(
  database: Database,
  workerIds: (string | null)[],
): JobBilling["workerSyncs"] {
  const lastSyncTimes = getLastSyncTimes(database);
  return listWorkers(database).flatMap(({ id, displayName, isArchived }) => {
    const lastSyncAt = lastSyncTimes.get(id);
    return lastSyncAt && !isArchived && workerIds.includes(id)
      ? { workerId: id, workerName: displayName, lastSyncAt }
      : [];
  });
}

/** Prices all of a job's work. The job page previews these lines, and an invoice copies them. */
export function priceJob(
  { database, getCurrentTime }: OfficeContext,
  job: JobRow,
  settings: Settings,
): PricedJob {
  const invoices = listJobInvoices(database, job.id);
  const scope = { database, job, settings, invoicedItems: indexInvoicedItems(invoices) };
  const { rows: shifts, earlierShiftCount } = listDisplayedShifts(database, job);
  return {
    labour: listLabourItems(scope, shifts, getCurrentTime()),
    earlierShiftCount,
    materials: listMaterialItems(scope),
    extras: listExtraLines(database, job.id).map((row) =>
      createItem(scope, createExtraLine(row), "ready"),
    ),
    invoices,
  };
}

export function getJobBilling(context: OfficeContext, jobId: string): JobBilling {
  const { database } = context;
  const job = getJob(database, jobId);
  const settings = getSettings(database);
  const pricedJob = priceJob(context, job, settings);
  const workerSyncs = listWorkerSyncs(database, [
    ...pricedJob.labour.map((item) => item.workerId),
    ...pricedJob.materials.map((item) => item.material.addedByWorkerId),
  ]);
  const labour = pricedJob.labour.map((item) => ({
    ...item,
    flags: item.status === "ready" ? listLabourFlags(context, item) : [],
  }));
  return { ...pricedJob, job: toJob(job), settings, workerSyncs, labour };
}

/** Returns the lines that can be invoiced now, in printed order. */
export function listReadyLines({ labour, materials, extras }: PricedJob): InvoiceLine[] {
  return [...labour, ...materials, ...extras]
    .filter((item) => item.status === "ready")
    .map((item) => item.line);
}
