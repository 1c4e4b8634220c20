import { api } from "../api/client";
import { formatRelativeTime } from "../ui/formats";
import { useCurrentTime } from "../ui/useCurrentTime";

/** Says how current a driver's readings and trips are. */
export function useLastSyncText(workerId: string): string | undefined {
  const now = useCurrentTime();
  const { data: phones } = api.useQuery("get", "/api/phones");
  if (!phones) {
    return undefined;
  }
  const syncTimes = phones
    .filter((phone) => phone.workerId === workerId)
    .flatMap((phone) => phone.lastSyncAt ?? []);
  const lastSyncAt = syncTimes.sort().at(-1);
  return lastSyncAt ? `Phone synced ${formatRelativeTime(lastSyncAt, now)}` : "No phone has synced";
}
