import { useMemo } from "react";

import { type Job, jobEntity } from "../entities/job";
import { useRecordMap, useRecords } from "../session/useRecords";
import { searchOpenJobs } from "./jobSearch";
import { resolveJob } from "./resolveJob";

export function useJobLookup(): (jobId: string) => Job {
  const jobs = useRecordMap(jobEntity);
  return (jobId) => resolveJob(jobs, jobId);
}

export function useOpenJobs(query = ""): Job[] {
  const jobs = useRecords(jobEntity);
  return useMemo(() => searchOpenJobs(jobs, query), [jobs, query]);
}
