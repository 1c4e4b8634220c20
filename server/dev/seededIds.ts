import { eq } from "drizzle-orm";

import type { OfficeContext } from "../src/context";
import { requireRow } from "../src/http/errors";
import { jobs } from "../src/jobs/tables";
import { listWorkers } from "../src/workers/service";

export function getWorkerId({ database }: OfficeContext, displayName: string): string {
  const worker = listWorkers(database).find((candidate) => candidate.displayName === displayName);
  return requireRow(worker, "worker").id;
}

export function getJobId({ database }: OfficeContext, jobNumber: string): string {
  const job = database.select().from(jobs).where(eq(jobs.number, jobNumber)).get();
  return requireRow(job, "job").id;
}
