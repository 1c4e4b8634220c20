import { Drawer, Stack } from "@mantine/core";
import type { LocalDate } from "@utebook/domain/localDate";
import { type ReactNode, useState } from "react";

import type { Schemas } from "../api/types";
import { OvertimeModal } from "./OvertimeModal";
import { ShiftFormModal } from "./ShiftFormModal";
import { VoidShiftModal } from "./VoidShiftModal";

/** Holds its record as it was on opening, so the server can detect a change that arrives meanwhile. */
export type ShiftDialog =
  | { kind: "add"; workerId: string; workDate: LocalDate }
  | { kind: "correct" | "void"; shift: Schemas["TimesheetShift"] }
  | { kind: "overtime"; timesheet: Schemas["Timesheet"] };

interface ShiftDrawerProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: (openDialog: (dialog: ShiftDialog) => void) => ReactNode;
}

function renderDialog(dialog: ShiftDialog, onClose: () => void): ReactNode {
  switch (dialog.kind) {
    case "add":
      return (
        <ShiftFormModal workerId={dialog.workerId} workDate={dialog.workDate} onClose={onClose} />
      );
    case "correct":
      return <ShiftFormModal shift={dialog.shift} onClose={onClose} />;
    case "void":
      return <VoidShiftModal shift={dialog.shift} onClose={onClose} />;
    case "overtime":
      return <OvertimeModal timesheet={dialog.timesheet} onClose={onClose} />;
  }
}

/** A drawer of shifts, with the forms that open above it. */
export function ShiftDrawer({ title, isOpen, onClose, children }: ShiftDrawerProps): ReactNode {
  const [dialog, setDialog] = useState<ShiftDialog | null>(null);
  return (
    <>
      <Drawer title={title} opened={isOpen} closeOnEscape={dialog === null} onClose={onClose}>
        <Stack gap="sm">{children(setDialog)}</Stack>
      </Drawer>
      {dialog && renderDialog(dialog, () => setDialog(null))}
    </>
  );
}
