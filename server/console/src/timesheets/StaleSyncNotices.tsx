import { CloudSlashIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { formatRelativeTime } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { useCurrentTime } from "../ui/useCurrentTime";
import { isSyncStale } from "./syncAge";

export function StaleSyncNotices({
  timesheets,
}: {
  timesheets: Schemas["Timesheet"][];
}): ReactNode {
  const now = useCurrentTime();
  return timesheets
    .filter((timesheet) => isSyncStale(timesheet, now))
    .map(({ workerId, workerName, lastSyncAt }) => (
      <Notice key={workerId} tone="neutral" icon={CloudSlashIcon}>
        {workerName}’s phone last synced {lastSyncAt && formatRelativeTime(lastSyncAt, now)}, so
        their week may be incomplete.
      </Notice>
    ));
}
