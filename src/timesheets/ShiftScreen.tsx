import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { shiftEntity } from "../entities/shift";
import { useDiscardCount } from "../session/useDiscardCount";
import { useRecordMap } from "../session/useRecords";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { useRetainedValue } from "../ui/useRetainedValue";
import { ShiftForm } from "./ShiftForm";

export function ShiftScreen(): ReactNode {
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const shift = useRetainedValue(useRecordMap(shiftEntity).get(shiftId));
  const discardCount = useDiscardCount(shift);
  if (!shift) {
    return <MissingRecordScreen noun="Shift" />;
  }
  return <ShiftForm key={discardCount} shift={shift} />;
}
