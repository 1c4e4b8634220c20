import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { readingEntity } from "../entities/vehicles";
import { useDiscardCount } from "../session/useDiscardCount";
import { useRecordMap } from "../session/useRecords";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { useRetainedValue } from "../ui/useRetainedValue";
import { ReadingForm } from "./ReadingForm";

export function ReadingScreen(): ReactNode {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const reading = useRetainedValue(useRecordMap(readingEntity).get(readingId));
  const discardCount = useDiscardCount(reading);
  return reading ? (
    <ReadingForm key={discardCount} reading={reading} />
  ) : (
    <MissingRecordScreen noun="Reading" />
  );
}
