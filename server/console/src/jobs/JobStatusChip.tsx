import { CheckIcon, WarningIcon, WrenchIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { StatusChip } from "../ui/StatusChip";

export function JobStatusChip({ job }: { job: Schemas["Job"] }): ReactNode {
  if (job.isProvisional) {
    return <StatusChip tone="warning" icon={WarningIcon} label="To confirm" />;
  }
  if (job.status === "closed") {
    return <StatusChip tone="neutral" icon={CheckIcon} label="Closed" />;
  }
  return <StatusChip tone="info" icon={WrenchIcon} label="Open" />;
}
