import { and, eq, isNull } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { defineFind, defineUpsert } from "../database/statements";
import { requireRow } from "../http/errors";
import type { EntityKey } from "../sync/entityDefinition";
import { publishState } from "../sync/recordVersions";
import type { Job } from "./schemas";
import { type JobRow, jobs } from "./tables";

export const JOB_ENTITY_KEY: EntityKey = { name: "job", isShared: true };

const upsertJob = defineUpsert(jobs, [jobs.id]);

export const findJob = defineFind(jobs, [jobs.id]);

export function createJobRow(
  context: OfficeContext,
  values: Partial<JobRow> & Pick<JobRow, "id" | "customerName">,
): JobRow {
  return {
    number: "",
    customerPhone: "",
    siteAddress: "",
    siteSuburb: "",
    description: "",
    distanceFromDepotMetres: null,
    isBillable: true,
    isProvisional: false,
    createdByWorkerId: null,
    mergedIntoJobId: null,
    createdAt: context.getCurrentTime(),
    closedAt: null,
    ...values,
  };
}

export function toJob(row: JobRow): Job {
  return { ...row, status: row.closedAt === null ? "open" : "closed" };
}

export function getJob(database: Database, jobId: string): JobRow {
  return requireRow(findJob(database, jobId), "job");
}

/** Finds the job that holds the work of `jobId`: the job itself, or the one it was merged into. */
export function findCanonicalJob(database: Database, jobId: string): JobRow | undefined {
  const job = findJob(database, jobId);
  return job?.mergedIntoJobId ? findJob(database, job.mergedIntoJobId) : job;
}

export function getCanonicalJob(database: Database, jobId: string): JobRow {
  return requireRow(findCanonicalJob(database, jobId), "job");
}

/** Returns the jobs that are open, confirmed and billable. */
export function listOpenInvoiceableJobs(database: Database): JobRow[] {
  return database
    .select()
    .from(jobs)
    .where(and(isNull(jobs.closedAt), eq(jobs.isProvisional, false), eq(jobs.isBillable, true)))
    .all();
}

export function saveJob(database: Database, job: JobRow): JobRow {
  runInTransaction(database, () => {
    upsertJob(database, job);
    publishState(database, {
      entity: JOB_ENTITY_KEY,
      entityId: job.id,
      ownerWorkerId: job.createdByWorkerId,
    });
  });
  return job;
}
