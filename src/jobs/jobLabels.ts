import { joinDetails } from "@utebook/domain/textFormats";

import { createJob, type Job } from "../entities/job";

/** Returns the job that `jobId` now refers to, following a merge. An unknown id gets a placeholder. */
export function resolveJob(jobs: ReadonlyMap<string, Job>, jobId: string): Job {
  const job = jobs.get(jobId);
  const mergeTarget = job?.mergedIntoJobId ? jobs.get(job.mergedIntoJobId) : undefined;
  return (
    mergeTarget ?? job ?? createJob({ id: jobId, customerName: "Unknown job", status: "closed" })
  );
}

/** `J-1042`, or `New job` until the office gives it a number. */
export function formatJobNumber(job: Job): string {
  return job.number || "New job";
}

/** `J-1042 · Harbour View Cafe` */
export function formatJobTitle(job: Job): string {
  return job.isBillable ? joinDetails(formatJobNumber(job), job.customerName) : job.customerName;
}

/** `J-1042 · Williamstown` */
export function formatJobSubtitle(job: Job): string {
  return job.isBillable
    ? joinDetails(formatJobNumber(job), job.siteSuburb)
    : "Not billed to a customer";
}
