import { useState } from "react";

import type { Job } from "../entities/job";
import type { Shift } from "../entities/shift";
import { useJobLookup } from "../jobs/useJobs";

interface ClockJob {
  job: Job | undefined;
  chooseJob: (jobId: string) => void;
}

/** Returns the clock's job: the open shift's, else the one just chosen, else the last one worked. */
export function useClockJob(openShift: Shift | undefined, recentJobIds: string[]): ClockJob {
  const getJob = useJobLookup();
  const [chosenJobId, chooseJob] = useState<string | null>(null);
  if (openShift) {
    // A choice lasts until the next shift starts, on whichever screen that happens.
    if (chosenJobId !== null) {
      chooseJob(null);
    }
    return { job: getJob(openShift.jobId), chooseJob };
  }
  const jobId = chosenJobId ?? recentJobIds[0];
  const job = jobId === undefined ? undefined : getJob(jobId);
  return { job: job?.status === "open" ? job : undefined, chooseJob };
}
