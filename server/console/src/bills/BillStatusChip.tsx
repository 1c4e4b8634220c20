import { CheckIcon, ChecksIcon, PencilSimpleIcon, TrashIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { StatusChip } from "../ui/StatusChip";

const CHIPS = {
  draft: { tone: "info", icon: PencilSimpleIcon, label: "To check" },
  approved: { tone: "success", icon: CheckIcon, label: "Approved" },
  exported: { tone: "success", icon: ChecksIcon, label: "Exported" },
  discarded: { tone: "neutral", icon: TrashIcon, label: "Discarded" },
} as const;

export function BillStatusChip({ bill }: { bill: Schemas["Bill"] }): ReactNode {
  return <StatusChip {...CHIPS[bill.exportId === null ? bill.status : "exported"]} />;
}
