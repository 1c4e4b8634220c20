import { Drawer, Stack, Table, UnstyledButton } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { TimerIcon, WarningIcon } from "@phosphor-icons/react";
import { formatCentihours } from "@utebook/domain/hours";
import type { LocalDate } from "@utebook/domain/localDate";
import type { ComponentProps, ReactNode } from "react";

import type { Schemas } from "../api/types";
import { formatDate } from "../ui/formats";
import { StatusChip } from "../ui/StatusChip";
import classes from "./DayCell.module.css";
import { ShiftCard } from "./ShiftCard";
import { isFlagged, listDayShifts, sumCentihours } from "./timesheetSummary";

interface DayCellProps {
  timesheet: Schemas["Timesheet"];
  date: LocalDate;
}

function getDayStatus(
  shifts: Schemas["TimesheetShift"][],
): ComponentProps<typeof StatusChip> | null {
  if (shifts.some(isFlagged)) {
    return { tone: "warning", icon: WarningIcon, label: "to check" };
  }
  if (shifts.some((shift) => shift.state !== "completed")) {
    return { tone: "info", icon: TimerIcon, label: "not clocked off" };
  }
  return null;
}

export function DayCell({ timesheet, date }: DayCellProps): ReactNode {
  const [isOpen, drawer] = useDisclosure();
  const shifts = listDayShifts(timesheet, date);
  if (shifts.length === 0) {
    return (
      <Table.Td px={8} ta="right" c="dimmed">
        –
      </Table.Td>
    );
  }

  const title = `${timesheet.workerName}, ${formatDate(date)}`;
  const hours = formatCentihours(sumCentihours(shifts));
  const status = getDayStatus(shifts);
  const summary = `${title}, ${hours} hours`;
  return (
    <Table.Td p={0} ta="right">
      <UnstyledButton
        className={classes.button}
        px={status ? 0 : 8}
        aria-label={status ? `${summary}, ${status.label}` : summary}
        onClick={drawer.open}
      >
        {status ? <StatusChip {...status} label={hours} /> : hours}
      </UnstyledButton>
      <Drawer title={title} opened={isOpen} onClose={drawer.close}>
        <Stack gap="sm">
          {shifts.map((shift) => (
            <ShiftCard key={shift.id} shift={shift} />
          ))}
        </Stack>
      </Drawer>
    </Table.Td>
  );
}
