import { Table } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { ProhibitIcon, TimerIcon, WarningIcon } from "@phosphor-icons/react";
import { formatCentihours } from "@utebook/domain/hours";
import type { LocalDate } from "@utebook/domain/localDate";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { formatDate } from "../ui/formats";
import { DayShifts } from "./DayShifts";
import { HoursButton, type HoursStatus } from "./HoursButton";
import { ShiftDrawer } from "./ShiftDrawer";
import { isFlagged, listDayShifts, sumCentihours } from "./timesheetSummary";

interface DayCellProps {
  timesheet: Schemas["Timesheet"];
  date: LocalDate;
}

function getDayStatus(timesheet: Schemas["Timesheet"], date: LocalDate): HoursStatus | null {
  const shifts = listDayShifts(timesheet, date);
  if (shifts.some(isFlagged)) {
    return { tone: "warning", icon: WarningIcon, label: "to check" };
  }
  if (shifts.some((shift) => shift.state !== "completed")) {
    return { tone: "info", icon: TimerIcon, label: "not clocked off" };
  }
  if (shifts.length === 0 && timesheet.deletedShifts.some((entry) => entry.workDate === date)) {
    return { tone: "neutral", icon: ProhibitIcon, label: "shift removed" };
  }
  return null;
}

export function DayCell({ timesheet, date }: DayCellProps): ReactNode {
  const [isOpen, drawer] = useDisclosure();
  const shifts = listDayShifts(timesheet, date);
  const title = `${timesheet.workerName}, ${formatDate(date)}`;
  const hours = formatCentihours(sumCentihours(shifts));
  const status = getDayStatus(timesheet, date);
  return (
    <Table.Td p={0} ta="right">
      <HoursButton
        label={`${title}, ${hours} hours`}
        status={status}
        isTabStop={date === timesheet.weekStartDate}
        onClick={drawer.open}
      >
        {shifts.length > 0 || status ? hours : "–"}
      </HoursButton>
      <ShiftDrawer title={title} isOpen={isOpen} onClose={drawer.close}>
        {(openDialog) => <DayShifts timesheet={timesheet} date={date} onOpenDialog={openDialog} />}
      </ShiftDrawer>
    </Table.Td>
  );
}
