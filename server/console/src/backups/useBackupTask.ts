import { api } from "../api/client";

const PROBLEM_TITLES = {
  failed: "The last backup failed",
  overdue: "A backup is overdue",
  locationNotChosen: "Choose another drive for backups",
};

/** Returns what the owner must do about backups, or null when they are in order. */
export function useBackupTask(): string | null {
  const problem = api.useQuery("get", "/api/backups/status").data?.problem;
  return problem ? PROBLEM_TITLES[problem] : null;
}
