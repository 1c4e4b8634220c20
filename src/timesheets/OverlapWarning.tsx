import { router } from "expo-router";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";

import { type Shift, shiftEntity } from "../entities/shift";
import { useSession } from "../session/contexts";
import { useRecords } from "../session/useRecords";
import { Banner } from "../ui/Banner";
import { formatTime } from "../ui/dateFormats";
import { useUndoableAction } from "../ui/useUndoableAction";
import { canTrimShift, findOverlappedShift, trimShift } from "./shiftOverlap";

/** Warns that `shift` starts inside an earlier one. Clocking on never checks for that. */
export function OverlapWarning({ shift, now }: { shift: Shift; now: string }): ReactNode {
  const { records } = useSession();
  const runUndoableAction = useUndoableAction();
  const earlierShift = findOverlappedShift(shift, useRecords(shiftEntity));
  if (!earlierShift || shift.locked) {
    return null;
  }

  const startTime = formatTime(shift.startAt);
  const trimAction = {
    label: `End it at ${startTime}`,
    onPress: () =>
      runUndoableAction({
        message: `Earlier shift now ends at ${startTime}`,
        run: () => records.saveRecord(shiftEntity, trimShift(earlierShift, shift.startAt)),
        undo: () => records.saveRecord(shiftEntity, earlierShift),
      }),
  };
  const editAction = { label: "Fix times", onPress: () => router.navigate(`/shift/${shift.id}`) };
  const canTrim = canTrimShift(earlierShift, shift, now);
  return (
    <Banner
      message={canTrim ? "Overlaps an earlier shift" : "Overlaps another shift"}
      icon={WarningIcon}
      tone="warning"
      actions={[canTrim ? trimAction : editAction]}
    />
  );
}
