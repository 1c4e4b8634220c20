import { DEFAULT_JOBS } from "@utebook/domain/defaultJobs";
import { MONDAY } from "@utebook/domain/localDate";
import { SAMPLE_JOBS, SAMPLE_WORKER } from "@utebook/domain/sampleBusiness";

import type { RecordChange } from "../api/types";
import { createJob, jobEntity } from "../entities/job";
import { workerEntity } from "../entities/worker";
import {
  createSampleChange,
  getSampleJobId,
  SAMPLE_WORKER_ID,
  type SamplePull,
} from "./sampleSource";

export function pullSampleBusiness({ previousPullAt }: SamplePull): RecordChange[] {
  if (previousPullAt) {
    return [];
  }
  const worker = {
    id: SAMPLE_WORKER_ID,
    ...SAMPLE_WORKER,
    weekStartsOn: MONDAY,
    isArchived: false,
  };
  const jobs = [...SAMPLE_JOBS, ...DEFAULT_JOBS.map((job) => ({ ...job, isBillable: false }))];
  return [
    createSampleChange(workerEntity, worker),
    ...jobs.map((job) =>
      createSampleChange(jobEntity, createJob({ id: getSampleJobId(job.number), ...job })),
    ),
  ];
}
