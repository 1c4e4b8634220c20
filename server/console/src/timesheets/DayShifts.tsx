import { Button, Group } from "@mantine/core";
import { ClockIcon, PlusIcon } from "@phosphor-icons/react";
import type { LocalDate } from "@utebook/domain/localDate";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { DeletedShiftCard } from "./DeletedShiftCard";
import { ShiftCard } from "./ShiftCard";
import type { ShiftDialog } from "./ShiftDrawer";
import { listDayShifts } from "./timesheetSummary";

interface DayShiftsProps {
  timesheet: Schemas["Timesheet"];
  date: LocalDate;
  onOpenDialog: (dialog: ShiftDialog) => void;
}

export function DayShifts({ timesheet, date, onOpenDialog }: DayShiftsProps): ReactNode {
  const shifts = listDayShifts(timesheet, date);
  const deletedShifts = timesheet.deletedShifts.filter((entry) => entry.workDate === date);

  function openAddDialog(): void {
    onOpenDialog({ kind: "add", workerId: timesheet.workerId, workDate: date });
  }

  if (shifts.length === 0 && deletedShifts.length === 0) {
    return (
      <EmptyState
        icon={ClockIcon}
        title="No shifts on this day"
        message="If they worked without clocking on, add the shift here and it goes to their phone."
      >
        <Button onClick={openAddDialog}>Add a shift</Button>
      </EmptyState>
    );
  }
  return (
    <>
      {shifts.map((shift) => (
        <ShiftCard key={shift.id} shift={shift} onOpenDialog={onOpenDialog} />
      ))}
      {deletedShifts.map((entry) => (
        <DeletedShiftCard key={entry.id} entry={entry} />
      ))}
      <Group gap="sm" grow>
        <Button variant="default" leftSection={<PlusIcon weight="bold" />} onClick={openAddDialog}>
          Add a shift
        </Button>
        {shifts.some((shift) => shift.state === "completed") && (
          <Button variant="default" onClick={() => onOpenDialog({ kind: "overtime", timesheet })}>
            Mark overtime
          </Button>
        )}
      </Group>
    </>
  );
}
