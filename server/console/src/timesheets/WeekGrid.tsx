import { Box, Table, VisuallyHidden } from "@mantine/core";
import { getWeekday, listWeekDates } from "@utebook/domain/localDate";
import dayjs from "dayjs";
import type { ReactNode } from "react";

import { formatWeek, formatWeekday } from "../ui/formats";
import { Section } from "../ui/Section";
import { TableCard } from "../ui/TableCard";
import { TimesheetRow } from "./TimesheetRow";
import type { WeekGroup } from "./timesheetSummary";
import classes from "./WeekGrid.module.css";

interface WeekGridProps {
  group: WeekGroup;
  hasHeading: boolean;
}

export function WeekGrid({ group, hasHeading }: WeekGridProps): ReactNode {
  const { weekStartDate, timesheets } = group;
  const weekLabel = formatWeek(weekStartDate);
  const table = (
    <TableCard label={`Hours for ${weekLabel}`}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th className={classes.workerColumn}>Worker</Table.Th>
          {listWeekDates(weekStartDate).map((date) => (
            <Table.Th key={date} className={classes.hoursColumn} px={8} ta="right">
              {dayjs(date).format("ddd")}{" "}
              <Box component="span" display={{ base: "block", lg: "inline" }}>
                {dayjs(date).date()}
              </Box>
            </Table.Th>
          ))}
          <Table.Th className={classes.hoursColumn} px={8} ta="right">
            Total
          </Table.Th>
          <Table.Th px={8} ta="right" visibleFrom="lg">
            Base pay
          </Table.Th>
          <Table.Th pl={0} ta="right">
            <VisuallyHidden>Approval</VisuallyHidden>
            <span aria-hidden className={classes.keyboardHint}>
              Arrow keys move
            </span>
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {timesheets.map((timesheet) => (
          <TimesheetRow key={timesheet.workerId} timesheet={timesheet} />
        ))}
      </Table.Tbody>
    </TableCard>
  );
  return hasHeading ? (
    <Section title={`Week starting ${formatWeekday(getWeekday(weekStartDate))}`} detail={weekLabel}>
      {table}
    </Section>
  ) : (
    table
  );
}
