import { getLocalDate } from "@utebook/domain/localDate";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import { useNewRecordId } from "../device/useNewRecordId";
import { useSession } from "../session/contexts";
import { useOpenShift } from "../timesheets/useShifts";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { navigateBack } from "../ui/navigation";
import type { ClockEvent } from "./clockEvents";
import { ReadingForm } from "./ReadingForm";
import { useRouteVehicle } from "./useVehicleRecords";

export function NewReadingScreen(): ReactNode {
  const { workerId } = useSession();
  const { clockEvent } = useLocalSearchParams<{ clockEvent?: ClockEvent }>();
  const vehicle = useRouteVehicle();
  const at = useCurrentTime();
  const id = useNewRecordId();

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
  return <ReadingForm reading={reading} isPrompted={clockEvent !== undefined} />;
}
