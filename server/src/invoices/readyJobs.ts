import { sumBy } from "@utebook/domain/arithmetic";
import { getInvoiceTotals } from "@utebook/domain/invoice";
import { and, eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { countRows, getPageInfo } from "../database/pagination";
import { toJob } from "../jobs/store";
import { type JobRow, jobs } from "../jobs/tables";
import { materialLines } from "../materials/tables";
import type { Settings } from "../settings/schemas";
import { getSettings } from "../settings/service";
import { shifts } from "../timesheets/tables";
import type { ReadyJob, ReadyJobPage } from "./billingSchemas";
import { listReadyLines, priceJob } from "./jobBilling";
import { extraLines, waivers } from "./tables";

const PAGE_SIZE = 10;

type SourceTable = typeof shifts | typeof materialLines | typeof extraLines;

function selectUninvoicedJobIds(table: SourceTable): SQL {
  return sql`select ${table.jobId} from ${table} where ${table.invoiceId} is null`;
}

function selectChargeableRows(table: SourceTable): SQL {
  return sql`${selectUninvoicedJobIds(table)} and ${table.jobId} = ${jobs.id}
    and ${table.id} not in (select ${waivers.sourceId} from ${waivers})`;
}

// Shifts on Travel and Workshop are never invoiced, so there can be years of them. The union reads
// only indexes, and the rows are then read only for billable jobs.
const IS_READY = and(
  sql`${jobs.id} in (${selectUninvoicedJobIds(shifts)}
    union ${selectUninvoicedJobIds(materialLines)}
    union ${selectUninvoicedJobIds(extraLines)})`,
  eq(jobs.isBillable, true),
  eq(jobs.isProvisional, false),
  sql`(exists (${selectChargeableRows(shifts)} and ${shifts.endAt} is not null)
    or exists (${selectChargeableRows(materialLines)})
    or exists (${selectChargeableRows(extraLines)}))`,
);

function toReadyJob(context: OfficeContext, job: JobRow, settings: Settings): ReadyJob {
  const pricedJob = priceJob(context, job, settings);
  const { totalCents } = getInvoiceTotals(listReadyLines(pricedJob));
  return {
    job: toJob(job),
    centihours: sumBy(pricedJob.labour, (item) => (item.status === "ready" ? item.centihours : 0)),
    materialCount: pricedJob.materials.filter((item) => item.status === "ready").length,
    unpricedCount: pricedJob.materials.filter((item) => item.status === "unpriced").length,
    totalCents: settings.chargeOutRateCents === null ? null : totalCents,
  };
}

/** Returns one page of the billable jobs with uninvoiced work: closed jobs first, then oldest first. */
export function listReadyJobs(context: OfficeContext, requestedPage: number): ReadyJobPage {
  const { database } = context;
  const { offset, ...pageInfo } = getPageInfo(
    countRows(database, jobs, IS_READY),
    requestedPage,
    PAGE_SIZE,
  );
  const rows = database
    .select()
    .from(jobs)
    .where(IS_READY)
    .orderBy(isNull(jobs.closedAt), jobs.createdAt, jobs.number)
    .limit(PAGE_SIZE)
    .offset(offset)
    .all();
  const settings = getSettings(database);
  return { ...pageInfo, jobs: rows.map((job) => toReadyJob(context, job, settings)) };
}

export function countClosedReadyJobs(database: Database): number {
  return countRows(database, jobs, and(IS_READY, isNotNull(jobs.closedAt)));
}
