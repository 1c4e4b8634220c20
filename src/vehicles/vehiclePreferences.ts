import { z } from "zod";

import type { KeyValueStorage } from "../device/persistence";
import { ValueStore } from "../storage/valueStore";

const preferencesSchema = z.object({
  /** Null until the worker chooses a vehicle other than their usual one. */
  chosenVehicleId: z.string().nullable(),
  isOdometerPromptEnabled: z.boolean(),
});

export type VehiclePreferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: VehiclePreferences = {
  chosenVehicleId: null,
  isOdometerPromptEnabled: false,
};

const PREFERENCES_ID = "preferences";

function openStore(storage: KeyValueStorage): ValueStore<VehiclePreferences> {
  return new ValueStore({ storage, name: "vehicleTab", schema: preferencesSchema });
}

export async function readPreferences(storage: KeyValueStorage): Promise<VehiclePreferences> {
  return (await openStore(storage).readValue(PREFERENCES_ID)) ?? DEFAULT_PREFERENCES;
}

export function writePreferences(
  storage: KeyValueStorage,
  preferences: VehiclePreferences,
): Promise<void> {
  return openStore(storage).writeValues([[PREFERENCES_ID, preferences]]);
}
