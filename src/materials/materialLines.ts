import { compareStrings } from "@utebook/domain/collections";

import type { Job } from "../entities/job";
import type { MaterialLine } from "../entities/materials";
import { resolveJob } from "../jobs/resolveJob";

export function canEditLine(line: MaterialLine, workerId: string): boolean {
  return line.status === "draft" && line.addedByWorkerId === workerId;
}

/** Returns the lines of a job and of the jobs merged into it, latest first. */
export function listJobLines<TLine extends MaterialLine>(
  lines: readonly TLine[],
  jobs: ReadonlyMap<string, Job>,
  jobId: string,
): TLine[] {
  return lines
    .filter((line) => resolveJob(jobs, line.jobId).id === jobId)
    .sort((left, right) => compareStrings(right.addedAt, left.addedAt));
}
