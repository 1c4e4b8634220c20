import { Table } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { WarningIcon } from "@phosphor-icons/react";
import { formatCentihours } from "@utebook/domain/hours";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { HoursButton, type HoursStatus } from "./HoursButton";
import { OvertimeModal } from "./OvertimeModal";
import { ORDINARY_WEEK_HOURS } from "./timesheetSummary";
import { getUnmarkedCentihours, listOvertimeEntries } from "./weekOvertime";

const LONG_WEEK_STATUS: HoursStatus = {
  tone: "warning",
  icon: WarningIcon,
  label: `over ${ORDINARY_WEEK_HOURS} hours`,
};

export function TotalCell({ timesheet }: { timesheet: Schemas["Timesheet"] }): ReactNode {
  const [isMarking, overtimeModal] = useDisclosure();
  const hours = formatCentihours(timesheet.centihours);
  const entries = listOvertimeEntries(timesheet);
  if (entries.length === 0) {
    return (
      <Table.Td px={8} ta="right" fw={700}>
        {hours}
      </Table.Td>
    );
  }
  return (
    <Table.Td p={0} ta="right">
      <HoursButton
        label={`${timesheet.workerName}, total ${hours} hours`}
        status={getUnmarkedCentihours(entries) > 0 ? LONG_WEEK_STATUS : null}
        onClick={overtimeModal.open}
      >
        <b>{hours}</b>
      </HoursButton>
      {isMarking && <OvertimeModal timesheet={timesheet} onClose={overtimeModal.close} />}
    </Table.Td>
  );
}
