import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import type { ReactNode } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import { type LocalShift, shiftEntity } from "../entities/shift";
import { useRecords } from "../session/useRecords";
import { Button } from "../ui/Button";
import { canReopenShift } from "./openShift";
import { reopenShift } from "./shiftTransitions";
import { useClock } from "./useClock";

interface UndoClockOffButtonProps {
  shift: LocalShift;
  onDone: () => void;
}

/** For a mistaken clock-off that the worker notices after the Undo toast has gone. */
export function UndoClockOffButton({ shift, onDone }: UndoClockOffButtonProps): ReactNode {
  const { restoreShift } = useClock();
  const canReopen = canReopenShift(shift, useRecords(shiftEntity), useCurrentTime());

  async function undoClockOff(): Promise<void> {
    await restoreShift(reopenShift(shift));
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
