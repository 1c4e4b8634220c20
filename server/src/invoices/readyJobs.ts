import { sumBy } from "@utebook/domain/arithmetic";
import { getInvoiceTotals } from "@utebook/domain/invoice";
import { and, eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { getPageInfo } from "../database/pagination";
import { countJobs } from "../jobs/store";
import { type JobRow, jobs } from "../jobs/tables";
import { materialLines } from "../materials/tables";
import { shifts } from "../timesheets/tables";
import type { ReadyJob, ReadyJobPage } from "./billingSchemas";
import { getJobBilling, listReadyLines } from "./jobBilling";
import { extraLines, waivers } from "./tables";

const PAGE_SIZE = 10;

function selectUninvoicedJobIds(
  table: typeof shifts | typeof materialLines | typeof extraLines,
): SQL {
  return sql`select ${table.jobId} from ${table} where ${table.invoiceId} is null
    and ${table.id} not in (select ${waivers.sourceId} from ${waivers})`;
}

const IS_READY = and(
  eq(jobs.isBillable, true),
  eq(jobs.isProvisional, false),
  sql`${jobs.id} in (
    ${selectUninvoicedJobIds(shifts)} and ${shifts.endAt} is not null
    union ${selectUninvoicedJobIds(materialLines)}
    union ${selectUninvoicedJobIds(extraLines)})`,
);

function toReadyJob(context: OfficeContext, job: JobRow): ReadyJob {
  const billing = getJobBilling(context, job.id);
  const { totalCents } = getInvoiceTotals(listReadyLines(billing));
  return {
    job: billing.job,
    centihours: sumBy(billing.labour, (item) => (item.status === "ready" ? item.centihours : 0)),
    materialCount: billing.materials.filter((item) => item.status === "ready").length,
    unpricedCount: billing.materials.filter((item) => item.status === "unpriced").length,
    totalCents: billing.settings.chargeOutRateCents === null ? null : totalCents,
  };
}

/** Returns one page of the billable jobs with uninvoiced work: closed jobs first, then oldest first. */
export function listReadyJobs(context: OfficeContext, requestedPage: number): ReadyJobPage {
  const { database } = context;
  const { offset, ...pageInfo } = getPageInfo(
    countJobs(database, IS_READY),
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
  return { ...pageInfo, jobs: rows.map((job) => toReadyJob(context, job)) };
}

export function countClosedReadyJobs(database: Database): number {
  return countJobs(database, and(IS_READY, isNotNull(jobs.closedAt)));
}
