import { getLocalDate } from "@utebook/domain/localDate";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";

import { useServices } from "../device/ServicesContext";
import { useCurrentTime } from "../device/useCurrentTime";
import { useSession } from "../session/contexts";
import { useOpenShift } from "../timesheets/useShifts";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { navigateBack } from "../ui/navigation";
import type { ClockEvent } from "./clockEvents";
import { ReadingForm } from "./ReadingForm";
import { useVehicleParameter } from "./useVehicleRecords";

export function NewReadingScreen(): ReactNode {
  const { random } = useServices();
  const { workerId } = useSession();
  const { clockEvent } = useLocalSearchParams<{ clockEvent?: ClockEvent }>();
  const vehicle = useVehicleParameter();
  const at = useCurrentTime();
  const [id] = useState(() => random.createUuid());

  const isClockOffUndone = useOpenShift() !== undefined && clockEvent === "clockOff";
  useFocusEffect(
    useCallback(() => {
      if (isClockOffUndone) {
        navigateBack();
      }
    }, [isClockOffUndone]),
  );

  if (!vehicle) {
    return <MissingRecordScreen noun="Vehicle" />;
  }
  const date = getLocalDate(new Date(at));
  const reading = { id, workerId, vehicleId: vehicle.id, at, date, photoId: null };
  return <ReadingForm reading={reading} isOffered={clockEvent !== undefined} />;
}
