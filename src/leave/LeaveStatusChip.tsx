import type { LeaveStatus } from "@utebook/domain/leave";
import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";

import type { LocalLeaveRequest } from "../entities/leave";
import { Chip, type ChipProps } from "../ui/Chip";
import { SyncStateChip } from "../ui/SyncStateChip";

const STATUS_CHIPS: Record<LeaveStatus, ChipProps> = {
  sent: { label: "With office", icon: HourglassIcon, tone: "info" },
  approved: { label: "Approved", icon: CheckIcon, tone: "success" },
  declined: { label: "Declined", icon: XIcon, tone: "danger" },
  withdrawn: { label: "Withdrawn", icon: ArrowUUpLeftIcon },
  cancelled: { label: "Cancelled", icon: ProhibitIcon },
};

export function LeaveStatusChip({ request }: { request: LocalLeaveRequest }): ReactNode {
  const { status, syncState } = request;
  if (syncState === "pending" && status === "withdrawn") {
    return <Chip label="Withdrawing" icon={CloudSlashIcon} />;
  }
  return syncState === "synced" ? (
    <Chip {...STATUS_CHIPS[status]} />
  ) : (
    <SyncStateChip syncState={syncState} />
  );
}
