import { TimerIcon, WarningIcon } from "@phosphor-icons/react";
import { formatLineCalculation, formatLineQuantity } from "@utebook/domain/invoice";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { formatDate } from "../ui/formats";
import { StatusChip } from "../ui/StatusChip";
import { BillingRow } from "./BillingRow";
import type { LineSelection } from "./useLineSelection";

interface LabourRowProps {
  item: Schemas["LabourItem"];
  selection: LineSelection;
  hasRate: boolean;
}

export function LabourRow({ item, selection, hasRate }: LabourRowProps): ReactNode {
  const isRunning = item.status === "running";
  const hoursText =
    hasRate && selection.isEnabled
      ? formatLineCalculation(item.line)
      : formatLineQuantity(item.line);
  return (
    <BillingRow
      item={item}
      selection={selection}
      title={`${item.workerName}, ${formatDate(item.workDate)}`}
      subtitle={joinDetails(isRunning ? "Not clocked off at the last sync" : hoursText, item.note)}
      isAmountKnown={hasRate}
    >
      {isRunning && <StatusChip tone="info" icon={TimerIcon} label="Clocked on" />}
      {item.status === "ready" && item.flags.includes("long") && (
        <StatusChip tone="warning" icon={WarningIcon} label="Unusually long" />
      )}
      {item.status === "ready" && item.flags.includes("overlapping") && (
        <StatusChip tone="warning" icon={WarningIcon} label="Overlaps" />
      )}
    </BillingRow>
  );
}
