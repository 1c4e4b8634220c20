import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { shiftEntity } from "../entities/shift";
import { useDiscardCount } from "../session/useDiscardCount";
import { useRecordMap } from "../session/useRecords";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { useRetainedValue } from "../ui/useRetainedValue";
import { LockedShiftScreen } from "./LockedShiftScreen";
import { ShiftForm } from "./ShiftForm";

export function ShiftScreen(): ReactNode {
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const shift = useRetainedValue(useRecordMap(shiftEntity).get(shiftId));
  const discardCount = useDiscardCount(shift);
  const [isFormDirty, setIsFormDirty] = useState(false);
  if (!shift) {
    return <MissingRecordScreen noun="Shift" />;
  }
  // A lock that arrives during an edit leaves the form open, so that its save is kept as rejected.
  return shift.locked && !isFormDirty ? (
    <LockedShiftScreen shift={shift} />
  ) : (
    <ShiftForm key={discardCount} shift={shift} onDirtyChange={setIsFormDirty} />
  );
}
