import { compareStrings } from "@utebook/domain/collections";
import { formatVehicleName } from "@utebook/domain/vehicles";

import type { Vehicle } from "../entities/vehicles";
import type { Option } from "../ui/SelectField";

/** Returns the chosen vehicle, else the usual one, else the only one. It skips archived ones. */
export function findSelectedVehicle(
  vehicles: readonly Vehicle[],
  chosenVehicleId: string | null,
  usualVehicleId: string | null | undefined,
): Vehicle | undefined {
  const currentVehicles = vehicles.filter((vehicle) => !vehicle.isArchived);
  return (
    currentVehicles.find(({ id }) => id === chosenVehicleId) ??
    currentVehicles.find(({ id }) => id === usualVehicleId) ??
    (currentVehicles.length === 1 ? currentVehicles[0] : undefined)
  );
}

/** Returns the current vehicles, and `selectedVehicleId` even if it has since been archived. */
export function listVehicleOptions(
  vehicles: readonly Vehicle[],
  selectedVehicleId?: string,
): Option<string>[] {
  return vehicles
    .filter((vehicle) => !vehicle.isArchived || vehicle.id === selectedVehicleId)
    .map((vehicle) => ({ label: formatVehicleName(vehicle), value: vehicle.id }))
    .sort((left, right) => compareStrings(left.label, right.label));
}
