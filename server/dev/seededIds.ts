import type { OfficeContext } from "../src/context";
import { requireRow } from "../src/http/errors";
import { listJobs } from "../src/jobs/store";
import { listWorkers } from "../src/workers/service";

export function getWorkerId({ database }: OfficeContext, displayName: string): string {
  const worker = listWorkers(database).find((candidate) => candidate.displayName === displayName);
  return requireRow(worker, "worker").id;
}

export function getJobId({ database }: OfficeContext, jobNumber: string): string {
  const job = listJobs(database).find((candidate) => candidate.number === jobNumber);
  return requireRow(job, "job").id;
}
