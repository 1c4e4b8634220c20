import { api } from "../api/client";
import { formatLastSync } from "../ui/formats";
import { useCurrentTime } from "../ui/useCurrentTime";

/** Describes the latest sync of any of a worker's phones. Returns an empty string while loading. */
export function useLastSyncText(workerId: string): string {
  const now = useCurrentTime();
  const { data: phones } = api.useQuery("get", "/api/phones");
  if (!phones) {
    return "";
  }
  const syncTimes = phones
    .filter((phone) => phone.workerId === workerId)
    .flatMap((phone) => phone.lastSyncAt ?? []);
  return formatLastSync(syncTimes.sort().at(-1) ?? null, now);
}
