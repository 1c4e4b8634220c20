import { randomUUID } from "node:crypto";

import { DEFAULT_JOBS } from "@utebook/domain/defaultJobs";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { createFieldError, RequestError } from "../http/errors";
import { listJobShifts } from "../timesheets/shiftStore";
import { resolveJobNumber } from "./jobNumbers";
import type { Job, JobFields } from "./schemas";
import { createJobRow, findCanonicalJob, getJob, saveJob } from "./store";
import type { JobRow } from "./tables";

/** Saves `job` as a confirmed job with a unique number. An empty number takes the next one. */
function saveConfirmedJob(database: Database, job: JobRow): JobRow {
  const number = resolveJobNumber(database, job);
  return saveJob(database, { ...job, number, isProvisional: false });
}

function getUnmergedJob(database: Database, jobId: string): JobRow {
  const job = getJob(database, jobId);
  if (job.mergedIntoJobId !== null) {
    throw new RequestError(409, {
      code: "jobMerged",
      message: "That job was merged into another.",
    });
  }
  return job;
}

/** Returns a confirmed, billable job, or throws a 409 that says why it cannot be invoiced. */
export function getInvoiceableJob(database: Database, jobId: string): JobRow {
  const job = getUnmergedJob(database, jobId);
  if (job.isProvisional) {
    const message = "Confirm this job before you invoice it.";
    throw new RequestError(409, { code: "jobProvisional", message });
  }
  if (!job.isBillable) {
    const message = "This job isn’t billable, so it can’t be invoiced.";
    throw new RequestError(409, { code: "jobNotBillable", message });
  }
  return job;
}

export function createJob(
  context: OfficeContext,
  fields: Partial<JobFields> & Pick<JobFields, "customerName">,
): JobRow {
  return saveConfirmedJob(context.database, createJobRow(context, { id: randomUUID(), ...fields }));
}

export function createDefaultJobs(context: OfficeContext): void {
  for (const fields of DEFAULT_JOBS) {
    createJob(context, { ...fields, isBillable: false });
  }
}

/** Updates a job. Saving a provisional job confirms it. */
export function updateJob(
  { database, events }: OfficeContext,
  jobId: string,
  fields: Partial<JobFields>,
): JobRow {
  return runInTransaction(database, () => {
    const job = saveConfirmedJob(database, { ...getUnmergedJob(database, jobId), ...fields });
    // The job's suburb and distance are part of each day that was worked on it.
    for (const shift of listJobShifts(database, jobId)) {
      events.emit("workDayChanged", shift);
    }
    return job;
  });
}

export function setJobStatus(context: OfficeContext, jobId: string, status: Job["status"]): JobRow {
  const job = getUnmergedJob(context.database, jobId);
  const closedAt = status === "closed" ? (job.closedAt ?? context.getCurrentTime()) : null;
  return saveConfirmedJob(context.database, { ...job, closedAt });
}

/** Moves the work of a provisional job to a confirmed job, and returns the latter. */
export function mergeJob(context: OfficeContext, sourceJobId: string, targetJobId: string): JobRow {
  const { database } = context;
  const sourceJob = getUnmergedJob(database, sourceJobId);
  const targetJob = getUnmergedJob(database, targetJobId);
  if (!sourceJob.isProvisional) {
    const message = "Only a job that is waiting to be confirmed can be merged.";
    throw new RequestError(409, { code: "jobNotProvisional", message });
  }
  if (targetJob.isProvisional) {
    throw createFieldError("targetJobId", "Choose a confirmed job.");
  }
  runInTransaction(database, () => {
    const closedAt = context.getCurrentTime();
    saveJob(database, {
      ...sourceJob,
      isProvisional: false,
      mergedIntoJobId: targetJobId,
      closedAt,
    });
    context.events.emit("jobMerged", { sourceJobId, targetJobId });
  });
  return targetJob;
}

/**
 * Returns the job that a phone's record belongs to. It follows a merge, and creates a provisional
 * placeholder for an unknown `jobId`, so that work is never refused for lack of a job.
 */
export function resolveJob(context: OfficeContext, jobId: string, workerId: string): JobRow {
  const job = findCanonicalJob(context.database, jobId);
  if (job) {
    return job;
  }
  const placeholder = createJobRow(context, {
    id: jobId,
    customerName: "Unknown job",
    isProvisional: true,
    createdByWorkerId: workerId,
  });
  return saveJob(context.database, placeholder);
}
