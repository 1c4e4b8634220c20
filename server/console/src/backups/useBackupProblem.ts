import { api } from "../api/client";

const PROBLEM_TITLES = {
  failed: "The last backup failed",
  overdue: "A backup is overdue",
  locationNotChosen: "Choose another drive for backups",
};

/** Returns the title of the current backup problem, or null when there is none. */
export function useBackupProblem(): string | null {
  const problem = api.useQuery("get", "/api/backups/status").data?.problem;
  return problem ? PROBLEM_TITLES[problem] : null;
}
