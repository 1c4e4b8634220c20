import { api } from "../api/client";

/** Returns undefined for a null `workerId` and while the workers load. */
export function useWorkerName(workerId: string | null): string | undefined {
  const { data: workers } = api.useQuery("get", "/api/workers");
  return workers?.find((worker) => worker.id === workerId)?.displayName;
}
