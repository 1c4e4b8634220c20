import type { ComboboxItem } from "@mantine/core";
import { formatVehicleName } from "@utebook/domain/vehicles";

import { api } from "../api/client";
import type { Schemas } from "../api/types";

/** Returns a select's options for the vehicles that `isIncluded` accepts. */
export function useVehicleOptions(
  isIncluded: (vehicle: Schemas["Vehicle"]) => boolean,
): ComboboxItem[] {
  const { data: vehicles = [] } = api.useQuery("get", "/api/vehicles");
  return vehicles
    .filter(isIncluded)
    .map((vehicle) => ({ value: vehicle.id, label: formatVehicleName(vehicle) }));
}
