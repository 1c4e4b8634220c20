import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { tripEntity } from "../entities/vehicles";
import { useDiscardCount } from "../session/useDiscardCount";
import { useRecordMap } from "../session/useRecords";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { useRetainedValue } from "../ui/useRetainedValue";
import { TripForm } from "./TripForm";

export function TripScreen(): ReactNode {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const trip = useRetainedValue(useRecordMap(tripEntity).get(tripId));
  const discardCount = useDiscardCount(trip);
  return trip ? <TripForm key={discardCount} trip={trip} /> : <MissingRecordScreen noun="Trip" />;
}
