import { useEffect, useState } from "react";

import { useServices } from "../device/ServicesContext";
import { useSession } from "../session/contexts";
import { useAction } from "../ui/useAction";
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  type VehiclePreferences,
  writePreferences,
} from "./vehiclePreferences";

interface PreferencesState {
  /** Null while loading. */
  preferences: VehiclePreferences | null;
  savePreferences: (preferences: VehiclePreferences) => Promise<void>;
}

export function useVehiclePreferences(): PreferencesState {
  const { logError } = useServices();
  const { storage } = useSession().namespace;
  const runAction = useAction();
  const [preferences, setPreferences] = useState<VehiclePreferences | null>(null);

  useEffect(() => {
    readPreferences(storage).then(setPreferences, (error: unknown) => {
      logError(error);
      setPreferences(DEFAULT_PREFERENCES);
    });
  }, [storage, logError]);

  // The update is optimistic, so that the switch moves as it is tapped. A failed write reverts it.
  async function savePreferences(nextPreferences: VehiclePreferences): Promise<void> {
    setPreferences(nextPreferences);
    if (!(await runAction(() => writePreferences(storage, nextPreferences)))) {
      setPreferences(preferences);
    }
  }

  return { preferences, savePreferences };
}
