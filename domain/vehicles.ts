import { joinDetails } from "./textFormats";

/** `Hilux · 1QZ 4KD` */
export function formatVehicleName(vehicle: { model: string; registration: string }): string {
  return joinDetails(vehicle.model, vehicle.registration);
}
