import { ArchiveIcon, WarningIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { StatusChip } from "../ui/StatusChip";

/** Shows nothing for an ordinary, current vehicle. */
export function VehicleStatusChip({ vehicle }: { vehicle: Schemas["Vehicle"] }): ReactNode {
  if (vehicle.isPlaceholder) {
    return <StatusChip tone="warning" icon={WarningIcon} label="To identify" />;
  }
  return vehicle.isArchived && <StatusChip tone="neutral" icon={ArchiveIcon} label="Archived" />;
}
