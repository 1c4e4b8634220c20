import { Button, Menu } from "@mantine/core";
import { TimerIcon, WarningIcon } from "@phosphor-icons/react";
import { formatLineCalculation, formatLineQuantity } from "@utebook/domain/invoice";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Link } from "react-router";

import type { Schemas } from "../api/types";
import { getToneProps } from "../ui/colors";
import { formatDate } from "../ui/formats";
import { BillingRow } from "./BillingRow";
import type { LineSelection } from "./useLineSelection";

interface LabourRowProps {
  item: Schemas["LabourItem"];
  selection: LineSelection;
  hasRate: boolean;
}

function getTimesheetPath({ workDate }: Schemas["LabourItem"]): string {
  return `/timesheets?date=${workDate}`;
}

/** Names what needs checking on a shift, if anything, and links to its timesheet. */
function ShiftStatusLink({ item }: { item: Schemas["LabourItem"] }): ReactNode {
  const isRunning = item.status === "running";
  const StatusIcon = isRunning ? TimerIcon : WarningIcon;
  const label = joinDetails(
    isRunning && "Clocked on",
    item.flags.includes("long") && "Unusually long",
    item.flags.includes("overlapping") && "Overlaps",
  );
  return (
    label !== "" && (
      <Button
        component={Link}
        to={getTimesheetPath(item)}
        size="sm"
        px="sm"
        leftSection={<StatusIcon size={16} weight="bold" />}
        {...getToneProps(isRunning ? "info" : "warning")}
      >
        {label}
      </Button>
    )
  );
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
      menuItems={
        <Menu.Item component={Link} to={getTimesheetPath(item)}>
          Open timesheet
        </Menu.Item>
      }
    >
      <ShiftStatusLink item={item} />
    </BillingRow>
  );
}
