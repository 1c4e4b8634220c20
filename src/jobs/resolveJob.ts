import { createJob, type Job } from "../entities/job";

/** Returns the job that `jobId` now refers to, following a merge. An unknown id gets a placeholder. */
export function resolveJob(jobs: ReadonlyMap<string, Job>, jobId: string): Job {
  const job = jobs.get(jobId);
  const mergeTarget = job?.mergedIntoJobId ? jobs.get(job.mergedIntoJobId) : undefined;
  return (
    mergeTarget ?? job ?? createJob({ id: jobId, customerName: "Unknown job", status: "closed" })
  );
}
