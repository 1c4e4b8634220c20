import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import type { ReactNode } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import { type LocalShift, shiftEntity } from "../entities/shift";
import { useSession } from "../session/contexts";
import { useRecords } from "../session/useRecords";
import { Button } from "../ui/Button";
import { usePrompt } from "../ui/PromptProvider";
import { useAction } from "../ui/useAction";
import { canReopenShift } from "./openShift";
import { reopenShift } from "./shiftTransitions";
import { useClock } from "./useClock";

interface ShiftActionProps {
  shift: LocalShift;
  onDone: () => void;
}

/** Offered until the shift has synced. After that, removing it is the office's decision. */
export function DeleteShiftButton({ shift, onDone }: ShiftActionProps): ReactNode {
  const { records } = useSession();
  const runAction = useAction();
  const showPrompt = usePrompt();

  async function deleteShift(): Promise<void> {
    if (await runAction(() => records.deleteRecord(shiftEntity, shift.id))) {
      onDone();
    }
  }

  function confirmDelete(): void {
    showPrompt({
      title: "Delete this shift?",
      message: "Its hours come off your timesheet.",
      actions: [
        { label: "Keep shift" },
        { label: "Delete", variant: "destructive", onPress: deleteShift },
      ],
    });
  }

  return (
    shift.syncState !== "synced" && (
      <Button label="Delete shift" variant="destructive" size="compact" onPress={confirmDelete} />
    )
  );
}

/** For a mistaken clock-off that the worker notices after the Undo toast has gone. */
export function UndoClockOffButton({ shift, onDone }: ShiftActionProps): ReactNode {
  const clock = useClock();
  const canReopen = canReopenShift(shift, useRecords(shiftEntity), useCurrentTime());

  async function undoClockOff(): Promise<void> {
    await clock.restoreShift(reopenShift(shift));
    onDone();
  }

  return (
    canReopen && (
      <Button
        label="Undo clock-off"
        variant="secondary"
        icon={ArrowCounterClockwiseIcon}
        onPress={undoClockOff}
      />
    )
  );
}
