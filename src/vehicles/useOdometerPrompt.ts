import { router } from "expo-router";
import { useEffect } from "react";

import type { Unsubscribe } from "../device/clock";
import { useServices } from "../device/ServicesContext";
import { shiftEntity } from "../entities/shift";
import { assignmentEntity, vehicleEntity } from "../entities/vehicles";
import { useSession } from "../session/contexts";
import type { Session } from "../session/session";
import { findOpenShift } from "../timesheets/openShift";
import { type ClockEvent, detectClockEvent } from "./clockEvents";
import { readPreferences } from "./vehiclePreferences";
import { findSelectedVehicle } from "./vehicleSelection";

// Lets a job switch write its second shift, and the job picker close.
const PROMPT_DELAY_MS = 700;

async function openOdometerForm(
  { namespace, records, workerId }: Session,
  clockEvent: ClockEvent,
): Promise<void> {
  const { chosenVehicleId, isOdometerPromptEnabled } = await readPreferences(namespace.storage);
  const isClockedOn = findOpenShift(records.listRecords(shiftEntity)) !== undefined;
  const isEventCurrent = isClockedOn === (clockEvent === "clockOn");
  const vehicle = findSelectedVehicle(
    records.listRecords(vehicleEntity),
    chosenVehicleId,
    records.findRecord(assignmentEntity, workerId)?.vehicleId,
  );
  if (isOdometerPromptEnabled && isEventCurrent && vehicle) {
    router.navigate(`/odometer/new?vehicleId=${vehicle.id}&clockEvent=${clockEvent}`);
  }
}

/**
 * Opens the odometer form at the day's first clock-on and at clock-off, if the worker has asked
 * for that. The form is a screen rather than a dialog, so the clock-off's Undo toast follows it.
 */
export function useOdometerPrompt(): void {
  const { clock, logError } = useServices();
  const session = useSession();

  useEffect(() => {
    const { records } = session;
    let previousShifts = records.listRecords(shiftEntity);
    let cancelPrompt: Unsubscribe | undefined;
    const unsubscribe = records.getView(shiftEntity).subscribe(() => {
      const shifts = records.listRecords(shiftEntity);
      const clockEvent = detectClockEvent(previousShifts, shifts, clock.getCurrentTime());
      previousShifts = shifts;
      if (clockEvent) {
        cancelPrompt?.();
        cancelPrompt = clock.setTimer(
          () => void openOdometerForm(session, clockEvent).catch(logError),
          PROMPT_DELAY_MS,
        );
      }
    });
    return () => {
      unsubscribe();
      cancelPrompt?.();
    };
  }, [clock, logError, session]);
}
