import { api } from "../api/client";
import type { Schemas } from "../api/types";

/** Returns the current workers who have no paired phone, or an empty list while loading. */
export function useUnpairedWorkers(): Schemas["Worker"][] {
  const { data: workers } = api.useQuery("get", "/api/workers");
  const { data: phones } = api.useQuery("get", "/api/phones");
  if (!workers || !phones) {
    return [];
  }
  const pairedWorkerIds = new Set(phones.map((phone) => phone.workerId));
  return workers.filter((worker) => !worker.isArchived && !pairedWorkerIds.has(worker.id));
}
