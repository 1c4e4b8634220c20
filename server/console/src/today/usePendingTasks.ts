import { useDraftBillsTask } from "../bills/feature";
import type { PendingTask } from "../feature";
import { useClosedJobsTask } from "../invoices/feature";
import { useProvisionalJobsTask } from "../jobs/feature";
import { useUndecidedRequestsTask } from "../leave/feature";
import { useUnapprovedTimesheetsTask } from "../timesheets/feature";
import { useUnknownVehiclesTask } from "../vehicles/feature";
import { useBankAccountChangesTask } from "../workers/feature";

/** Returns every feature's task whose count is above zero, in sidebar order. */
export function usePendingTasks(): PendingTask[] {
  const tasks = [
    useUnapprovedTimesheetsTask(),
    useProvisionalJobsTask(),
    useClosedJobsTask(),
    useDraftBillsTask(),
    useUndecidedRequestsTask(),
    useUnknownVehiclesTask(),
    useBankAccountChangesTask(),
  ];
  return tasks.filter((task) => task.count > 0);
}
