import { Table, Text } from "@mantine/core";
import { listWeekDates } from "@utebook/domain/localDate";
import { formatCents } from "@utebook/domain/money";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { formatLastSync } from "../ui/formats";
import { useCurrentTime } from "../ui/useCurrentTime";
import { ApprovalControls } from "./ApprovalControls";
import { DayCell } from "./DayCell";
import { TotalCell } from "./TotalCell";

export function TimesheetRow({ timesheet }: { timesheet: Schemas["Timesheet"] }): ReactNode {
  const now = useCurrentTime();
  const { lastSyncAt } = timesheet;
  return (
    <Table.Tr>
      <Table.Th scope="row" py={10} pr={0}>
        {timesheet.workerName}
        <Text size="xs" fw={400} hiddenFrom="lg">
          {formatCents(timesheet.payCents)} base pay
        </Text>
        <Text size="xs" c="dimmed">
          {formatLastSync(lastSyncAt, now)}
        </Text>
      </Table.Th>
      {listWeekDates(timesheet.weekStartDate).map((date) => (
        <DayCell key={date} timesheet={timesheet} date={date} />
      ))}
      <TotalCell timesheet={timesheet} />
      <Table.Td px={8} ta="right" visibleFrom="lg">
        {formatCents(timesheet.payCents)}
      </Table.Td>
      <Table.Td py={8} pl={0}>
        <ApprovalControls timesheet={timesheet} />
      </Table.Td>
    </Table.Tr>
  );
}
