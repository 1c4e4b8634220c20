import { ArrowsClockwiseIcon, CheckIcon, EyeIcon, WarningIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { StatusChip } from "../ui/StatusChip";

const STATUS_CHIPS = {
  uploaded: { tone: "info", icon: EyeIcon, label: "To check" },
  queued: { tone: "neutral", icon: ArrowsClockwiseIcon, label: "Importing" },
  imported: { tone: "success", icon: CheckIcon, label: "Imported" },
  failed: { tone: "danger", icon: WarningIcon, label: "Failed" },
} as const;

export function ImportStatusChip({ status }: Pick<Schemas["PriceList"], "status">): ReactNode {
  return <StatusChip {...STATUS_CHIPS[status]} />;
}
