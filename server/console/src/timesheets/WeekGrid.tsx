import { Box, Stack, Table, VisuallyHidden } from "@mantine/core";
import { getWeekday, listWeekDates } from "@utebook/domain/localDate";
import dayjs from "dayjs";
import type { ReactNode } from "react";

import { formatWeek, formatWeekday } from "../ui/formats";
import { SectionLabel } from "../ui/SectionLabel";
import { TableCard } from "../ui/TableCard";
import { TimesheetRow } from "./TimesheetRow";
import type { WeekGroup } from "./timesheetSummary";

interface WeekGridProps {
  group: WeekGroup;
  hasHeading: boolean;
}

export function WeekGrid({ group, hasHeading }: WeekGridProps): ReactNode {
  const { weekStartDate, timesheets } = group;
  const weekLabel = formatWeek(weekStartDate);
  return (
    <Stack gap={8}>
      {hasHeading && (
        <SectionLabel detail={weekLabel}>
          Week starting {formatWeekday(getWeekday(weekStartDate))}
        </SectionLabel>
      )}
      <TableCard label={`Hours for ${weekLabel}`} minWidth={720}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th miw={120}>Worker</Table.Th>
            {listWeekDates(weekStartDate).map((date) => (
              <Table.Th key={date} w="6.5%" px={8} ta="right">
                {dayjs(date).format("ddd")}{" "}
                <Box component="span" display={{ base: "block", lg: "inline" }}>
                  {dayjs(date).date()}
                </Box>
              </Table.Th>
            ))}
            <Table.Th ta="right">Total</Table.Th>
            <Table.Th ta="right">Base pay</Table.Th>
            <Table.Th>
              <VisuallyHidden>Approval</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {timesheets.map((timesheet) => (
            <TimesheetRow key={timesheet.workerId} timesheet={timesheet} />
          ))}
        </Table.Tbody>
      </TableCard>
    </Stack>
  );
}
